export const PAYMENT_MODES = ['in_app', 'on_day'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];
export type PaymentStatus = 'unpaid' | 'authorized' | 'paid' | 'refunded';

/** The part of a job that follows from its payment ledger. */
export interface JobPayment {
  paymentMode: PaymentMode;
  paymentStatus: PaymentStatus;
  /** Set with each completion, cancellation or cash report, so that the sweep retries settlement. */
  needsSettlement: boolean;
}

/** An `in_app` job is created only after its card hold succeeded. */
export function createJobPayment(paymentMode: PaymentMode): JobPayment {
  return {
    paymentMode,
    paymentStatus: paymentMode === 'in_app' ? 'authorized' : 'unpaid',
    needsSettlement: false,
  };
}
