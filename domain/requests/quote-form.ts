import { z } from 'zod';
import { amountSchema, formatAmountInput } from '../common/amount';
import { centsSchema, instantSchema } from '../common/schemas';
import type { Instant } from '../common/time';
import { durationMinSchema, guaranteeMonthsSchema } from '../providers/work-terms';
import type { Quote } from './quote';

const MAX_NOTE_LENGTH = 300;

export const DEFAULT_WORK_TERMS = { durationMin: 60, guaranteeMonths: 12, note: '' };

export const quotedCentsSchema = centsSchema.min(1, 'leads.form.priceRequired');

export const quoteTermsSchema = z.object({
  priceCents: quotedCentsSchema,
  durationMin: durationMinSchema,
  guaranteeMonths: guaranteeMonthsSchema,
  slotStart: instantSchema,
  note: z.string().trim().max(MAX_NOTE_LENGTH),
});

export const quoteFormSchema = quoteTermsSchema.extend({
  priceCents: amountSchema.pipe(quotedCentsSchema),
  slotStart: instantSchema.nullable().pipe(instantSchema),
});

export type QuoteFormValues = z.input<typeof quoteFormSchema>;

/** Starts from the shop's earlier quote, where it has one. */
export function getQuoteFormValues(quote: Quote | null, now: Instant): QuoteFormValues {
  if (!quote) return { ...DEFAULT_WORK_TERMS, priceCents: '', slotStart: null };
  return {
    priceCents: formatAmountInput(quote.priceCents),
    durationMin: quote.durationMin,
    guaranteeMonths: quote.guaranteeMonths,
    slotStart: quote.slotStart > now ? quote.slotStart : null,
    note: quote.note,
  };
}
