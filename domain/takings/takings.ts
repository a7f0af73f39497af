import type { CollectionPath } from '../common/collections';
import type { LocalDate } from '../common/local-date';
import type { Instant } from '../common/time';
import type { PaymentMethod } from '../payments/ledger';

export const MAX_EXPORT_ROWS = 20_000;

/** The key in `byFitter` for money on a job that had no fitter. */
export const UNASSIGNED_FITTER_ID = 'unassigned';

export interface FitterTakings {
  name: string;
  amountCents: number;
}

/** One shop's running totals for one day. Amounts are net of refunds. */
export interface TakingsDay {
  id: LocalDate;
  amountCents: number;
  refundedCents: number;
  paymentCount: number;
  byMethod: Partial<Record<PaymentMethod, number>>;
  byFitter: Record<string, FitterTakings>;
}

/** A job's record in the shop's takings. It holds nothing that identifies the customer. */
export interface TakingsLine {
  id: string;
  reference: string;
  vehicleTitle: string;
  fitterName: string;
  amountCents: number;
  date: LocalDate;
  at: Instant;
}

/** One payment or refund, for the export. */
export interface TakingsEntry extends TakingsLine {
  method: PaymentMethod;
  note: string;
}

export function getTakingsDaysPath(shopId: string): CollectionPath<TakingsDay> {
  return `shops/${shopId}/office/takings/takingsDays`;
}

export function getTakingsEntriesPath(shopId: string): CollectionPath<TakingsEntry> {
  return `shops/${shopId}/office/takings/takingsEntries`;
}

/** Completed jobs that are still unpaid, by job ID. */
export function getUnpaidJobsPath(shopId: string): CollectionPath<TakingsLine> {
  return `shops/${shopId}/office/takings/unpaidJobs`;
}
