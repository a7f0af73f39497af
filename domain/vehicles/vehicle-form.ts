import { z } from 'zod';
import { normalizeDigits } from '../common/normalize-digits';
import { tireSizeSchema } from '../tires/tire-size';
import { plateRegionSchema, plateSchema } from './plate';
import type { VehicleDetails } from './vehicle';
import { allowBlank } from '../common/schemas';

const MAX_MAKE_OR_MODEL_LENGTH = 40;

const yearSchema = z
  .string()
  .transform(normalizeDigits)
  .pipe(z.string().regex(/^(19|20)\d\d$/, 'validation.yearInvalid'))
  .transform(Number);

export const vehicleFormSchema = z
  .object({
    plate: allowBlank(plateSchema, ''),
    plateRegion: allowBlank(plateRegionSchema, ''),
    make: z.string().trim().max(MAX_MAKE_OR_MODEL_LENGTH),
    model: z.string().trim().max(MAX_MAKE_OR_MODEL_LENGTH),
    year: allowBlank(yearSchema, null),
    tireSize: tireSizeSchema,
    /** Null while the form says that both axles have one size. */
    rearTireSize: tireSizeSchema.nullable(),
  })
  .refine(({ plate, plateRegion }) => !plate || plateRegion, {
    path: ['plateRegion'],
    message: 'validation.regionInvalid',
  })
  .transform((details): VehicleDetails => ({
    ...details,
    rearTireSize: details.rearTireSize === details.tireSize ? null : details.rearTireSize,
  }));

export type VehicleFormValues = z.input<typeof vehicleFormSchema>;

export function getVehicleFormValues(details: Partial<VehicleDetails>): VehicleFormValues {
  const {
    plate = '',
    plateRegion = '',
    make = '',
    model = '',
    year,
    tireSize = '',
    rearTireSize = null,
  } = details;
  return { plate, plateRegion, make, model, year: String(year ?? ''), tireSize, rearTireSize };
}
