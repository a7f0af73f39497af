import { z } from 'zod';
import { countTires, tireNeedSchema } from '../tires/tire-set';
import { parseTireSize } from '../tires/tire-size';
import type { VehicleDescription } from '../vehicles/vehicle';
import type { RequestedTire } from './request';

export const DEFAULT_TIRE_QUANTITY = 4;
const MAX_SIZE_LENGTH = 40;
const AXLE_COUNT = 2;

/** Keeps a real size that search does not support, such as 33x12.50R15, as it was typed. */
const requestedSizeSchema = z
  .string()
  .trim()
  .max(MAX_SIZE_LENGTH)
  .transform((text, context): string => {
    const result = parseTireSize(text);
    if ('size' in result) return result.size;
    if (result.problem !== 'invalid') return text;
    context.addIssue({ code: 'custom', message: 'validation.tireSizeInvalid' });
    return z.NEVER;
  });

export const tireQuantitySchema = tireNeedSchema.shape.quantity;

export const requestedTiresSchema = z
  .array(z.object({ tireSize: requestedSizeSchema, quantity: tireQuantitySchema }))
  .max(AXLE_COUNT);

/** Divides `totalQuantity` between the first two of `sizes`, which are the front and the rear. */
export function createRequestedTires(
  sizes: string[],
  totalQuantity: number | null,
): RequestedTire[] {
  const total = totalQuantity ?? DEFAULT_TIRE_QUANTITY;
  const [frontSize, rearSize] = sizes;
  if (frontSize === undefined) return [];
  if (rearSize === undefined || total === 1) return [{ tireSize: frontSize, quantity: total }];
  const rearQuantity = Math.floor(total / AXLE_COUNT);
  return [
    { tireSize: frontSize, quantity: total - rearQuantity },
    { tireSize: rearSize, quantity: rearQuantity },
  ];
}

/** Lists the car's known sizes, front first. */
export function listVehicleTireSizes({ tireSize, rearTireSize }: VehicleDescription): string[] {
  return [tireSize, rearTireSize ?? ''].filter((size) => size !== '');
}

/** Returns the tires after a change of car. A size that the customer chose themselves is kept. */
export function switchTireSizes(
  tires: RequestedTire[],
  previousVehicle: VehicleDescription | undefined,
  nextVehicle: VehicleDescription,
): RequestedTire[] {
  const prefilledSizes = ['', previousVehicle?.tireSize, previousVehicle?.rearTireSize];
  if (!tires.every(({ tireSize }) => prefilledSizes.includes(tireSize))) return tires;
  return createRequestedTires(listVehicleTireSizes(nextVehicle), countTires(tires));
}

/** Returns "4 × 225/45R17". */
export function formatRequestedTire({ quantity, tireSize }: RequestedTire): string {
  return `${quantity} × ${tireSize}`;
}
