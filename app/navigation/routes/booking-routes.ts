import { BookingScreen } from '../../customer/BookingScreen';
import { CheckoutScreen } from '../../customer/CheckoutScreen';
import { OfferScreen } from '../../customer/OfferScreen';
import { RescheduleScreen } from '../../customer/RescheduleScreen';
import { TireResultsScreen } from '../../customer/TireResultsScreen';

export const bookingRoutes = {
  TireResults: { screen: TireResultsScreen, linking: 'tires/offers' },
  Offer: { screen: OfferScreen, linking: 'tires/offers/:shopId/:priceId' },
  Checkout: { screen: CheckoutScreen, linking: 'checkout/:shopId' },
  Booking: { screen: BookingScreen, linking: 'bookings/:jobId' },
  Reschedule: { screen: RescheduleScreen, linking: 'bookings/:jobId/reschedule' },
};
