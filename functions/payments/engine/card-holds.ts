import { DomainError } from '@/domain/common/domain-error';
import { applyGatewayPayment } from '@/domain/payments/apply-gateway-payment';
import { isSettled, listHolds } from '@/domain/payments/balance';
import { claimBookingHold } from '@/domain/payments/booking-hold';
import type { Card } from '@/domain/payments/card';
import type { GatewayPayment } from '@/domain/payments/gateway-payment';
import type { Ledger, LedgerTerms } from '@/domain/payments/ledger';
import { mergePayments, reconcileLedger } from './reconcile';
import type { PaymentServices } from './services';
import { requestCardHold } from './start-attempt';

function assertCovered(ledger: Ledger, payment: GatewayPayment): void {
  if (isSettled(ledger) || listHolds(ledger).some(({ id }) => id === payment.id)) return;
  const reason = payment.declineReason ?? ledger.problem ?? 'unconfirmed';
  throw new DomainError(`payments.errors.${reason}`);
}

/** Holds `card` for a job that is about to be created. Throws a DomainError unless it is held. */
export async function placeBookingHold(
  services: PaymentServices,
  terms: LedgerTerms,
  card: Card,
): Promise<void> {
  if (terms.amountCents === 0) return;
  const payment = await requestCardHold(services, terms, card);
  const ledger = await reconcileLedger(services, terms.id, (current, now) =>
    claimBookingHold(applyGatewayPayment(current, payment, now), payment.id),
  );
  assertCovered(ledger, payment);
}

/** Covers an existing job with `card`: a hold, captured immediately if the job is completed. */
export async function coverJobWithCard(
  services: PaymentServices,
  terms: LedgerTerms,
  card: Card,
): Promise<void> {
  const payment = await requestCardHold(services, terms, card);
  assertCovered(await reconcileLedger(services, terms.id, mergePayments(payment)), payment);
}
