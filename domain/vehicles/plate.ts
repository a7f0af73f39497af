import { z } from 'zod';
import { normalizeDigits } from '../common/normalize-digits';
import { parseRegion } from './regions';

/** Separators are decoration on US plates: "abc-1234" and "ABC 1234" are one plate. */
export const plateSchema = z
  .string()
  .max(40)
  .transform((input) =>
    normalizeDigits(input)
      .toUpperCase()
      .replace(/[\s.·•*-]/g, ''),
  )
  .pipe(z.string().regex(/^[A-Z0-9]{1,8}$/, 'validation.plateInvalid'));

export const plateRegionSchema = z
  .string()
  .max(40)
  .transform((input) => parseRegion(input) ?? '')
  .pipe(z.string().min(1, 'validation.regionInvalid'));

export const plateLookupSchema = z.object({ plate: plateSchema, plateRegion: plateRegionSchema });

export function getPlateKey({ plate, plateRegion }: z.output<typeof plateLookupSchema>): string {
  return `${plateRegion}:${plate}`;
}
