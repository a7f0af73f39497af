import { isFinalState } from './gateway-payment';
import type { JobPayment, PaymentStatus } from './job-payment';
import type { Attempt, Ledger } from './ledger';

export function sumCents(items: readonly { amountCents: number }[]): number {
  return items.reduce((total, item) => total + item.amountCents, 0);
}

/** True once nothing is owed. A refund does not reopen the balance. */
export function isSettled(ledger: Ledger): boolean {
  return ledger.amountCents === 0 || ledger.entries.length > 0;
}

/** True while an attempt can still end in a charge. */
export function isLiveAttempt(attempt: Attempt): boolean {
  return !isFinalState(attempt.state) && attempt.intent !== 'release';
}

export function listHolds(ledger: Ledger): Attempt[] {
  return ledger.attempts.filter((attempt) => attempt.state === 'held' && isLiveAttempt(attempt));
}

export function isCapturing(ledger: Ledger): boolean {
  return listHolds(ledger).some(({ intent }) => intent === 'capture');
}

// Returning a second payment of the same balance refunds none of the agreed price.
function getRefundFields(ledger: Ledger): Pick<JobPayment, 'refundedCents' | 'pendingRefundCents'> {
  if (ledger.entries.length === 0) return { refundedCents: 0, pendingRefundCents: 0 };
  const shortfallCents = ledger.amountCents - sumCents(ledger.entries);
  const refundedCents = Math.max(0, shortfallCents);
  const finalRefundCents = Math.max(0, shortfallCents + sumCents(ledger.pendingRefunds));
  return { refundedCents, pendingRefundCents: finalRefundCents - refundedCents };
}

export function getPaymentStatus(ledger: Ledger): PaymentStatus {
  if (!isSettled(ledger)) return listHolds(ledger).length > 0 ? 'authorized' : 'unpaid';
  return ledger.entries.length > 0 && sumCents(ledger.entries) === 0 ? 'refunded' : 'paid';
}

/** True for finished work that no payment or hold covers. */
export function isOverdue(ledger: Ledger): boolean {
  return ledger.jobState === 'completed' && getPaymentStatus(ledger) === 'unpaid';
}

/** Returns the job's fields that are written in the same transaction as `ledger`. */
export function getJobPaymentFields(
  ledger: Ledger,
): Omit<JobPayment, 'paymentMode' | 'receiptNumber'> {
  const isOwed = !isSettled(ledger) && ledger.jobState !== 'cancelled';
  return {
    paymentStatus: getPaymentStatus(ledger),
    isBeingCharged: isCapturing(ledger),
    paymentProblem: isOwed ? ledger.problem : null,
    ...getRefundFields(ledger),
    // From here on, the ledger's reconcileAt carries any retry.
    needsSettlement: false,
  };
}
