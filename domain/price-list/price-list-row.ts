import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/domain/common/limits';
import { centsSchema, nameSchema } from '@/domain/common/schemas';
import { TIRE_SEASONS } from '@/domain/tires/tire-season';
import { tireSizeSchema } from '@/domain/tires/tire-size';

export const MAX_TIRE_STOCK = 1_000_000;

/** One tire as a price list states it. Amounts are cents for one tire; null means not stated. */
export const priceListRowSchema = z.object({
  tireSize: tireSizeSchema,
  brand: nameSchema,
  /** Empty for a tire that is sold by its brand alone. */
  model: z.string().trim().max(MAX_NAME_LENGTH),
  unitPrice: centsSchema.min(1),
  fittingFee: centsSchema.nullable(),
  stock: z.number().int().min(0).max(MAX_TIRE_STOCK),
  season: z.enum(TIRE_SEASONS).nullable(),
  loadIndex: z
    .string()
    .regex(/^\d{2,3}(?:\/\d{2,3})?$/)
    .nullable(),
  speedRating: z
    .string()
    .regex(/^[A-Z]$/)
    .nullable(),
  runFlat: z.boolean(),
});

export type PriceListRow = z.output<typeof priceListRowSchema>;

type SkipReason =
  /** A section title or a repeat of the header. */
  | 'heading'
  | 'total'
  /** More cells than the header has, so a delimiter inside a value has shifted the columns. */
  | 'extra-cells'
  | 'size-not-found'
  | 'size-invalid'
  | 'size-unsupported'
  | 'size-out-of-range'
  /** Described as a trailer or light-truck tire, but its size lacks the ST or LT. */
  | 'size-prefix-missing'
  /** No brand cell, and no listed brand in the description or the section's title. */
  | 'brand-not-recognized'
  /** No model to tell it from an earlier row of the same size and brand. */
  | 'model-not-found'
  | 'name-too-long'
  | 'price-missing'
  | 'price-invalid'
  | 'price-ambiguous'
  | 'price-zero'
  | 'price-too-large'
  | 'fitting-fee-invalid'
  | 'fitting-fee-ambiguous'
  | 'stock-missing'
  | 'stock-invalid'
  | 'stock-ambiguous'
  /** The same tire as an earlier row, which is the one kept. */
  | 'duplicate';

export interface SkippedRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  reason: SkipReason;
  /** The text that the reason is about. */
  text: string;
}
