import { CreateShopScreen } from '../../entry/CreateShopScreen';
import { JoinShopScreen } from '../../entry/JoinShopScreen';
import { useIsConnectShopHome } from '../access';

export const entryRoutes = {
  CreateShop: { screen: CreateShopScreen, linking: 'connect/new', if: useIsConnectShopHome },
  JoinShop: { screen: JoinShopScreen, linking: 'join/:code?' },
};
