import { beforeEach, describe, expect, test } from 'vitest';
import { createDevProcessor } from '@/dev/payments/dev-processor';
import { getChargedCents } from '@/dev/payments/processor-payment';
import { readProcessorPayments } from '@/dev/payments/processor-store';
import { buildTestCard } from '@/dev/payments/test-cards';
import { insertJob } from '@/dev/sample-data/insert-records';
import { DAY_MS, HOUR_MS } from '@/domain/common/time';
import { getTakingsDaysPath, getUnpaidJobsPath } from '@/domain/takings/takings';
import { receiveEvent } from '@/functions/payments/engine/reconcile';
import { getPaymentServices } from '@/functions/payments/payment-services';
import { sweepPayments } from '@/functions/payments/sweep-payments';
import { openPayLink } from '@/functions/payments/web/open-pay-link';
import { settleCompletedJob, insertHeldJob, insertParties, settleJob } from '../support/payments';
import { createTestServer, wrapServerContext } from '../support/server';

let server;
let parties;
beforeEach(async () => {
  server = createTestServer();
  parties = await insertParties(server);
});

const readJob = ({ id }) => server.readDocument(`jobs/${id}`);
const readPayments = () => readProcessorPayments(server.context.db);
const insertUnpaidJob = () => insertJob(server.context, parties);
const insertPaidJob = async () => settleCompletedJob(server, await insertHeldJob(server, parties));
const buildCashReport = (member) => ({ cashReport: { fitterId: member.id, at: server.clock.now } });

function refundJob(job, amountCents, { key = 'key', user = parties.admin } = {}) {
  return server.call(user, 'refundPayment', { jobId: job.id, key, amountCents, reason: '=Late' });
}

test("a customer's 21st card in an hour is refused, though each was for another job", async () => {
  const payNewJob = async () =>
    server.call(parties.customer, 'payByCard', {
      jobId: (await insertUnpaidJob()).id,
      card: buildTestCard('declined'),
    });
  for (let attempt = 0; attempt < 20; attempt++) {
    await expect(payNewJob()).rejects.toMatchObject({ code: 'payments.errors.declined' });
  }
  await expect(payNewJob()).rejects.toMatchObject({ code: 'common.errors.rateLimited' });
  expect(await readPayments()).toHaveLength(20);
});

describe('a held card', () => {
  test('is captured by the sweep when a late completion was not settled', async () => {
    const job = await insertHeldJob(server, parties);
    server.clock.now += 9 * HOUR_MS;
    await server.context.db
      .doc(`jobs/${job.id}`)
      .update({ status: 'completed', needsSettlement: true });
    await sweepPayments(server.context);
    expect(await readJob(job)).toMatchObject({ paymentStatus: 'paid', needsSettlement: false });
    expect((await readPayments()).map(getChargedCents)).toEqual([21_500]);
  });

  test('is renewed by the sweep before it lapses', async () => {
    await insertHeldJob(server, parties);
    server.clock.now += 6.5 * DAY_MS;
    await sweepPayments(server.context);
    expect((await readPayments()).map(({ state }) => state).sort()).toEqual(['held', 'released']);
  });

  test('that is refused at capture leaves the job unpaid and tells both sides', async () => {
    const job = await settleCompletedJob(
      server,
      await insertHeldJob(server, parties, 'declinedOnCapture'),
    );
    expect(job).toMatchObject({ paymentStatus: 'unpaid', paymentProblem: 'declined' });
    for (const { id } of [parties.customer, parties.fitter]) {
      expect(await server.readCollection(`profiles/${id}/notices`)).toMatchObject([
        { kind: 'payment_declined' },
      ]);
    }
  });
});

describe('a processor event', () => {
  const sendEvent = (event) => receiveEvent(getPaymentServices(server.context), event);
  const readMoneyRecords = () =>
    Promise.all(
      ['jobs', 'payments', getTakingsDaysPath(parties.shop.id)].map(server.readCollection),
    );

  async function tapCard() {
    const job = await insertUnpaidJob();
    const { readerToken } = await server.call(parties.fitter, 'startTapPayment', { jobId: job.id });
    const processor = createDevProcessor(server.context.db, server.context.getNow);
    await processor.presentCard(readerToken, 'approved');
    const [event] = await processor.takeEvents(readerToken);
    return { job, event };
  }

  test('with a bad signature changes nothing', async () => {
    const { event } = await tapCard();
    const recordsBefore = await readMoneyRecords();
    expect(await sendEvent({ ...event, body: event.body.replace('held', 'captured') })).toBe(false);
    expect(await readMoneyRecords()).toEqual(recordsBefore);
  });

  test('pays the job once, and its repeat changes nothing', async () => {
    const { job, event } = await tapCard();
    await sendEvent(event);
    expect((await readJob(job)).paymentStatus).toBe('paid');
    const recordsBefore = await readMoneyRecords();
    server.clock.now += HOUR_MS;
    await sendEvent(event);
    expect(await readMoneyRecords()).toEqual(recordsBefore);
  });
});

