import type { Job } from '../jobs/job';

export type PaymentState =
  | 'due'
  | 'cashWaiting'
  | 'held'
  | 'charging'
  | 'releasing'
  | 'cancelled'
  | 'paid'
  | 'refundPending'
  | 'partlyRefunded'
  | 'refunded';

/** Refines `paymentStatus` into what the customer and the shop are both told. */
export function getPaymentState(job: Job): PaymentState {
  const { paymentStatus, status, refundedCents } = job;
  if (paymentStatus === 'refunded') return 'refunded';
  if (paymentStatus === 'paid') {
    if (job.pendingRefundCents > 0) return 'refundPending';
    return refundedCents > 0 ? 'partlyRefunded' : 'paid';
  }
  if (job.cashReport) return 'cashWaiting';
  if (paymentStatus === 'unpaid') return status === 'cancelled' ? 'cancelled' : 'due';
  if (status === 'cancelled') return 'releasing';
  return status === 'completed' || job.isBeingCharged ? 'charging' : 'held';
}

export function getRefundableCents(job: Job): number {
  if (job.paymentStatus !== 'paid') return 0;
  return job.agreedPriceCents - job.refundedCents - job.pendingRefundCents;
}
