import type { DeclineReason } from './gateway-payment';

export const PAYMENT_MODES = ['in_app', 'on_day'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];
export type PaymentStatus = 'unpaid' | 'authorized' | 'paid' | 'refunded';
export type PaymentProblem = DeclineReason | 'holdLapsed';

/** The part of a job that follows from its payment ledger. */
export interface JobPayment {
  paymentMode: PaymentMode;
  paymentStatus: PaymentStatus;
  /** True from the decision to capture a hold until the processor answers. */
  isBeingCharged: boolean;
  /** Why the last card did not cover the balance. */
  paymentProblem: PaymentProblem | null;
  /** The part of the agreed price that went back to the customer. */
  refundedCents: number;
  /** The part that will go back once the processor confirms it. */
  pendingRefundCents: number;
  receiptNumber: number | null;
  /** Set with each completion, cancellation or cash report, so that the sweep retries settlement. */
  needsSettlement: boolean;
}

/** An `in_app` job is created only after its card hold succeeded. */
export function createJobPayment(paymentMode: PaymentMode): JobPayment {
  return {
    paymentMode,
    paymentStatus: paymentMode === 'in_app' ? 'authorized' : 'unpaid',
    isBeingCharged: false,
    paymentProblem: null,
    refundedCents: 0,
    pendingRefundCents: 0,
    receiptNumber: null,
    needsSettlement: false,
  };
}
