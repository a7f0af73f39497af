import { createHash } from 'node:crypto';
import type { Instant } from '@/domain/common/time';
import type { GatewayPayment } from '@/domain/payments/gateway-payment';
import type { CardSource, PaymentGateway, PaymentRequest } from '@/functions/payments/gateway';
import {
  applyCapture,
  applyHold,
  applyLapse,
  applyRefund,
  applyRelease,
  describePayment,
  type PresentedCard,
  type ProcessorPayment,
} from './processor-payment';
import { signEvent, verifyEvent } from './signed-events';
import { findTestCardByToken, type TestCardName } from './test-cards';

type PaymentUpdate = (payment: ProcessorPayment) => ProcessorPayment;

export interface ProcessorStore {
  /** Does nothing if a payment with that ID exists. */
  insertPayment: (payment: ProcessorPayment) => Promise<void>;
  findPayment: (id: string) => Promise<ProcessorPayment | null>;
  /** Atomic. Rejects if there is no such payment. */
  updatePayment: (id: string, update: PaymentUpdate) => Promise<ProcessorPayment>;
}

export interface Processor {
  gateway: PaymentGateway;
  /** What a payer does on the pay page or at the reader. */
  presentCard: (paymentId: string, cardName: TestCardName) => Promise<GatewayPayment>;
  /** Removes and returns a payment's undelivered events, oldest first. */
  takeEvents: (paymentId: string) => Promise<ReturnType<typeof signEvent>[]>;
}

interface ProcessorOptions {
  store: ProcessorStore;
  getNow: () => Instant;
  /** The address under which the pay pages are served. */
  baseUrl: string;
}

/** Creates the stand-in card processor. Its test cards choose declines, timeouts and lost replies. */
export function createProcessor({ store, getNow, baseUrl }: ProcessorOptions): Processor {
  async function createPayment(
    { idempotencyKey, jobId, shopId, amountCents }: PaymentRequest,
    page: ProcessorPayment['page'] = null,
  ): Promise<string> {
    const id = `pay_${createHash('sha256').update(idempotencyKey).digest('hex').slice(0, 32)}`;
    await store.insertPayment({
      id,
      jobId,
      shopId,
      amountCents,
      page,
      state: 'open',
      holdExpiresAt: null,
      declineReason: null,
      cardName: null,
      isCardKept: false,
      refunds: [],
      undeliveredEvents: [],
    });
    return id;
  }

  async function changePayment(id: string, update: PaymentUpdate): Promise<GatewayPayment> {
    let hasChanged = false;
    const payment = await store.updatePayment(id, (stored) => {
      const updated = update(applyLapse(stored, getNow()));
      hasChanged = updated !== stored;
      const undeliveredEvents = [...stored.undeliveredEvents, describePayment(updated)];
      return hasChanged ? { ...updated, undeliveredEvents } : stored;
    });
    if (hasChanged && payment.cardName === 'lostReply') {
      throw new Error('The stand-in processor lost its reply.');
    }
    return describePayment(payment);
  }

  async function resolveCard(source: CardSource): Promise<PresentedCard> {
    if ('token' in source) {
      return { cardName: findTestCardByToken(source.token) ?? null, shouldKeep: source.shouldKeep };
    }
    const origin = await store.findPayment(source.keptCardId);
    return { cardName: origin?.isCardKept ? origin.cardName : null, isRenewal: true };
  }

  function holdPresentedCard(id: string, card: PresentedCard): Promise<GatewayPayment> {
    return changePayment(id, (payment) => applyHold(payment, card, getNow()));
  }

  const gateway: PaymentGateway = {
    createCardPayment: async (request) => ({ paymentId: await createPayment(request) }),
    createInPersonPayment: async (request) => {
      const paymentId = await createPayment(request);
      return { paymentId, readerToken: paymentId };
    },
    createPayPage: async ({ description, returnUrl, ...request }) => {
      const paymentId = await createPayment(request, { description, returnUrl });
      return { paymentId, url: `${baseUrl}/pages/${paymentId}` };
    },
    holdCard: async (id, source) => holdPresentedCard(id, await resolveCard(source)),
    getPayment: (id) => changePayment(id, (payment) => payment),
    capturePayment: (id) => changePayment(id, applyCapture),
    releasePayment: (id) => changePayment(id, applyRelease),
    refundPayment: (id, refund) => changePayment(id, (payment) => applyRefund(payment, refund)),
    forgetCard: async (keptCardId) => {
      await store.updatePayment(keptCardId, (payment) => ({ ...payment, isCardKept: false }));
    },
    verifyEvent,
  };

  return {
    gateway,
    presentCard: (id, cardName) => holdPresentedCard(id, { cardName }),
    takeEvents: async (id) => {
      let events: GatewayPayment[] = [];
      await store.updatePayment(id, (payment) => {
        events = payment.undeliveredEvents;
        return { ...payment, undeliveredEvents: [] };
      });
      return events.map(signEvent);
    },
  };
}
