import { DomainError } from '@/domain/common/domain-error';
import { applyGatewayPayment } from '@/domain/payments/apply-gateway-payment';
import type { GatewayPayment } from '@/domain/payments/gateway-payment';
import type { Ledger } from '@/domain/payments/ledger';
import { listSettlementSteps, type SettlementStep } from '@/domain/payments/settlement-steps';
import type { PaymentGateway, SignedEvent } from '../gateway';
import { changeLedger, type LedgerChange } from './change-ledger';
import { callGateway, type PaymentServices } from './services';
import { requestHoldRenewal } from './start-attempt';

export function mergePayments(...payments: GatewayPayment[]): LedgerChange {
  return (ledger, now) =>
    payments.reduce((current, payment) => applyGatewayPayment(current, payment, now), ledger);
}

/** Performs `step` and returns the change that records its result. */
async function performStep(
  services: PaymentServices,
  ledger: Ledger,
  step: SettlementStep,
): Promise<LedgerChange> {
  const mergeReply = async (
    sendRequest: (gateway: PaymentGateway) => Promise<GatewayPayment>,
  ): Promise<LedgerChange> => mergePayments(await callGateway(services, sendRequest));

  switch (step.kind) {
    case 'capture':
      return mergeReply((gateway) => gateway.capturePayment(step.paymentId));
    case 'release':
      return mergeReply((gateway) => gateway.releasePayment(step.paymentId));
    case 'refund': {
      const { id, paymentId, amountCents } = step.refund;
      return mergeReply((gateway) =>
        gateway.refundPayment(paymentId, { idempotencyKey: id, amountCents }),
      );
    }
    case 'renewHold':
      return mergePayments(await requestHoldRenewal(services, ledger, step.keptCardId));
    case 'forgetCard':
      await callGateway(services, (gateway) => gateway.forgetCard(step.keptCardId));
      return (current) => ({
        ...current,
        keptCardIds: current.keptCardIds.filter((id) => id !== step.keptCardId),
      });
    case 'issueReceipt':
      await services.issueReceipt(ledger);
      return (current) => ({
        ...current,
        receiptEntryCount: Math.max(current.receiptEntryCount, step.entryCount),
      });
  }
}

/**
 * Applies `change`, then tries each outstanding step once. A step that fails stays in the ledger,
 * where the sweep finds it.
 */
export async function reconcileLedger(
  services: PaymentServices,
  jobId: string,
  change?: LedgerChange,
): Promise<Ledger> {
  let ledger = await changeLedger(services, jobId, change);
  const triedSteps = new Set<string>();
  const findNextStep = (): SettlementStep | undefined =>
    listSettlementSteps(ledger, services.getNow()).find(
      (step) => !triedSteps.has(JSON.stringify(step)),
    );

  for (let step = findNextStep(); step; step = findNextStep()) {
    triedSteps.add(JSON.stringify(step));
    try {
      ledger = await changeLedger(services, jobId, await performStep(services, ledger, step));
    } catch (error) {
      if (!(error instanceof DomainError)) services.logFailure(`Payment step ${step.kind}`, error);
    }
  }
  return ledger;
}

/** Asks the processor about every attempt in doubt, then reconciles. It needs no event. */
export async function refreshLedger(services: PaymentServices, jobId: string): Promise<Ledger> {
  const attempts = (await services.findLedger(jobId))?.attempts ?? [];
  const replies = await Promise.allSettled(
    attempts
      .filter(({ state }) => state === 'open')
      .map(({ id }) => callGateway(services, (gateway) => gateway.getPayment(id))),
  );
  const payments = replies.flatMap((reply) => (reply.status === 'fulfilled' ? [reply.value] : []));
  return reconcileLedger(services, jobId, mergePayments(...payments));
}

/** Applies a processor's event. Returns false, having changed nothing, if its signature is bad. */
export async function receiveEvent(
  services: PaymentServices,
  event: SignedEvent,
): Promise<boolean> {
  const payment = await services.gateway?.verifyEvent(event);
  if (!payment) return false;
  const ledger = await services.findLedger(payment.jobId);
  // Most events repeat a reply that is already applied, and need no transaction.
  const hasLedgerChanged =
    ledger && applyGatewayPayment(ledger, payment, services.getNow()) !== ledger;
  if (hasLedgerChanged) await reconcileLedger(services, payment.jobId, mergePayments(payment));
  return true;
}
