import { PriceImportScreen } from '../../office/PriceImportScreen';
import { PriceListScreen } from '../../office/PriceListScreen';
import { useIsAdmin } from '../access';

export const priceRoutes = {
  PriceList: { screen: PriceListScreen, linking: 'shop/prices', if: useIsAdmin },
  PriceImport: { screen: PriceImportScreen, linking: 'shop/prices/import', if: useIsAdmin },
};
