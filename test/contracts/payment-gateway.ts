import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';

function buildRequest() {
  return { idempotencyKey: randomUUID(), jobId: 'job', shopId: 'shop', amountCents: 21_500 };
}

/**
 * The tests that every PaymentGateway adapter must pass. `createSandbox` returns:
 * - `gateway`: the adapter, on the processor's test mode
 * - `createToken(outcome)`: a card token whose outcome is 'approved' or 'insufficientFunds'
 * - `presentCard(created)`: pays a pay page or an in-person payment as a customer would
 * - `lapseHold(payment)`: lets a hold expire
 * - `takeEvents(paymentId)`: the signed events sent for a payment, oldest first
 * - `getChargedCents(paymentId)`: the processor's own figure, net of refunds
 */
export function describePaymentGatewayContract(name, createSandbox) {
  describe(`PaymentGateway contract: ${name}`, () => {
    let sandbox;
    let gateway;

    beforeEach(async () => {
      sandbox = await createSandbox();
      gateway = sandbox.gateway;
    });

    async function holdSource(source) {
      const { paymentId } = await gateway.createCardPayment(buildRequest());
      return gateway.holdCard(paymentId, source);
    }

    async function holdNewCard({ outcome = 'approved', shouldKeep = false } = {}) {
      return holdSource({ token: await sandbox.createToken(outcome), shouldKeep });
    }

    test('a repeated idempotency key returns the same payment', async () => {
      const request = buildRequest();
      const first = await gateway.createCardPayment(request);
      expect(await gateway.createCardPayment(request)).toEqual(first);
    });

    test('a hold has an expiry and charges nothing', async () => {
      const payment = await holdNewCard();
      expect(payment).toMatchObject({
        jobId: 'job',
        state: 'held',
        holdExpiresAt: expect.any(Number),
      });
      expect(await sandbox.getChargedCents(payment.id)).toBe(0);
    });

    test('a repeated hold returns the first one', async () => {
      const card = { token: await sandbox.createToken('approved'), shouldKeep: false };
      const payment = await holdSource(card);
      expect(await gateway.holdCard(payment.id, card)).toEqual(payment);
    });

    test('a decline resolves, with its reason', async () => {
      expect(await holdNewCard({ outcome: 'insufficientFunds' })).toMatchObject({
        state: 'declined',
        declineReason: 'insufficientFunds',
      });
    });

    test('a repeated capture charges once', async () => {
      const { id } = await holdNewCard();
      await gateway.capturePayment(id);
      expect((await gateway.capturePayment(id)).state).toBe('captured');
      expect(await sandbox.getChargedCents(id)).toBe(21_500);
    });

    test('a released hold cannot be captured', async () => {
      const { id } = await holdNewCard();
      await gateway.releasePayment(id);
      expect((await gateway.capturePayment(id)).state).toBe('released');
    });

    test('a release after a capture reports the capture', async () => {
      const { id } = await holdNewCard();
      await gateway.capturePayment(id);
      expect((await gateway.releasePayment(id)).state).toBe('captured');
    });

    test('a released payment accepts no card', async () => {
      const { paymentId } = await gateway.createCardPayment(buildRequest());
      await gateway.releasePayment(paymentId);
      const card = { token: await sandbox.createToken('approved'), shouldKeep: false };
      expect((await gateway.holdCard(paymentId, card)).state).toBe('released');
    });

    test('a lapsed hold cannot be captured', async () => {
      const payment = await holdNewCard();
      await sandbox.lapseHold(payment);
      expect((await gateway.capturePayment(payment.id)).state).toBe('released');
    });

    test('a card is not kept without consent', async () => {
      expect((await holdNewCard()).keptCardId).toBeNull();
    });

    test('a kept card can be held again', async () => {
      const { keptCardId } = await holdNewCard({ shouldKeep: true });
      expect((await holdSource({ keptCardId })).state).toBe('held');
    });

    test('a forgotten card is declined', async () => {
      const { keptCardId } = await holdNewCard({ shouldKeep: true });
      await gateway.forgetCard(keptCardId);
      await gateway.forgetCard(keptCardId);
      expect((await holdSource({ keptCardId })).state).toBe('declined');
    });

    test('a repeated refund key refunds once', async () => {
      const { id } = await holdNewCard();
      await gateway.capturePayment(id);
      const refund = { idempotencyKey: randomUUID(), amountCents: 1500 };
      await gateway.refundPayment(id, refund);
      expect((await gateway.refundPayment(id, refund)).refundKeys).toEqual([refund.idempotencyKey]);
      expect(await sandbox.getChargedCents(id)).toBe(20_000);
    });

    test('a refund above the charge is rejected', async () => {
      const { id } = await holdNewCard();
      await gateway.capturePayment(id);
      const refund = { idempotencyKey: randomUUID(), amountCents: 21_501 };
      await expect(gateway.refundPayment(id, refund)).rejects.toThrow();
    });

    test.each(['createPayPage', 'createInPersonPayment'])(
      'a card presented after %s is held, not charged',
      async (method) => {
        const page = { description: 'Job', language: 'en', returnUrl: 'https://lugline.example' };
        const created = await gateway[method]({ ...buildRequest(), ...page });
        await sandbox.presentCard(created);
        expect((await gateway.getPayment(created.paymentId)).state).toBe('held');
      },
    );

    test('a signed event describes its payment', async () => {
      const payment = await holdNewCard();
      const event = (await sandbox.takeEvents(payment.id)).at(-1);
      expect(await gateway.verifyEvent(event)).toEqual(payment);
    });

    test('an altered or unsigned event is refused', async () => {
      const [event] = await sandbox.takeEvents((await holdNewCard()).id);
      expect(await gateway.verifyEvent({ ...event, body: `${event.body} ` })).toBeNull();
      expect(await gateway.verifyEvent({ ...event, headers: {} })).toBeNull();
    });
  });
}
