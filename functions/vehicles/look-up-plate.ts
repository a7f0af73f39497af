import { getPlateKey } from '@/domain/vehicles/plate';
import type { VehicleDescription, VehicleDetails } from '@/domain/vehicles/vehicle';
import type { UserContext } from '../core/context';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { consumeRateLimit, type RateLimit } from '../core/rate-limit';

/** Keyed by `getPlateKey`. */
export type PlateTable = Record<string, VehicleDescription>;

// Stops one account from copying the operator's table.
const LOOKUPS_PER_USER: RateLimit = { name: 'plateLookups', maxPerHour: 60 };

/** Completes `vehicle` with a searched plate and what the table holds for it. */
export function applyPlate(
  plateTable: PlateTable,
  vehicle: VehicleDetails,
  plate: HandlerInput<'lookUpPlate'> | null,
): VehicleDetails {
  return plate ? { ...vehicle, ...plateTable[getPlateKey(plate)], ...plate } : vehicle;
}

export async function lookUpPlate(
  context: UserContext,
  input: HandlerInput<'lookUpPlate'>,
): Promise<HandlerOutput<'lookUpPlate'>> {
  await consumeRateLimit(context, LOOKUPS_PER_USER, context.uid);
  return { vehicle: context.plateTable[getPlateKey(input)] ?? null };
}
