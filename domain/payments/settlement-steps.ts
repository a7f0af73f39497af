import { DAY_MS, MINUTE_MS, type Instant } from '../common/time';
import { isLiveAttempt, listHolds } from './balance';
import { isFinalState } from './gateway-payment';
import type { Ledger, Refund } from './ledger';

const RENEWAL_MARGIN_MS = DAY_MS;
const RETRY_DELAY_MS = MINUTE_MS;

/** Work outside the ledger. Each step is safe to repeat. */
export type SettlementStep =
  | { kind: 'capture' | 'release'; paymentId: string }
  | { kind: 'refund'; refund: Refund }
  | { kind: 'renewHold' | 'forgetCard'; keptCardId: string }
  | { kind: 'issueReceipt'; entryCount: number };

function listRenewalSteps({ renewalCardId, attempts }: Ledger, now: Instant): SettlementStep[] {
  const isCovered = attempts
    .filter(isLiveAttempt)
    .some(({ state, method, intent, expiresAt }) =>
      state === 'open'
        ? method === 'card'
        : intent === 'capture' || expiresAt - RENEWAL_MARGIN_MS > now,
    );
  return renewalCardId && !isCovered ? [{ kind: 'renewHold', keptCardId: renewalCardId }] : [];
}

// A receipt waits for the job to end, because the guarantee runs from completion.
function listReceiptSteps({ jobState, entries, receiptEntryCount }: Ledger): SettlementStep[] {
  const isDue = jobState !== 'active' && entries.length > receiptEntryCount;
  return isDue ? [{ kind: 'issueReceipt', entryCount: entries.length }] : [];
}

/** Lists the outstanding work, most urgent first. */
export function listSettlementSteps(ledger: Ledger, now: Instant): SettlementStep[] {
  return [
    ...ledger.attempts.flatMap(({ id, state, intent }) =>
      intent && !isFinalState(state) ? [{ kind: intent, paymentId: id }] : [],
    ),
    ...ledger.pendingRefunds.map((refund) => ({ kind: 'refund' as const, refund })),
    ...(ledger.jobState === 'missing' ? [] : listRenewalSteps(ledger, now)),
    ...listReceiptSteps(ledger),
    ...ledger.keptCardIds
      .filter((keptCardId) => keptCardId !== ledger.renewalCardId)
      .map((keptCardId) => ({ kind: 'forgetCard' as const, keptCardId })),
  ];
}

/** Returns when the sweep must next look at `ledger`, or null if it never needs to. */
export function getReconcileTime(ledger: Ledger, now: Instant): Instant | null {
  const hasOpenAttempt = ledger.attempts.some(({ state }) => state === 'open');
  if (hasOpenAttempt || listSettlementSteps(ledger, now).length > 0) return now + RETRY_DELAY_MS;

  const [hold] = listHolds(ledger);
  if (!hold) return null;
  if (ledger.jobState === 'missing') return ledger.bookingDeadline;
  return hold.expiresAt - (ledger.renewalCardId ? RENEWAL_MARGIN_MS : 0);
}
