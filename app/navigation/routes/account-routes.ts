import { AccountScreen } from '../../account/AccountScreen';
import { VehicleScreen } from '../../customer/VehicleScreen';

export const accountRoutes = {
  Account: { screen: AccountScreen, linking: 'account' },
  Vehicle: { screen: VehicleScreen, linking: 'garage/car/:vehicleId?' },
};
