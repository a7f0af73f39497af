import { DomainError } from '../common/domain-error';
import type { Instant } from '../common/time';
import { sumCents } from './balance';
import type { Ledger, LedgerEntry, Refund } from './ledger';

export function listPayments(ledger: Ledger): LedgerEntry[] {
  return ledger.entries.filter((entry) => entry.amountCents > 0);
}

/** Returns the part of one payment that is neither refunded nor about to be. */
export function getRemainingCents(ledger: Ledger, paymentId: string): number {
  const isOfPayment = (item: LedgerEntry | Refund): boolean => item.paymentId === paymentId;
  return (
    sumCents(ledger.entries.filter(isOfPayment)) -
    sumCents(ledger.pendingRefunds.filter(isOfPayment))
  );
}

/** Records a completed refund. */
export function enterRefund(ledger: Ledger, refund: Refund, now: Instant): Ledger {
  const payment = ledger.entries.find((entry) => entry.id === refund.paymentId);
  if (!payment) throw new Error(`Ledger ${ledger.id} has no payment ${refund.paymentId}.`);
  const entry = { ...payment, ...refund, amountCents: -refund.amountCents, at: now };
  return {
    ...ledger,
    entries: [...ledger.entries, entry],
    pendingRefunds: ledger.pendingRefunds.filter(({ id }) => id !== refund.id),
  };
}

/** Records an admin's refund, once for each `id`. It goes back the way that the money came. */
export function requestRefund(
  ledger: Ledger,
  request: Omit<Refund, 'paymentId'>,
  now: Instant,
): Ledger {
  const earlier = [...ledger.entries, ...ledger.pendingRefunds].find(({ id }) => id === request.id);
  if (earlier) {
    if (Math.abs(earlier.amountCents) === request.amountCents) return ledger;
    throw new DomainError('payments.errors.refundAlreadySent');
  }

  const payment = listPayments(ledger).find(
    ({ id }) => getRemainingCents(ledger, id) >= request.amountCents,
  );
  if (!payment) throw new DomainError('payments.errors.refundTooLarge');
  const refund = { ...request, paymentId: payment.id };
  if (payment.method === 'cash') return enterRefund(ledger, refund, now);
  return { ...ledger, pendingRefunds: [...ledger.pendingRefunds, refund] };
}
