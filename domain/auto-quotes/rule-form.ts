import Decimal from 'decimal.js';
import { z } from 'zod';
import { amountSchema, formatAmountInput } from '../common/amount';
import { allowBlank } from '../common/schemas';
import { convertKmToMiles, convertMilesToKm } from '../geo/distance';
import { milesSchema } from '../geo/miles';
import { categorySchema } from '../providers/work-terms';
import { KIND_BY_CATEGORY, type RequestCategory } from '../requests/categories';
import { DEFAULT_WORK_TERMS, quotedCentsSchema, quoteTermsSchema } from '../requests/quote-form';
import { DEFAULT_RADIUS_MILES, formatZipList, zipListSchema } from '../shops/coverage';
import { ANY_SIZE_PATTERN, sizePatternSchema } from '../tires/size-pattern';
import type { RuleTerms } from './rule';

const MAX_PER_MILE_CENTS = 100_000;

export function hasSizePattern(category: RequestCategory | null): boolean {
  return category !== null && KIND_BY_CATEGORY[category] === 'tire';
}

export function getPerMileCents({ perKmCents }: RuleTerms): number {
  return new Decimal(perKmCents).times(convertMilesToKm(1)).round().toNumber();
}

/** Dollars and miles in; cents and kilometers out. */
const ruleFieldsSchema = z
  .object({
    category: categorySchema.nullable().pipe(categorySchema),
    sizePattern: sizePatternSchema,
    zips: zipListSchema,
    basePrice: amountSchema.pipe(quotedCentsSchema),
    perMilePrice: allowBlank(
      amountSchema.pipe(z.number().max(MAX_PER_MILE_CENTS, 'validation.invalid')),
      0,
    ),
    maxMiles: milesSchema,
    ...quoteTermsSchema.pick({ durationMin: true, guaranteeMonths: true, note: true }).shape,
  })
  .transform(({ basePrice, perMilePrice, maxMiles, ...terms }): RuleTerms => ({
    ...terms,
    basePriceCents: basePrice,
    perKmCents: new Decimal(perMilePrice).dividedBy(convertMilesToKm(1)).toNumber(),
    maxKm: convertMilesToKm(maxMiles),
  }));

export type RuleFormValues = z.input<typeof ruleFieldsSchema>;

/** The size field is hidden outside tire work, so what it still holds is ignored. */
export const ruleFormSchema = z
  .custom<RuleFormValues>()
  .transform((values) =>
    hasSizePattern(values.category) ? values : { ...values, sizePattern: '' },
  )
  .pipe(ruleFieldsSchema);

export function getRuleFormValues(terms: RuleTerms | null): RuleFormValues {
  if (!terms) {
    return {
      ...DEFAULT_WORK_TERMS,
      category: null,
      sizePattern: '',
      zips: '',
      basePrice: '',
      perMilePrice: '',
      maxMiles: String(DEFAULT_RADIUS_MILES),
    };
  }
  return {
    category: terms.category,
    sizePattern: terms.sizePattern === ANY_SIZE_PATTERN ? '' : terms.sizePattern,
    zips: formatZipList(terms.zips),
    basePrice: formatAmountInput(terms.basePriceCents),
    perMilePrice: terms.perKmCents > 0 ? formatAmountInput(getPerMileCents(terms)) : '',
    maxMiles: String(Math.round(convertKmToMiles(terms.maxKm))),
    durationMin: terms.durationMin,
    guaranteeMonths: terms.guaranteeMonths,
    note: terms.note,
  };
}
