import type { IncomingHttpHeaders } from 'node:http';
import type { Language } from '@/domain/common/languages';
import type { Card } from '@/domain/payments/card';
import type { GatewayPayment } from '@/domain/payments/gateway-payment';

export interface PaymentRequest {
  /** A second request with the same key returns the first one's payment. */
  idempotencyKey: string;
  /** Comes back in every reply and event. */
  jobId: string;
  /** The merchant to be paid. */
  shopId: string;
  /** US cents. */
  amountCents: number;
}

export interface PayPageRequest extends PaymentRequest {
  /** Plain text with no contact details. */
  description: string;
  language: Language;
  /** Where the payer's browser goes afterwards, whatever the outcome. */
  returnUrl: string;
}

export type CardSource = Card | { keptCardId: string };

export interface SignedEvent {
  /** The request's body exactly as it arrived. */
  body: string;
  headers: IncomingHttpHeaders;
}

/**
 * A card processor. Every payment is created with manual capture: presenting a card only places a
 * hold, and money moves only in `capturePayment`.
 *
 * A method that returns a GatewayPayment resolves to the payment's current state, also when the
 * request no longer applies, so each is safe to repeat. A decline is such a state. A rejection means
 * that the outcome is unknown, and a request must time out. See docs/payments.md.
 */
export interface PaymentGateway {
  createCardPayment: (request: PaymentRequest) => Promise<{ paymentId: string }>;
  /** The phone's tap-to-pay reader presents a card to the payment that `readerToken` names. */
  createInPersonPayment: (
    request: PaymentRequest,
  ) => Promise<{ paymentId: string; readerToken: string }>;
  /** The payer enters a card on the processor's own page at `url`. */
  createPayPage: (request: PayPageRequest) => Promise<{ paymentId: string; url: string }>;
  holdCard: (paymentId: string, source: CardSource) => Promise<GatewayPayment>;
  getPayment: (paymentId: string) => Promise<GatewayPayment>;
  capturePayment: (paymentId: string) => Promise<GatewayPayment>;
  /** Ends an open or held payment. No card can be presented to it afterwards. */
  releasePayment: (paymentId: string) => Promise<GatewayPayment>;
  /** Refunds once for each `idempotencyKey`, however late it is repeated. */
  refundPayment: (
    paymentId: string,
    refund: { idempotencyKey: string; amountCents: number },
  ) => Promise<GatewayPayment>;
  /** Resolves also when the card is already deleted. */
  forgetCard: (keptCardId: string) => Promise<void>;
  /** Resolves to null unless the signature is valid. */
  verifyEvent: (event: SignedEvent) => Promise<GatewayPayment | null>;
}
