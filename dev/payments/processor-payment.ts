import { DAY_MS, type Instant } from '@/domain/common/time';
import { sumCents } from '@/domain/payments/balance';
import {
  isFinalState,
  type DeclineReason,
  type GatewayPayment,
  type GatewayState,
} from '@/domain/payments/gateway-payment';
import { TEST_CARDS, type TestCardName } from './test-cards';

// Card networks give a merchant-initiated hold less time than a customer-initiated one.
const HOLD_DURATION_MS = 7 * DAY_MS;
const RENEWED_HOLD_DURATION_MS = 5 * DAY_MS;

/** One payment record of the stand-in processor. */
export interface ProcessorPayment {
  id: string;
  jobId: string;
  shopId: string;
  amountCents: number;
  state: GatewayState;
  holdExpiresAt: Instant | null;
  declineReason: DeclineReason | null;
  cardName: TestCardName | null;
  isCardKept: boolean;
  refunds: { idempotencyKey: string; amountCents: number }[];
  page: { description: string; returnUrl: string } | null;
  undeliveredEvents: GatewayPayment[];
}

export interface PresentedCard {
  /** Null for a token or a kept card that the processor does not know. */
  cardName: TestCardName | null;
  shouldKeep?: boolean;
  isRenewal?: boolean;
}

export function describePayment(payment: ProcessorPayment): GatewayPayment {
  const { id, jobId, state, holdExpiresAt, declineReason, cardName } = payment;
  return {
    id,
    jobId,
    state,
    holdExpiresAt,
    declineReason,
    cardLabel: cardName ? `Visa ${TEST_CARDS[cardName].number.slice(-4)}` : '',
    // A kept card is named after the payment that kept it.
    keptCardId: payment.isCardKept ? id : null,
    refundKeys: payment.refunds.map((refund) => refund.idempotencyKey),
  };
}

export function getChargedCents(payment: ProcessorPayment): number {
  return payment.state === 'captured' ? payment.amountCents - sumCents(payment.refunds) : 0;
}

function findDeclineReason({ cardName, isRenewal }: PresentedCard): DeclineReason | null {
  if (cardName === 'declined' || cardName === 'insufficientFunds' || cardName === 'expiredCard') {
    return cardName;
  }
  return !cardName || (isRenewal && cardName === 'declinedOnRenewal') ? 'declined' : null;
}

export function applyHold(
  payment: ProcessorPayment,
  card: PresentedCard,
  now: Instant,
): ProcessorPayment {
  if (payment.state !== 'open') return payment;
  const { cardName, shouldKeep = false, isRenewal } = card;
  if (cardName === 'timeout') throw new Error('The stand-in processor timed out.');
  const declineReason = findDeclineReason(card);
  if (declineReason) return { ...payment, cardName, state: 'declined', declineReason };
  const holdExpiresAt = now + (isRenewal ? RENEWED_HOLD_DURATION_MS : HOLD_DURATION_MS);
  return { ...payment, cardName, state: 'held', holdExpiresAt, isCardKept: shouldKeep };
}

export function applyCapture(payment: ProcessorPayment): ProcessorPayment {
  if (payment.state !== 'held') return payment;
  return payment.cardName === 'declinedOnCapture'
    ? { ...payment, state: 'declined', declineReason: 'declined' }
    : { ...payment, state: 'captured' };
}

export function applyRelease(payment: ProcessorPayment): ProcessorPayment {
  return isFinalState(payment.state) ? payment : { ...payment, state: 'released' };
}

export function applyLapse(payment: ProcessorPayment, now: Instant): ProcessorPayment {
  const hasLapsed = payment.holdExpiresAt !== null && now >= payment.holdExpiresAt;
  return hasLapsed ? applyRelease(payment) : payment;
}

export function applyRefund(
  payment: ProcessorPayment,
  refund: ProcessorPayment['refunds'][number],
): ProcessorPayment {
  if (describePayment(payment).refundKeys.includes(refund.idempotencyKey)) return payment;
  if (refund.amountCents > getChargedCents(payment)) {
    throw new Error(`Refund of ${refund.amountCents} cents exceeds the charge on ${payment.id}.`);
  }
  return { ...payment, refunds: [...payment.refunds, refund] };
}
