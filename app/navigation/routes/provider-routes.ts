import { ProviderScreen } from '../../customer/ProviderScreen';
import { ServicePageScreen } from '../../customer/ServicePageScreen';
import { ServicePageEditorScreen } from '../../office/ServicePageEditorScreen';
import { ServicePagesScreen } from '../../office/ServicePagesScreen';
import { useIsAdmin } from '../access';

export const providerRoutes = {
  Provider: { screen: ProviderScreen, linking: 'providers/:shopId' },
  ServicePage: { screen: ServicePageScreen, linking: 'providers/:shopId/services/:servicePageId' },
  ServicePages: { screen: ServicePagesScreen, linking: 'shop/services', if: useIsAdmin },
  ServicePageEditor: {
    screen: ServicePageEditorScreen,
    linking: 'shop/services/edit/:servicePageId?',
    if: useIsAdmin,
  },
};
