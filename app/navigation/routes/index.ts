import { accountRoutes } from './account-routes';
import { customerRoutes } from './customer-routes';
import { entryRoutes } from './entry-routes';
import { fitterRoutes } from './fitter-routes';
import { homeRoutes } from './home-routes';
import { officeRoutes } from './office-routes';

/** Every screen of the signed-in app, with its web address. The home routes must stay first. */
export const routes = {
  ...homeRoutes,
  ...accountRoutes,
  ...customerRoutes,
  ...entryRoutes,
  ...fitterRoutes,
  ...officeRoutes,
};
