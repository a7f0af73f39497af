import { beforeEach, describe, expect, test, vi } from 'vitest';
import { insertFitter, insertShop } from '@/dev/sample-data/insert-records';
import { DAY_MS } from '@/domain/common/time';
import { SWEEP_DELAY_MS } from '@/functions/core/sweep-task';
import { runTransactionWithNotices, sendMissedNotices } from '@/functions/notices/pending-notices';
import { storeNotices } from '@/functions/notices/store-notices';
import { bookJob, insertMarket } from '../support/book-job';
import { insertJobChat } from '../support/chat';
import { insertHeldJob, insertParties, settleCompletedJob } from '../support/payments';
import { createTestServer, wrapServerContext } from '../support/server';

vi.mock('@/functions/core/log');
vi.mock('@/functions/notices/store-notices', { spy: true });

const FAILING_MAIL = { sendMail: () => Promise.reject(new Error('Connection refused')) };
const UNRESPONSIVE_MAIL_SENDER = { sendMail: () => new Promise(() => {}) };

let server;
beforeEach(() => {
  server = createTestServer();
});

function readNotices(user) {
  return server.readCollection(`profiles/${user.id}/notices`);
}

function sendNotice(context, event) {
  return runTransactionWithNotices(context, async (_transaction, addNotice) => addNotice(event));
}

function runNextSweep() {
  server.clock.now += SWEEP_DELAY_MS;
  return sendMissedNotices(server.context);
}

function buildLeadEvent(shopIds) {
  return {
    kind: 'new_lead',
    shopIds,
    requestId: 'request',
    category: 'brakes',
    zip: '78745',
    key: '1',
  };
}

describe('recipients', () => {
  test('a booking mails each side a link to its own screen', async () => {
    const market = await insertMarket(server);
    const job = await bookJob(server, market);
    const { appUrl } = server.context;
    const [customerMail] = await server.readInbox(market.customer.email);
    const [adminMail] = await server.readInbox(market.admin.email);
    expect(customerMail.text).toContain(`${appUrl}/bookings/${job.id}`);
    expect(adminMail.text).toContain(`${appUrl}/jobs/${job.id}`);
  });

  test("a customer's own booking gives them no unread notice", async () => {
    const market = await insertMarket(server);
    await bookJob(server, market);
    expect(await readNotices(market.customer)).toMatchObject([{ isRead: true }]);
  });

  test('a member is not told of their own action', async () => {
    const { job, admin } = await insertJobChat(server);
    await sendNotice({ ...server.context, uid: admin.id }, { kind: 'booking_cancelled', job });
    expect(await readNotices(admin)).toEqual([]);
  });

  test('a lead reaches a fitter in the app but not by mail', async () => {
    const { shop } = await insertShop(server.context);
    const fitter = await insertFitter(server.context, shop.id);
    await sendNotice(server.context, buildLeadEvent([shop.id]));
    expect(await readNotices(fitter)).toMatchObject([{ kind: 'new_lead', isRead: false }]);
    expect(await server.readInbox(fitter.email)).toEqual([]);
  });

  test('a fan-out too large for one call is finished by the sweep, with one mail each', async () => {
    const shops = await Promise.all(Array.from({ length: 35 }, () => insertShop(server.context)));
    await sendNotice(server.context, buildLeadEvent(shops.map(({ shop }) => shop.id)));
    await runNextSweep();
    await expect
      .poll(async () => (await server.readInbox()).map(({ to }) => to).sort(), { timeout: 30_000 })
      .toEqual(shops.map(({ admin }) => admin.email).sort());
  });
});

describe('channels', () => {
  test('a repeated event sends nothing and leaves a read notice read', async () => {
    const { job, customer } = await insertJobChat(server);
    await sendNotice(server.context, { kind: 'reminder', job });
    const [{ id }] = await readNotices(customer);
    await server.context.db.doc(`profiles/${customer.id}/notices/${id}`).update({ isRead: true });
    await sendNotice(server.context, { kind: 'reminder', job });
    expect(await readNotices(customer)).toMatchObject([{ isRead: true }]);
    expect(await server.readInbox(customer.email)).toHaveLength(1);
  });

  test('a channel that is switched off sends nothing, while the other still does', async () => {
    const { job, customer } = await insertJobChat(server);
    await server.context.db
      .doc(`profiles/${customer.id}`)
      .update({ 'noticeChannels.email': false });
    await sendNotice(server.context, { kind: 'reminder', job });
    expect(await server.readInbox()).toMatchObject([{ to: customer.phone }]);
  });

  test('a server without an SMS sender still sends mail', async () => {
    const { job, customer } = await insertJobChat(server);
    await sendNotice({ ...server.context, sms: null }, { kind: 'reminder', job });
    expect(await server.readInbox()).toMatchObject([{ to: customer.email }]);
  });
});

