import { z } from 'zod';
import { LANGUAGES } from './languages';
import { MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH, MAX_PRICE_CENTS, MAX_STREET_LENGTH } from './limits';

const MAX_INSTANT = Date.UTC(2100, 0, 1);

/** A document ID. It excludes `/` and Firestore's reserved `__name__` form. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
export const instantSchema = z.number().int().min(0).max(MAX_INSTANT);
export const centsSchema = z.number().int().min(0).max(MAX_PRICE_CENTS);
export const languageSchema = z.enum(LANGUAGES);
export const geoPointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const streetSchema = z.string().trim().min(1).max(MAX_STREET_LENGTH);
export const optionalMessageSchema = z.string().trim().max(MAX_MESSAGE_LENGTH);
export const messageSchema = optionalMessageSchema.min(1);

/** The input or output of a call that has none. */
export const emptySchema = z.object({});

/** Makes a text field optional: blank text parses to `blankValue`, and other text by `schema`. */
export function allowBlank<Output, Blank>(
  schema: z.ZodType<Output, string>,
  blankValue: Blank,
): z.ZodType<Output | Blank, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable())
    .transform((value) => value ?? blankValue);
}
