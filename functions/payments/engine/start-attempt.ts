import { createHash, randomUUID } from 'node:crypto';
import { DomainError } from '@/domain/common/domain-error';
import { addAttempt, findLiveAttempt, type NewAttempt } from '@/domain/payments/attempts';
import { openBooking } from '@/domain/payments/booking-hold';
import type { Card } from '@/domain/payments/card';
import type { GatewayPayment } from '@/domain/payments/gateway-payment';
import type { Ledger, LedgerTerms } from '@/domain/payments/ledger';
import type { CardSource, PaymentRequest, PayPageRequest } from '../gateway';
import { changeLedger } from './change-ledger';
import { callGateway, type PaymentServices } from './services';

// Each function creates an empty payment, records it, and only then lets a card reach it. A crash
// or a lost reply before the record is written therefore leaves no hold that the ledger lacks.

function createPaymentRequest({ id, shopId, amountCents }: LedgerTerms): PaymentRequest {
  return { idempotencyKey: randomUUID(), jobId: id, shopId, amountCents };
}

function recordAttempt(
  services: PaymentServices,
  { id, shopId, customerId, amountCents }: LedgerTerms,
  fields: Pick<NewAttempt, 'id' | 'method'> & Partial<NewAttempt>,
): Promise<Ledger> {
  const terms = { id, shopId, customerId, amountCents };
  const defaults = { requestKey: fields.id, collectorId: null, keptCardId: null };
  const attempt = { ...defaults, ...fields, shopId, amountCents };
  return changeLedger(
    services,
    id,
    (ledger, now) => addAttempt(openBooking(ledger, terms, now), attempt, now),
    terms,
  );
}

/** Asks for a hold and returns the processor's reply, which the caller applies to the ledger. */
async function requestHold(
  services: PaymentServices,
  terms: LedgerTerms,
  source: CardSource,
  requestKey: string,
): Promise<GatewayPayment> {
  const { paymentId } = await callGateway(services, (gateway) =>
    gateway.createCardPayment(createPaymentRequest(terms)),
  );
  const ledger = await recordAttempt(services, terms, {
    id: paymentId,
    method: 'card',
    requestKey,
    keptCardId: 'keptCardId' in source ? source.keptCardId : null,
  });
  const attempt = findLiveAttempt(ledger, requestKey);
  if (!attempt) throw new DomainError('payments.errors.unconfirmed');
  return callGateway(services, (gateway) => gateway.holdCard(attempt.id, source));
}

export function requestCardHold(
  services: PaymentServices,
  terms: LedgerTerms,
  card: Card,
): Promise<GatewayPayment> {
  const request = JSON.stringify([card.token, card.shouldKeep, terms.shopId, terms.amountCents]);
  return requestHold(services, terms, card, createHash('sha256').update(request).digest('hex'));
}

export function requestHoldRenewal(
  services: PaymentServices,
  ledger: Ledger,
  keptCardId: string,
): Promise<GatewayPayment> {
  return requestHold(services, ledger, { keptCardId }, `renewal-${ledger.attempts.length}`);
}

/** Returns the token for the phone's tap-to-pay reader. */
export async function startTapAttempt(
  services: PaymentServices,
  terms: LedgerTerms,
  collectorId: string,
): Promise<string> {
  const { paymentId, readerToken } = await callGateway(services, (gateway) =>
    gateway.createInPersonPayment(createPaymentRequest(terms)),
  );
  await recordAttempt(services, terms, { id: paymentId, method: 'tap', collectorId });
  return readerToken;
}

interface PayPageOptions extends Omit<PayPageRequest, keyof PaymentRequest> {
  method: 'link' | 'qr';
  collectorId: string;
}

/** Returns the address of the processor's pay page. */
export async function startPayPageAttempt(
  services: PaymentServices,
  terms: LedgerTerms,
  { method, collectorId, ...page }: PayPageOptions,
): Promise<string> {
  const { paymentId, url } = await callGateway(services, (gateway) =>
    gateway.createPayPage({ ...createPaymentRequest(terms), ...page }),
  );
  await recordAttempt(services, terms, { id: paymentId, method, collectorId });
  return url;
}
