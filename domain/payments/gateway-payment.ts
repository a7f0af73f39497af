import type { Instant } from '../common/time';

export type DeclineReason = 'declined' | 'insufficientFunds' | 'expiredCard';

/** A payment moves only forward: open, then held, then one of the three final states. */
export type GatewayState = 'open' | 'held' | 'captured' | 'declined' | 'released';

/** The processor's view of one payment, from a reply or from a signed event. */
export interface GatewayPayment {
  id: string;
  jobId: string;
  state: GatewayState;
  holdExpiresAt: Instant | null;
  declineReason: DeclineReason | null;
  /** Such as "Visa 4242"; empty until a card is presented. */
  cardLabel: string;
  keptCardId: string | null;
  /** The idempotency keys of the refunds that succeeded. */
  refundKeys: string[];
}

const STATE_RANKS: Record<GatewayState, number> = {
  open: 0,
  held: 1,
  captured: 2,
  declined: 2,
  released: 2,
};

export function isLaterState(state: GatewayState, previousState: GatewayState): boolean {
  return STATE_RANKS[state] > STATE_RANKS[previousState];
}

export function isFinalState(state: GatewayState): boolean {
  return isLaterState(state, 'held');
}
