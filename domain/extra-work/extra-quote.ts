import { z } from 'zod';
import { amountSchema } from '../common/amount';
import type { CollectionPath } from '../common/collections';
import { nameSchema, optionalMessageSchema } from '../common/schemas';
import type { Instant } from '../common/time';
import { isJobActive, type JobWork } from '../jobs/job-work';
import { positiveCentsSchema } from '../payments/refund-form';
import { durationMinSchema, guaranteeMonthsSchema } from '../providers/work-terms';

export const MAX_EXTRA_QUOTES = 20;
export const MAX_EXTRA_QUOTE_PHOTOS = 3;

export const extraWorkTermsSchema = z.object({
  title: nameSchema,
  description: optionalMessageSchema,
  priceCents: positiveCentsSchema,
  durationMin: durationMinSchema,
  guaranteeMonths: guaranteeMonthsSchema,
});

export const extraWorkFormSchema = extraWorkTermsSchema.extend({
  priceCents: amountSchema.pipe(positiveCentsSchema),
});

export type ExtraQuoteStatus = 'sent' | 'accepted' | 'declined' | 'withdrawn';

/** A quote for work found during a job. Its terms never change. */
export interface ExtraQuote extends z.infer<typeof extraWorkTermsSchema> {
  id: string;
  jobId: string;
  photoUrls: string[];
  status: ExtraQuoteStatus;
  /** The ID that the linked booking has, or will have once accepted. */
  linkedJobId: string;
  createdAt: Instant;
}

export function getExtraQuotesPath(jobId: string): CollectionPath<ExtraQuote> {
  return `jobs/${jobId}/extraQuotes`;
}

/** An unanswered quote ends with the visit. */
export function getExtraQuoteStatus(
  quote: ExtraQuote,
  job: Pick<JobWork, 'status'>,
): ExtraQuoteStatus {
  return quote.status === 'sent' && !isJobActive(job) ? 'withdrawn' : quote.status;
}