describe('transactions', () => {
  test('the sweep sends the notices of a booking that was interrupted after its commit', async () => {
    const market = await insertMarket(server);
    vi.mocked(storeNotices).mockRejectedValueOnce(new Error('The instance stopped.'));
    await bookJob(server, market);
    expect(await readNotices(market.admin)).toEqual([]);

    await runNextSweep();

    expect(await readNotices(market.admin)).toMatchObject([{ kind: 'booking_received' }]);
    expect(await server.readInbox(market.admin.email)).toHaveLength(1);
  });

  test('a transaction that fails tells nobody', async () => {
    const { job, customer } = await insertJobChat(server);
    const transaction = runTransactionWithNotices(
      server.context,
      async (_transaction, addNotice) => {
        addNotice({ kind: 'reminder', job });
        throw new Error('Refused');
      },
    );
    await expect(transaction).rejects.toThrow('Refused');
    await runNextSweep();
    expect(await readNotices(customer)).toEqual([]);
  });

  test('a notice that was sent leaves nothing for the sweep', async () => {
    await bookJob(server, await insertMarket(server));
    await expect
      .poll(() => server.readCollection('queuedDeliveries'), { timeout: 30_000 })
      .toEqual([]);
    expect(await server.readCollection('pendingNotices')).toEqual([]);
  });
});

describe('sender faults', () => {
  test.each([
    ['rejects', FAILING_MAIL],
    ['never answers', UNRESPONSIVE_MAIL_SENDER],
  ])('a booking succeeds when the mail sender %s', async (_fault, mail) => {
    server = createTestServer({ mail });
    const market = await insertMarket(server);
    expect(await bookJob(server, market)).toMatchObject({ status: 'booked' });
    expect(await readNotices(market.admin)).toMatchObject([{ kind: 'booking_received' }]);
  });

  test('the sweep resends only the channel that failed, once', async () => {
    const { job, customer } = await insertJobChat(server);
    await sendNotice({ ...server.context, mail: FAILING_MAIL }, { kind: 'reminder', job });
    await runNextSweep();
    await runNextSweep();
    expect(await server.readInbox(customer.email)).toHaveLength(1);
    expect(await server.readInbox(customer.phone)).toHaveLength(1);
  });

  test('the sweep resends a mail whose sender never answered', async () => {
    const { job, customer } = await insertJobChat(server);
    await sendNotice(
      { ...server.context, mail: UNRESPONSIVE_MAIL_SENDER },
      { kind: 'reminder', job },
    );
    await runNextSweep();
    expect(await server.readInbox(customer.email)).toHaveLength(1);
  });

  test('the sweep leaves a delivery that its call may still be sending', async () => {
    const { job, customer } = await insertJobChat(server);
    await sendNotice({ ...server.context, mail: FAILING_MAIL }, { kind: 'reminder', job });
    await sendMissedNotices(server.context);
    expect(await server.readInbox(customer.email)).toEqual([]);
  });

  test('the sweep resends a rejected receipt', async () => {
    const parties = await insertParties(server);
    const job = await insertHeldJob(server, parties);
    await settleCompletedJob(wrapServerContext({ ...server.context, mail: FAILING_MAIL }), job);
    await runNextSweep();
    expect(await server.readInbox(parties.customer.email)).toMatchObject([
      { subject: 'Receipt 00001 · Barton Tread Works' },
    ]);
  });

  test("the sweep does not mail a shop's notice to a member who has left", async () => {
    const { job, admin } = await insertJobChat(server);
    await sendNotice({ ...server.context, mail: FAILING_MAIL }, { kind: 'booking_made', job });
    await server.context.db.doc(`profiles/${admin.id}`).update({ shopId: null });
    await runNextSweep();
    expect(await server.readInbox(admin.email)).toEqual([]);
  });

  test('the sweep drops a delivery that has gone stale', async () => {
    const { job, customer } = await insertJobChat(server);
    await sendNotice({ ...server.context, mail: FAILING_MAIL }, { kind: 'fitter_on_the_way', job });
    server.clock.now += DAY_MS;
    await runNextSweep();
    expect(await server.readInbox(customer.email)).toEqual([]);
    expect(await server.readCollection('queuedDeliveries')).toEqual([]);
  });
});
