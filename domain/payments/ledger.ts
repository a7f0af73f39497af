import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';
import type { Job } from '../jobs/job';
import type { GatewayState } from './gateway-payment';
import type { PaymentProblem } from './job-payment';

export const PAYMENT_METHODS = ['card', 'tap', 'link', 'qr', 'cash'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Who owes how much to whom. */
export interface LedgerTerms {
  /** The job's ID. */
  id: string;
  shopId: string;
  customerId: string;
  amountCents: number;
}

/** One payment at the processor. It is recorded before a card can be presented to it. */
export interface Attempt {
  /** The processor's payment ID. */
  id: string;
  /** Lets a repeated request resume this attempt instead of placing a second hold. */
  requestKey: string;
  method: Exclude<PaymentMethod, 'cash'>;
  shopId: string;
  amountCents: number;
  /** The member who took the payment; null for a card in the app. */
  collectorId: string | null;
  state: GatewayState;
  /** Committed before the processor is called, so that only one attempt is ever captured. */
  intent: 'capture' | 'release' | null;
  keptCardId: string | null;
  startedAt: Instant;
  /** When an open attempt is abandoned, or when a hold lapses. */
  expiresAt: Instant;
}

/** Money that moved. Entries are only appended. */
export interface LedgerEntry {
  id: string;
  /** The ID of the payment entry that this one is, or refunds. */
  paymentId: string;
  method: PaymentMethod;
  /** Negative for a refund. */
  amountCents: number;
  cardLabel: string;
  collectorId: string | null;
  /** An admin's reason for a refund. */
  note: string;
  at: Instant;
}

export interface Refund {
  /** Also the idempotency key at the processor. */
  id: string;
  paymentId: string;
  amountCents: number;
  note: string;
}

/** Everything known about one job's balance. Only the server reads or writes it. */
export interface Ledger extends LedgerTerms {
  /** `missing` between a booking's card hold and the creation of its job. */
  jobState: 'missing' | 'active' | 'completed' | 'cancelled';
  /** A hold whose job is still missing at this time is released. */
  bookingDeadline: Instant;
  /** The booking calls that got the hold and have not given it back. */
  bookingCallCount: number;
  attempts: Attempt[];
  entries: LedgerEntry[];
  pendingRefunds: Refund[];
  problem: PaymentProblem | null;
  /** The cards that the processor still keeps for this job. */
  keptCardIds: string[];
  renewalCardId: string | null;
  /** How many entries the latest receipt covers. */
  receiptEntryCount: number;
  /** When the sweep next looks at this ledger; null when nothing is outstanding. */
  reconcileAt: Instant | null;
}

export const LEDGERS_PATH: CollectionPath<Ledger> = 'payments';

export function getLedgerTerms({ id, shopId, customerId, agreedPriceCents }: Job): LedgerTerms {
  return { id, shopId, customerId, amountCents: agreedPriceCents };
}

export function createLedger(terms: LedgerTerms): Ledger {
  return {
    ...terms,
    jobState: 'missing',
    bookingDeadline: 0,
    bookingCallCount: 0,
    attempts: [],
    entries: [],
    pendingRefunds: [],
    problem: null,
    keptCardIds: [],
    renewalCardId: null,
    receiptEntryCount: 0,
    reconcileAt: null,
  };
}
