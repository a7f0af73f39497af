import { ConnectShopScreen } from '../../entry/ConnectShopScreen';
import { useIsConnectShopHome, useIsCustomerHome, useIsFitterHome } from '../access';
import { CustomerTabs, FitterTabs } from '../Tabs';

/** Exactly one of these is present at a time, as the stack's first route. */
export const homeRoutes = {
  CustomerTabs: {
    screen: CustomerTabs,
    if: useIsCustomerHome,
    linking: {
      screens: {
        Tires: 'tires',
        Service: 'service',
        MyJobs: 'my-jobs',
        Garage: 'garage',
        Shortlist: 'shortlist',
      },
    },
  },
  FitterTabs: {
    screen: FitterTabs,
    if: useIsFitterHome,
    linking: {
      screens: {
        Today: 'today',
        Leads: 'leads',
        Messages: 'messages',
        Dispatch: 'dispatch',
        Shop: 'shop',
      },
    },
  },
  ConnectShop: { screen: ConnectShopScreen, if: useIsConnectShopHome, linking: 'connect' },
};
