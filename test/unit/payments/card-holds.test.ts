import { beforeEach, expect, test } from 'vitest';
import { buildTestCard } from '@/dev/payments/test-cards';
import { DAY_MS, HOUR_MS } from '@/domain/common/time';
import { abandonBookingHold } from '@/domain/payments/booking-hold';
import { coverJobWithCard, placeBookingHold } from '@/functions/payments/engine/card-holds';
import { reconcileLedger } from '@/functions/payments/engine/reconcile';
import { startTapAttempt } from '@/functions/payments/engine/start-attempt';
import { createPaymentSystem } from './payment-system';

let system;
beforeEach(() => {
  system = createPaymentSystem();
});

const holdCard = (card, terms = system.terms) => placeBookingHold(system.services, terms, card);
const abandonHold = () => reconcileLedger(system.services, system.terms.id, abandonBookingHold);

async function bookWithCard(card) {
  await holdCard(card);
  system.createJob('in_app');
}

async function runHourlySweeps(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += HOUR_MS) {
    system.clock.now += HOUR_MS;
    await system.runSweep();
  }
}

async function completeJob() {
  system.changeJob({ status: 'completed' });
  await system.runSweep();
}

test('a kept card covers a job 40 days away with one hold at a time', async () => {
  await bookWithCard(buildTestCard('approved', true));
  for (let day = 0; day < 40; day++) {
    await runHourlySweeps(DAY_MS);
    expect(system.records.job.paymentStatus).toBe('authorized');
    expect(system.listPayments('held')).toHaveLength(1);
  }
});

test('a hold without consent lapses, and the job says so', async () => {
  await bookWithCard(buildTestCard('approved', false));
  await runHourlySweeps(8 * DAY_MS);
  expect(system.records.job).toMatchObject({
    paymentStatus: 'unpaid',
    paymentProblem: 'holdLapsed',
  });
});

test('a declined renewal is shown while the earlier hold still stands', async () => {
  await bookWithCard(buildTestCard('declinedOnRenewal'));
  await runHourlySweeps(6.5 * DAY_MS);
  expect(system.records.job).toMatchObject({
    paymentStatus: 'authorized',
    paymentProblem: 'declined',
  });
});

test('a declined renewal is not retried, and the job becomes unpaid', async () => {
  await bookWithCard(buildTestCard('declinedOnRenewal'));
  await runHourlySweeps(9 * DAY_MS);
  expect(system.listPayments('declined')).toHaveLength(1);
  expect(system.records.job).toMatchObject({ paymentStatus: 'unpaid', paymentProblem: 'declined' });
});

test('a completion after the hold lapsed charges the kept card', async () => {
  await bookWithCard(buildTestCard());
  system.clock.now += 10 * DAY_MS;
  await completeJob();
  expect(system.records.job.paymentStatus).toBe('paid');
});

test('a retry after a lost reply resumes the same hold', async () => {
  await expect(holdCard(buildTestCard('lostReply'))).rejects.toThrow('payments.errors.unconfirmed');
  await holdCard(buildTestCard('lostReply'));
  expect(system.listPayments('held')).toHaveLength(1);
});

test('another card replaces the held one', async () => {
  await bookWithCard(buildTestCard('declinedOnCapture'));
  await coverJobWithCard(system.services, system.terms, buildTestCard());
  expect(system.listPayments('held')).toMatchObject([{ cardName: 'approved' }]);
});

test('a retry at a new price replaces the hold at the old price', async () => {
  await holdCard(buildTestCard(), { ...system.terms, amountCents: 100 });
  await holdCard(buildTestCard());
  expect(system.listPayments('held')).toMatchObject([{ amountCents: 21_500 }]);
});

test('a failed booking call leaves the hold that a concurrent call uses', async () => {
  await Promise.all([holdCard(buildTestCard()), holdCard(buildTestCard())]);
  await abandonHold();
  expect(system.listPayments('held')).toHaveLength(1);
});

test('the same card can book after a failed booking released it', async () => {
  await holdCard(buildTestCard());
  await abandonHold();
  await bookWithCard(buildTestCard());
  await completeJob();
  expect(system.records.job.paymentStatus).toBe('paid');
});

test('the sweep releases a hold whose job never appeared', async () => {
  await holdCard(buildTestCard());
  await runHourlySweeps(HOUR_MS);
  expect(system.listPayments('released')).toHaveLength(1);
});

test("a customer cannot take over another customer's checkout", async () => {
  await holdCard(buildTestCard());
  const otherTerms = { ...system.terms, customerId: 'other' };
  await expect(holdCard(buildTestCard(), otherTerms)).rejects.toThrow('common.errors.forbidden');
});

test('a tap cannot start while a hold covers the job', async () => {
  await bookWithCard(buildTestCard());
  await expect(startTapAttempt(system.services, system.terms, 'fitter')).rejects.toThrow(
    'payments.errors.alreadyHeld',
  );
});

test('the sweep charges a tap that the phone never confirmed', async () => {
  system.createJob('on_day');
  const readerToken = await startTapAttempt(system.services, system.terms, 'fitter');
  await system.processor.presentCard(readerToken, 'approved');
  await runHourlySweeps(HOUR_MS);
  expect(system.records.job.paymentStatus).toBe('paid');
});

test('a free job needs no hold and ends paid', async () => {
  system = createPaymentSystem({ amountCents: 0 });
  await bookWithCard(buildTestCard());
  await completeJob();
  expect(system.processor.paymentsById.size).toBe(0);
  expect(system.records.job.paymentStatus).toBe('paid');
});

test('a job takes at most 20 card attempts an hour', async () => {
  for (let count = 0; count < 20; count++) {
    await expect(holdCard(buildTestCard('declined'))).rejects.toThrow('payments.errors.declined');
  }
  await expect(holdCard(buildTestCard())).rejects.toThrow('common.errors.rateLimited');
});
