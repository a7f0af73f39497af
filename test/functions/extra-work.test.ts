import { beforeEach, describe, expect, test } from 'vitest';
import { readProcessorPayments } from '@/dev/payments/processor-store';
import { buildTestCard } from '@/dev/payments/test-cards';
import { insertJob } from '@/dev/sample-data/insert-records';
import {
  cancelAbandonedExtraWork,
  EXTRA_WORK_GRACE_PERIOD_MS,
} from '@/functions/bookings/abandoned-extra-work';
import { foldChanges } from '../support/edit-batches';
import { buildStatusChange } from '../support/job-edits';
import { settleCompletedJob, insertParties } from '../support/payments';
import { createTestServer } from '../support/server';

const TERMS = {
  title: 'Replace valve',
  description: '',
  priceCents: 4500,
  durationMin: 15,
  guaranteeMonths: 6,
  photoIds: ['0'],
};

let server;
let parties;
let job;
let quoteKey;
beforeEach(async () => {
  server = createTestServer();
  parties = await insertParties(server, { payOnDayAllowed: false });
  job = await insertJob(server.context, parties, { status: 'in_progress' });
  quoteKey = { jobId: job.id, quoteId: 'quote' };
  await server.call(parties.fitter, 'offerExtraWork', { ...quoteKey, ...TERMS });
});

const acceptQuote = (card = buildTestCard(), user = parties.customer) =>
  server.call(user, 'acceptExtraWork', { ...quoteKey, card });
const listLinkedJobs = async () =>
  (await server.readCollection('jobs')).filter((item) => item.parentJobId);

test('accepting books a linked job at its own price, and the first price stays', async () => {
  await acceptQuote();
  expect(await listLinkedJobs()).toMatchObject([
    {
      parentJobId: job.id,
      agreedPriceCents: 4500,
      paymentStatus: 'authorized',
      slotStart: job.slotStart,
    },
  ]);
  expect((await server.readDocument(`jobs/${job.id}`)).agreedPriceCents).toBe(21_500);
});

test('accepting twice books and holds once', async () => {
  await acceptQuote();
  await acceptQuote();
  expect(await listLinkedJobs()).toHaveLength(1);
  expect(await readProcessorPayments(server.context.db)).toMatchObject([
    { state: 'held', amountCents: 4500 },
  ]);
});

test('a declined card books nothing', async () => {
  await expect(acceptQuote(buildTestCard('expiredCard'))).rejects.toThrow(
    'payments.errors.expiredCard',
  );
  expect(await listLinkedJobs()).toEqual([]);
});

test('a shop without pay on the day needs a card', async () => {
  await expect(acceptQuote(null)).rejects.toThrow('payments.errors.cardRequired');
});

test.each([
  ['withdrawn', () => server.call(parties.fitter, 'withdrawExtraWork', quoteKey)],
  ['declined', () => server.call(parties.customer, 'declineExtraWork', quoteKey)],
  ['left until the job was complete', () => settleCompletedJob(server, job)],
])('a quote that was %s cannot be accepted', async (_name, closeQuote) => {
  await closeQuote();
  await expect(acceptQuote()).rejects.toThrow('payments.errors.quoteClosed');
});

test("a sent quote's price cannot be changed", async () => {
  const input = { ...quoteKey, ...TERMS, priceCents: 9900 };
  await expect(server.call(parties.fitter, 'offerExtraWork', input)).rejects.toThrow(
    'quoteAlreadySent',
  );
});

test('the shop cannot accept for the customer', async () => {
  await expect(acceptQuote(buildTestCard(), parties.admin)).rejects.toThrow(
    'common.errors.notFound',
  );
});

test('another shop cannot offer or withdraw', async () => {
  const { admin } = await insertParties(server);
  for (const name of ['offerExtraWork', 'withdrawExtraWork']) {
    await expect(server.call(admin, name, { ...quoteKey, ...TERMS })).rejects.toThrow(
      'common.errors.notFound',
    );
  }
});

test("cancelling the visit releases the extra work's hold", async () => {
  await acceptQuote();
  await server.call(parties.admin, 'cancelShopBooking', {
    jobId: job.id,
    reason: 'Van broke down',
  });
  expect(await readProcessorPayments(server.context.db)).toMatchObject([{ state: 'released' }]);
});

describe('when the main job could not be completed', () => {
  let linkedJob;
  beforeEach(async () => {
    await acceptQuote();
    [linkedJob] = await listLinkedJobs();
    await foldChanges(server, parties.fitter, job.id, [
      { kind: 'couldNotComplete', reason: 'No key' },
    ]);
  });

  async function runSweepAfter(delayMs) {
    server.clock.now += delayMs;
    await cancelAbandonedExtraWork(server.context);
  }

  test('unstarted extra work is cancelled after the grace period, and its hold released', async () => {
    await runSweepAfter(EXTRA_WORK_GRACE_PERIOD_MS);
    expect(await listLinkedJobs()).toMatchObject([
      { status: 'cancelled', cancellation: { reason: 'No key' } },
    ]);
    expect(await readProcessorPayments(server.context.db)).toMatchObject([{ state: 'released' }]);
  });

  test('extra work whose start arrives within the grace period goes on', async () => {
    await runSweepAfter(EXTRA_WORK_GRACE_PERIOD_MS - 1);
    await foldChanges(
      server,
      parties.fitter,
      linkedJob.id,
      ['en_route', 'in_progress'].map(buildStatusChange),
    );
    await runSweepAfter(1);
    expect(await listLinkedJobs()).toMatchObject([{ status: 'in_progress', cancelAt: null }]);
  });
});
