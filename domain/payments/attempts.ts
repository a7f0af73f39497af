import { DomainError } from '../common/domain-error';
import { HOUR_MS, MINUTE_MS, type Instant } from '../common/time';
import { isLiveAttempt, isSettled, listHolds } from './balance';
import type { Attempt, Ledger } from './ledger';

const MAX_ATTEMPTS_PER_HOUR = 20;
const OPEN_TIMEOUTS_MS: Record<Attempt['method'], number> = {
  card: 10 * MINUTE_MS,
  tap: 10 * MINUTE_MS,
  link: HOUR_MS,
  qr: HOUR_MS,
};

export type NewAttempt = Omit<Attempt, 'state' | 'intent' | 'startedAt' | 'expiresAt'>;
export type PaymentBlocker = 'jobCancelled' | 'alreadyPaid' | 'alreadyHeld';

/** Returns why no payment by `method` can start. Only a new card may replace a held one. */
export function findPaymentBlocker(
  ledger: Ledger,
  method: Attempt['method'],
): PaymentBlocker | null {
  if (ledger.jobState === 'cancelled') return 'jobCancelled';
  if (isSettled(ledger)) return 'alreadyPaid';
  return method !== 'card' && listHolds(ledger).length > 0 ? 'alreadyHeld' : null;
}

export function assertPayable(ledger: Ledger, method: Attempt['method']): void {
  const blocker = findPaymentBlocker(ledger, method);
  if (blocker) throw new DomainError(`payments.errors.${blocker}`);
}

export function findLiveAttempt(ledger: Ledger, requestKey: string): Attempt | undefined {
  return ledger.attempts.find(
    (attempt) => attempt.requestKey === requestKey && isLiveAttempt(attempt),
  );
}

/** Records an open attempt, unless it repeats a live one or renews a card that was replaced. */
export function addAttempt(ledger: Ledger, newAttempt: NewAttempt, now: Instant): Ledger {
  assertPayable(ledger, newAttempt.method);
  const { requestKey, keptCardId } = newAttempt;
  const isStaleRenewal = keptCardId !== null && keptCardId !== ledger.renewalCardId;
  if (isStaleRenewal || findLiveAttempt(ledger, requestKey)) return ledger;

  const recentAttempts = ledger.attempts.filter(({ startedAt }) => startedAt > now - HOUR_MS);
  if (recentAttempts.length >= MAX_ATTEMPTS_PER_HOUR) {
    throw new DomainError('common.errors.rateLimited', { limit: MAX_ATTEMPTS_PER_HOUR });
  }
  const attempt: Attempt = {
    ...newAttempt,
    state: 'open',
    intent: null,
    startedAt: now,
    expiresAt: now + OPEN_TIMEOUTS_MS[newAttempt.method],
  };
  return { ...ledger, attempts: [...ledger.attempts, attempt] };
}

export function updateAttempt(ledger: Ledger, id: string, changes: Partial<Attempt>): Ledger {
  const attempts = ledger.attempts.map((attempt) =>
    attempt.id === id ? { ...attempt, ...changes } : attempt,
  );
  return { ...ledger, attempts };
}
