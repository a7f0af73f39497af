import { AssistantScreen } from '../../customer/AssistantScreen';
import { BookingScreen } from '../../customer/BookingScreen';
import { CheckoutScreen } from '../../customer/CheckoutScreen';
import { OfferScreen } from '../../customer/OfferScreen';
import { ProviderScreen } from '../../customer/ProviderScreen';
import { RequestScreen } from '../../customer/RequestScreen';
import { RescheduleScreen } from '../../customer/RescheduleScreen';
import { ServicePageScreen } from '../../customer/ServicePageScreen';
import { TireResultsScreen } from '../../customer/TireResultsScreen';
import { VehicleScreen } from '../../customer/VehicleScreen';

// An address without its query opens the route with no params at all.
const EMPTY_SEARCH = { tireSize: '', quantity: '', zip: '', installPlace: 'home' };

export const customerRoutes = {
  Assistant: { screen: AssistantScreen, linking: 'assistant' },
  Booking: { screen: BookingScreen, linking: 'bookings/:jobId' },
  Reschedule: { screen: RescheduleScreen, linking: 'bookings/:jobId/reschedule' },
  Checkout: { screen: CheckoutScreen, linking: 'checkout/:shopId' },
  Vehicle: { screen: VehicleScreen, linking: 'garage/car/:vehicleId?' },
  Provider: { screen: ProviderScreen, linking: 'providers/:shopId' },
  ServicePage: { screen: ServicePageScreen, linking: 'providers/:shopId/services/:servicePageId' },
  Request: { screen: RequestScreen, linking: 'requests/:requestId' },
  TireResults: { screen: TireResultsScreen, linking: 'tires/offers', initialParams: EMPTY_SEARCH },
  Offer: { screen: OfferScreen, linking: 'tires/offers/:shopId/:priceId' },
};
