import { z } from 'zod';
import { amountSchema, formatAmountInput } from '../common/amount';
import { normalizeDigits } from '../common/normalize-digits';
import { allowBlank } from '../common/schemas';
import type { TirePrice } from '../tires/tire-price';
import { priceListRowSchema } from './price-list-row';

const { shape } = priceListRowSchema;
const ratingTextSchema = z
  .string()
  .transform((text) => normalizeDigits(text).replace(/ /g, '').toUpperCase());

export const stockTextSchema = z
  .string()
  .transform((text) => normalizeDigits(text).trim())
  .pipe(z.string().regex(/^\d+$/, 'prices.form.stockInvalid'))
  .transform(Number)
  .pipe(shape.stock);

export const priceFormSchema = priceListRowSchema.extend({
  unitPrice: amountSchema.refine((cents) => cents > 0, 'validation.amountInvalid'),
  fittingFee: allowBlank(amountSchema, 0),
  stock: stockTextSchema,
  loadIndex: allowBlank(ratingTextSchema.pipe(shape.loadIndex.unwrap()), null),
  speedRating: allowBlank(ratingTextSchema.pipe(shape.speedRating.unwrap()), null),
});

export type PriceFormValues = z.input<typeof priceFormSchema>;

export function getPriceFormValues(price: TirePrice | null): PriceFormValues {
  return {
    tireSize: price?.tireSize ?? '',
    brand: price?.brand ?? '',
    model: price?.model ?? '',
    unitPrice: price ? formatAmountInput(price.unitPrice) : '',
    fittingFee: price ? formatAmountInput(price.fittingFee) : '',
    stock: String(price?.stock ?? ''),
    season: price?.season ?? null,
    loadIndex: price?.loadIndex ?? '',
    speedRating: price?.speedRating ?? '',
    runFlat: price?.runFlat ?? false,
  };
}