describe('a pay link', () => {
  const createLink = (job, fields = {}) =>
    server.call(parties.fitter, 'createPayLink', {
      jobId: job.id,
      key: 'key',
      method: 'link',
      ...fields,
    });
  const openLink = ({ url }, action) => openPayLink(server.context, url.split('/').at(-1), action);

  test('is on the public address, with a 128-bit token that is not stored', async () => {
    const { url } = await createLink(await insertUnpaidJob());
    const token = url.replace(`${server.context.publicUrl}/pay/`, '');
    expect(token).toMatch(/^[0-9a-f]{32}$/);
    expect(JSON.stringify(await server.readCollection('payLinks'))).not.toContain(token);
  });

  test('is sent once for a repeated call', async () => {
    const job = await insertUnpaidJob();
    const link = await createLink(job);
    expect(await createLink(job)).toEqual(link);
    expect(await server.readInbox(parties.customer.email)).toMatchObject([
      { text: expect.stringContaining(link.url) },
    ]);
  });

  test('is reported as not sent when the customer cannot be reached', async () => {
    const customer = { name: 'Dana', phone: '', email: '' };
    expect((await createLink(await insertJob(server.context, parties, { customer }))).isSent).toBe(
      false,
    );
  });

  test('starts no payment when it is only viewed', async () => {
    const page = await openLink(await createLink(await insertUnpaidJob()), 'view');
    expect(page.state).toBe('payable');
    expect(await readPayments()).toEqual([]);
  });

  test('expires after a day', async () => {
    const link = await createLink(await insertUnpaidJob());
    server.clock.now += DAY_MS;
    expect(await openLink(link, 'pay')).toEqual({ language: 'en', state: 'expired' });
  });

  test('says "already paid" after cash, and its open pay page is closed', async () => {
    const job = await insertUnpaidJob();
    const link = await createLink(job);
    await openLink(link, 'pay');
    await settleJob(server, job, buildCashReport(parties.fitter));
    expect((await openLink(link, 'pay')).state).toBe('alreadyPaid');
    expect(await readPayments()).toMatchObject([{ state: 'released' }]);
  });
});

describe('a refund', () => {
  test('is sent once for a repeated call', async () => {
    const job = await insertPaidJob();
    await refundJob(job, 1500);
    await refundJob(job, 1500);
    expect(await readJob(job)).toMatchObject({ paymentStatus: 'paid', refundedCents: 1500 });
    expect((await readPayments()).map(getChargedCents)).toEqual([20_000]);
  });

  test('cannot exceed what is left', async () => {
    const job = await insertPaidJob();
    await refundJob(job, 21_000);
    await expect(refundJob(job, 501, { key: 'second' })).rejects.toThrow(
      'payments.errors.refundTooLarge',
    );
  });

  test('waits through an outage and is sent by the sweep', async () => {
    const job = await insertPaidJob();
    const input = { jobId: job.id, key: 'key', amountCents: 21_500, reason: 'Wrong tire' };
    await wrapServerContext({ ...server.context, gateway: null }).call(
      parties.admin,
      'refundPayment',
      input,
    );
    expect(await readJob(job)).toMatchObject({ paymentStatus: 'paid', pendingRefundCents: 21_500 });
    server.clock.now += HOUR_MS;
    await sweepPayments(server.context);
    expect(await readJob(job)).toMatchObject({ paymentStatus: 'refunded', pendingRefundCents: 0 });
  });
});

