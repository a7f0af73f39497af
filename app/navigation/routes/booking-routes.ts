import { BookingScreen } from '../../customer/BookingScreen';
import { CheckoutScreen } from '../../customer/CheckoutScreen';
import { OfferScreen } from '../../customer/OfferScreen';
import { RescheduleScreen } from '../../customer/RescheduleScreen';
import { TireResultsScreen } from '../../customer/TireResultsScreen';

// An address without its query opens the route with no params at all.
const EMPTY_SEARCH = { tireSize: '', quantity: '', zip: '', installPlace: 'home' };

export const bookingRoutes = {
  TireResults: { screen: TireResultsScreen, linking: 'tires/offers', initialParams: EMPTY_SEARCH },
  Offer: { screen: OfferScreen, linking: 'tires/offers/:shopId/:priceId' },
  Checkout: { screen: CheckoutScreen, linking: 'checkout/:shopId' },
  Booking: { screen: BookingScreen, linking: 'bookings/:jobId' },
  Reschedule: { screen: RescheduleScreen, linking: 'bookings/:jobId/reschedule' },
};
