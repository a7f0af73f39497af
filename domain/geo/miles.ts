import { z } from 'zod';
import { normalizeDigits } from '../common/normalize-digits';

export const MAX_MILES = 1000;

/** A typed whole number of miles. */
export const milesSchema = z
  .string()
  .transform((text) => normalizeDigits(text).trim())
  .pipe(z.string().regex(/^\d+$/, 'leads.rule.milesInvalid'))
  .transform(Number)
  .pipe(z.number().min(1).max(MAX_MILES));
