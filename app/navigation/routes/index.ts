import { accountRoutes } from './account-routes';
import { assistantRoutes } from './assistant-routes';
import { bookingRoutes } from './booking-routes';
import { chatRoutes } from './chat-routes';
import { dispatchRoutes } from './dispatch-routes';
import { fitterRoutes } from './fitter-routes';
import { homeRoutes } from './home-routes';
import { officeRoutes } from './office-routes';
import { paymentRoutes } from './payment-routes';
import { priceRoutes } from './price-routes';
import { providerRoutes } from './provider-routes';
import { requestRoutes } from './request-routes';

/** Every screen of the signed-in app, with its web address. The home routes must stay first. */
export const routes = {
  ...homeRoutes,
  ...accountRoutes,
  ...assistantRoutes,
  ...bookingRoutes,
  ...chatRoutes,
  ...dispatchRoutes,
  ...fitterRoutes,
  ...officeRoutes,
  ...paymentRoutes,
  ...priceRoutes,
  ...providerRoutes,
  ...requestRoutes,
};
