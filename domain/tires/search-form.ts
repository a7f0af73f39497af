import { z } from 'zod';
import { zipSchema } from '../geo/zip';
import { INSTALL_PLACES } from '../shops/shop';
import { plateLookupSchema } from '../vehicles/plate';
import type { VehicleDescription } from '../vehicles/vehicle';
import type { SearchParams } from './search-params';
import { parseTireSize, tireSizeSchema } from './tire-size';

export const SEARCH_METHODS = ['vehicle', 'plate', 'size'] as const;
export const AXLE_CHOICES = ['both', 'front', 'rear'] as const;
const TIRES_PER_AXLE = '2';

const fieldsSchema = z.object({
  method: z.enum(SEARCH_METHODS),
  /** Null selects the default car. */
  vehicleId: z.string().nullable(),
  plate: z.string(),
  plateRegion: z.string(),
  tireSize: z.string(),
  /** Null while the form says that both axles have one size. */
  rearTireSize: z.string().nullable(),
  /** For a car with one size. */
  quantity: z.number(),
  /** For a car with two sizes. */
  axles: z.enum(AXLE_CHOICES),
  zip: z.string(),
  installPlace: z.enum(INSTALL_PLACES),
});
const commonSchema = fieldsSchema.extend({ zip: zipSchema });

/** Validates only the fields of the chosen method. */
export const searchFormSchema = fieldsSchema.pipe(
  z.discriminatedUnion('method', [
    commonSchema.extend({ method: z.literal('vehicle') }),
    commonSchema.extend({ method: z.literal('plate'), ...plateLookupSchema.shape }),
    commonSchema.extend({
      method: z.literal('size'),
      tireSize: tireSizeSchema,
      rearTireSize: tireSizeSchema.nullable(),
    }),
  ]),
);
export type SearchFormValues = z.input<typeof searchFormSchema>;

/** True for a real size that no price list can hold, which shops can still quote for. */
export function hasUnsearchableSize({ method, tireSize, rearTireSize }: SearchFormValues): boolean {
  const results = [tireSize, rearTireSize ?? ''].map(parseTireSize);
  return (
    method === 'size' &&
    results.some((result) => 'problem' in result && result.problem !== 'invalid')
  );
}

export function createSearchParams(
  { tireSize, rearTireSize }: Pick<VehicleDescription, 'tireSize' | 'rearTireSize'>,
  { quantity, axles, zip, installPlace }: SearchFormValues,
): SearchParams {
  const place = { zip, installPlace };
  if (!rearTireSize) return { tireSize, quantity: String(quantity), ...place };
  const pair = { quantity: TIRES_PER_AXLE, ...place };
  if (axles === 'front') return { tireSize, ...pair };
  if (axles === 'rear') return { tireSize: rearTireSize, ...pair };
  if (rearTireSize === tireSize) return { tireSize, quantity: '4', ...place };
  return { tireSize, ...pair, rearTireSize, rearQuantity: TIRES_PER_AXLE };
}