test("nobody else can touch a job's money or read its receipt", async () => {
  const [job, others] = await Promise.all([insertPaidJob(), insertParties(server)]);
  const input = { jobId: job.id, key: 'key', method: 'qr', card: buildTestCard(), language: 'en' };
  for (const name of [
    'payByCard',
    'startTapPayment',
    'confirmTapPayment',
    'createPayLink',
    'getReceipt',
  ]) {
    await expect(server.call(others.admin, name, input)).rejects.toThrow('common.errors.notFound');
  }
  await expect(refundJob(job, 1, { user: others.admin })).rejects.toThrow('common.errors.notFound');
  await expect(refundJob(job, 1, { user: parties.fitter })).rejects.toThrow(
    'common.errors.forbidden',
  );
});

describe('without a gateway', () => {
  const getCashOnlyServer = () => wrapServerContext({ ...server.context, gateway: null });

  test('card calls say so', async () => {
    const { call } = getCashOnlyServer();
    const input = {
      jobId: (await insertUnpaidJob()).id,
      key: 'key',
      method: 'qr',
      card: buildTestCard(),
    };
    await expect(call(parties.customer, 'payByCard', input)).rejects.toThrow('noGateway');
    await expect(call(parties.fitter, 'startTapPayment', input)).rejects.toThrow('noGateway');
    await expect(call(parties.fitter, 'createPayLink', input)).rejects.toThrow('noGateway');
  });

  test('cash still pays a job and gets a receipt', async () => {
    const job = await settleCompletedJob(
      getCashOnlyServer(),
      await insertUnpaidJob(),
      buildCashReport(parties.fitter),
    );
    expect(job).toMatchObject({ paymentStatus: 'paid', receiptNumber: 1 });
  });
});

describe('a receipt', () => {
  test("takes its own shop's next number", async () => {
    const jobs = [await insertPaidJob(), await insertPaidJob()];
    parties = await insertParties(server);
    jobs.push(await insertPaidJob());
    expect(jobs.map((job) => job.receiptNumber)).toEqual([1, 2, 1]);
  });

  test('is mailed once, however often the job is settled', async () => {
    await settleCompletedJob(server, await insertPaidJob());
    expect(await server.readInbox(parties.customer.email)).toMatchObject([
      {
        subject: 'Receipt 00001 · Barton Tread Works',
        html: expect.stringContaining('00-1234567'),
      },
    ]);
  });

  test('keeps no copy of who the customer is, so scrubbing the job removes it', async () => {
    await insertPaidJob();
    const paths = [
      'receipts',
      'payments',
      `shops/${parties.shop.id}/office/takings/takingsEntries`,
    ];
    const records = (await Promise.all(paths.map(server.readCollection))).flat();
    expect(records).toHaveLength(3);
    expect(JSON.stringify(records)).not.toMatch(/Dana|example\.com|LUG2254|Manchaca/);
  });
});

describe('takings', () => {
  test('count each payment for its method and for the member who took it', async () => {
    await refundJob(await insertPaidJob(), 1500);
    await settleCompletedJob(server, await insertUnpaidJob(), buildCashReport(parties.admin));
    expect(await server.readCollection(getTakingsDaysPath(parties.shop.id))).toEqual([
      {
        id: '2027-02-01',
        amountCents: 41_500,
        refundedCents: 1500,
        paymentCount: 2,
        byMethod: { card: 20_000, cash: 21_500 },
        byFitter: {
          [parties.fitter.id]: { name: 'Sam Tran', amountCents: 20_000 },
          [parties.admin.id]: { name: 'Alex Okafor', amountCents: 21_500 },
        },
      },
    ]);
  });

  test('count cash that synced late on the day it was taken', async () => {
    const cashReport = buildCashReport(parties.fitter);
    server.clock.now += 2 * DAY_MS;
    await settleCompletedJob(server, await insertUnpaidJob(), cashReport);
    const { csv } = await server.call(parties.admin, 'exportTakings', {
      from: '2027-02-01',
      to: '2027-02-01',
    });
    expect(csv).toContain('payment,cash,215.00,Sam Tran');
  });

  test('list a completed job as unpaid until it is paid', async () => {
    const unpaidPath = getUnpaidJobsPath(parties.shop.id);
    const job = await settleCompletedJob(server, await insertUnpaidJob());
    expect(await server.readCollection(unpaidPath)).toMatchObject([
      { id: job.id, amountCents: 21_500 },
    ]);
    await server.call(parties.customer, 'payByCard', { jobId: job.id, card: buildTestCard() });
    expect(await server.readCollection(unpaidPath)).toEqual([]);
  });
});
