import { DomainError } from '../common/domain-error';
import { MINUTE_MS, type Instant } from '../common/time';
import { listHolds } from './balance';
import type { Ledger, LedgerTerms } from './ledger';

/** Far longer than a booking call can run. */
const BOOKING_TIMEOUT_MS = 10 * MINUTE_MS;

/** Starts or restarts a checkout. Its terms may change until the job exists. */
export function openBooking(ledger: Ledger, terms: LedgerTerms, now: Instant): Ledger {
  if (ledger.customerId !== terms.customerId) throw new DomainError('common.errors.forbidden');
  if (ledger.jobState !== 'missing') return ledger;
  return { ...ledger, ...terms, bookingDeadline: now + BOOKING_TIMEOUT_MS };
}

/** Counts a booking call that is about to create a job on the hold `paymentId`. */
export function claimBookingHold(ledger: Ledger, paymentId: string): Ledger {
  const isHeld = listHolds(ledger).some((hold) => hold.id === paymentId);
  return isHeld ? { ...ledger, bookingCallCount: ledger.bookingCallCount + 1 } : ledger;
}

/** Releases one failed call's claim. The hold stays while a concurrent call may still use it. */
export function abandonBookingHold(ledger: Ledger): Ledger {
  const bookingCallCount = Math.max(0, ledger.bookingCallCount - 1);
  const bookingDeadline = bookingCallCount === 0 ? 0 : ledger.bookingDeadline;
  return { ...ledger, bookingCallCount, bookingDeadline };
}
