import type { Instant } from '../common/time';
import { updateAttempt } from './attempts';
import { isLaterState, type GatewayPayment } from './gateway-payment';
import type { Attempt, Ledger, LedgerEntry } from './ledger';
import { enterRefund } from './refunds';

function createPaymentEntry(attempt: Attempt, cardLabel: string, at: Instant): LedgerEntry {
  const { id, method, amountCents, collectorId } = attempt;
  return { id, paymentId: id, method, amountCents, cardLabel, collectorId, note: '', at };
}

/** Follows which card renews holds: the customer's latest, until it is declined. */
function trackKeptCard(ledger: Ledger, attempt: Attempt, payment: GatewayPayment): Ledger {
  const { keptCardId, state } = payment;
  const isNewCard = attempt.method === 'card' && attempt.state === 'open' && !attempt.keptCardId;
  if (!isNewCard) {
    const isRefused = state === 'declined' && attempt.keptCardId === ledger.renewalCardId;
    return isRefused ? { ...ledger, renewalCardId: null } : ledger;
  }
  return {
    ...ledger,
    keptCardIds: keptCardId ? [...ledger.keptCardIds, keptCardId] : ledger.keptCardIds,
    renewalCardId: state === 'held' && !attempt.intent ? keptCardId : ledger.renewalCardId,
  };
}

function getProblem(ledger: Ledger, attempt: Attempt, payment: GatewayPayment): Ledger['problem'] {
  if (attempt.intent === 'release') return ledger.problem;
  if (payment.state === 'declined') return payment.declineReason ?? 'declined';
  if (payment.state !== 'released') return null;
  return attempt.state === 'held' ? getLapseProblem(ledger) : ledger.problem;
}

/** A lapse needs the customer only where no kept card can renew the hold. */
export function getLapseProblem(ledger: Ledger): Ledger['problem'] {
  return ledger.problem ?? (ledger.renewalCardId ? null : 'holdLapsed');
}

function advanceAttempt(
  ledger: Ledger,
  attempt: Attempt,
  payment: GatewayPayment,
  now: Instant,
): Ledger {
  const { state, cardLabel } = payment;
  const advanced = updateAttempt(trackKeptCard(ledger, attempt, payment), attempt.id, {
    state,
    keptCardId: attempt.keptCardId ?? payment.keptCardId,
    expiresAt: payment.holdExpiresAt ?? attempt.expiresAt,
  });
  const newEntries = state === 'captured' ? [createPaymentEntry(attempt, cardLabel, now)] : [];
  return {
    ...advanced,
    problem: getProblem(ledger, attempt, payment),
    entries: [...ledger.entries, ...newEntries],
  };
}

/** Merges a reply or an event. One that is repeated, stale or unknown changes nothing. */
export function applyGatewayPayment(ledger: Ledger, payment: GatewayPayment, now: Instant): Ledger {
  const attempt = ledger.attempts.find(({ id }) => id === payment.id);
  if (!attempt) return ledger;
  const advanced = isLaterState(payment.state, attempt.state)
    ? advanceAttempt(ledger, attempt, payment, now)
    : ledger;
  return advanced.pendingRefunds
    .filter((refund) => payment.refundKeys.includes(refund.id))
    .reduce((current, refund) => enterRefund(current, refund, now), advanced);
}
