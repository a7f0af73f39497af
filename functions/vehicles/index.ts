import type { vehicleCalls } from '@/domain/vehicles/calls';
import type { Handlers } from '../core/handlers';
import { lookUpPlate } from './look-up-plate';

export const vehicleHandlers: Handlers<typeof vehicleCalls> = { lookUpPlate };
