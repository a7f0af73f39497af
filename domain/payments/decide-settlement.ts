import type { Instant } from '../common/time';
import { getLapseProblem } from './apply-gateway-payment';
import { updateAttempt } from './attempts';
import { isCapturing, isLiveAttempt, isSettled, listHolds } from './balance';
import type { Attempt, Ledger } from './ledger';
import { getRemainingCents, listPayments } from './refunds';
import { getReconcileTime } from './settlement-steps';

function releaseAttempts(ledger: Ledger, shouldRelease: (attempt: Attempt) => boolean): Ledger {
  return ledger.attempts
    .filter((attempt) => isLiveAttempt(attempt) && shouldRelease(attempt))
    .reduce((current, { id }) => updateAttempt(current, id, { intent: 'release' }), ledger);
}

/** Once nothing is owed, no hold, open payment or kept card remains. */
function closeIfNothingOwed(ledger: Ledger, now: Instant): Ledger {
  const isAbandoned = ledger.jobState === 'missing' && now >= ledger.bookingDeadline;
  const isOwed = !isAbandoned && ledger.jobState !== 'cancelled' && !isSettled(ledger);
  return isOwed ? ledger : { ...releaseAttempts(ledger, () => true), renewalCardId: null };
}

/** A checkout's price or shop can change between two tries. */
function releaseMismatchedAttempts(ledger: Ledger): Ledger {
  return releaseAttempts(
    ledger,
    ({ amountCents, shopId }) => amountCents !== ledger.amountCents || shopId !== ledger.shopId,
  );
}

/** A renewal or another card replaces the earlier hold, unless that one is being captured. */
function releaseReplacedHolds(ledger: Ledger): Ledger {
  const replacedHolds = listHolds(ledger)
    .filter(({ method }) => method === 'card')
    .slice(0, -1);
  return releaseAttempts(ledger, (attempt) => !attempt.intent && replacedHolds.includes(attempt));
}

// A capture in doubt may have succeeded, so only the processor's answer ends it.
function releaseExpiredAttempts(ledger: Ledger, now: Instant): Ledger {
  const released = releaseAttempts(ledger, ({ intent, expiresAt }) => !intent && now >= expiresAt);
  const hasLapsed = listHolds(ledger).length > 0 && listHolds(released).length === 0;
  return hasLapsed ? { ...released, problem: getLapseProblem(ledger) } : released;
}

/** Picks at most one hold to charge: a card in the app on completion, any other immediately. */
function chooseCapture(ledger: Ledger): Ledger {
  if (isCapturing(ledger)) return ledger;
  const hold = listHolds(ledger).find(
    ({ method }) => method !== 'card' || ledger.jobState === 'completed',
  );
  return hold ? updateAttempt(ledger, hold.id, { intent: 'capture' }) : ledger;
}

/** Returns a card payment whose job was cancelled, or for which offline cash synced later. */
function refundUnearnedPayments(ledger: Ledger): Ledger {
  const payments = listPayments(ledger);
  const hasCash = payments.some(({ method }) => method === 'cash');
  if (!hasCash && ledger.jobState !== 'cancelled') return ledger;
  const refunds = payments
    .filter(({ method }) => method !== 'cash')
    .map(({ id }) => ({
      id: `reversal-${id}`,
      paymentId: id,
      amountCents: getRemainingCents(ledger, id),
      note: '',
    }))
    .filter(({ amountCents }) => amountCents > 0);
  return { ...ledger, pendingRefunds: [...ledger.pendingRefunds, ...refunds] };
}

const RULES: ((ledger: Ledger, now: Instant) => Ledger)[] = [
  closeIfNothingOwed,
  releaseMismatchedAttempts,
  releaseReplacedHolds,
  releaseExpiredAttempts,
  chooseCapture,
  refundUnearnedPayments,
];

/** Decides what to capture, release and refund. It runs in every transaction on a ledger. */
export function decideSettlement(ledger: Ledger, now: Instant): Ledger {
  const decided = RULES.reduce((current, applyRule) => applyRule(current, now), ledger);
  return { ...decided, reconcileAt: getReconcileTime(decided, now) };
}
