import { CreateShopScreen } from '../../entry/CreateShopScreen';
import { JoinShopScreen } from '../../entry/JoinShopScreen';
import { CoverageScreen } from '../../office/CoverageScreen';
import { HoursScreen } from '../../office/HoursScreen';
import { MembersScreen } from '../../office/MembersScreen';
import { ShopDetailsScreen } from '../../office/ShopDetailsScreen';
import { VerificationScreen } from '../../office/VerificationScreen';
import { useIsAdmin, useIsConnectShopHome } from '../access';

export const officeRoutes = {
  CreateShop: { screen: CreateShopScreen, linking: 'connect/new', if: useIsConnectShopHome },
  JoinShop: { screen: JoinShopScreen, linking: 'join/:code?' },
  ShopDetails: { screen: ShopDetailsScreen, linking: 'shop/details', if: useIsAdmin },
  Coverage: { screen: CoverageScreen, linking: 'shop/coverage', if: useIsAdmin },
  Hours: { screen: HoursScreen, linking: 'shop/hours', if: useIsAdmin },
  Members: { screen: MembersScreen, linking: 'shop/team', if: useIsAdmin },
  Verification: { screen: VerificationScreen, linking: 'shop/verification', if: useIsAdmin },
};
