import { beforeEach, describe, expect, test, vi } from 'vitest';
import { insertFitter, insertJob, insertShop } from '@/dev/sample-data/insert-records';
import { MAX_IN_FILTER_VALUES } from '@/domain/common/collections';
import { DAY_MS } from '@/domain/common/time';
import { getConflictNotesPath } from '@/domain/jobs/conflict-note';
import { UNPAID_BLOCK_DAYS } from '@/domain/privacy/deletion-blocker';
import { getJobThreadSubject } from '@/functions/chat/job-thread';
import { settleJobPayment } from '@/functions/payments/settle-job-payment';
import { bookRequest, insertJobChat, insertRequestChat, sendMessage } from '../support/chat';
import { foldChanges, insertEditBatch } from '../support/edit-batches';
import { buildAnswerChange, buildEdits, buildNoteChange } from '../support/job-edits';
import { listAllDocuments } from '../support/list-documents';
import { createTestServer } from '../support/server';

let server;
beforeEach(() => {
  server = createTestServer();
});

/** Takes a customer through a request, a chat, a job paid in cash and a review. */
async function insertCustomerHistory() {
  const chat = await insertRequestChat(server);
  const { customer, admin, threadId } = chat;
  const job = await bookRequest(server, chat, { point: { lat: 30.21234, lon: -97.79123 } });
  await sendMessage(server, customer, threadId, `My number is ${customer.phone}`);
  const cashReport = { fitterId: admin.id, at: server.clock.now };
  await server.context.db.doc(`jobs/${job.id}`).update({ status: 'completed', cashReport });
  await settleJobPayment(server.context, job.id);
  await server.call(customer, 'submitReview', {
    jobId: job.id,
    rating: 4,
    text: 'Signed, Dana Reyes',
  });
  return { ...chat, job };
}

async function insertLongChat() {
  const { customer, threadId } = await insertJobChat(server);
  await server.call(customer, 'openThread', { threadId });
  const { db } = server.context;
  const sequences = Array.from({ length: 501 }, (_, index) => index + 1);
  const batch = db.batch();
  for (const sequence of sequences) {
    batch.set(db.doc(`threads/${threadId}/messages/m${sequence}`), {
      id: `m${sequence}`,
      sequence,
    });
  }
  await batch.commit();
  return { customer, threadId, sequences };
}

/** Returns the path of each document, other than a sent message, whose data matches `pattern`. */
async function findMatchingPaths(pattern) {
  return (await listAllDocuments(server))
    .filter(({ path, text }) => !path.startsWith('devInbox/') && pattern.test(text))
    .map(({ path }) => path);
}

async function expectDeletionRefused(user, error) {
  await expect(server.call(user, 'deleteAccount')).rejects.toMatchObject(error);
  expect(await server.readDocument(`profiles/${user.id}`)).toEqual(user);
}

async function expectAccountDeleted(user) {
  expect(await server.readDocument(`profiles/${user.id}`)).toBeUndefined();
  expect(await server.context.db.doc(`profiles/${user.id}`).listCollections()).toEqual([]);
  expect(await server.readCollection('contacts')).not.toContainEqual({ uid: user.id });
  await expect(server.context.auth.getUser(user.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
}

describe('export', () => {
  test("holds the customer's records from every collection", async () => {
    const { customer, job } = await insertCustomerHistory();
    const { json } = await server.call(customer, 'exportAccount');
    expect(JSON.parse(json)).toMatchObject({
      profile: { email: customer.email },
      vehicles: [{ plate: 'LUG2254' }],
      requests: [{ summary: 'The brakes squeal.', quotes: [{ status: 'accepted' }] }],
      bookings: [{ id: job.id, payments: [{ method: 'cash', amountCents: job.agreedPriceCents }] }],
      chats: [{ messages: [{ body: `My number is ${customer.phone}` }] }],
      reviews: [{ rating: 4 }],
    });
  });

  test("a member's export holds their membership and none of the shop's jobs", async () => {
    const { admin } = await insertJobChat(server);
    const { json } = await server.call(admin, 'exportAccount');
    expect(JSON.parse(json)).toMatchObject({ membership: { role: 'admin' }, bookings: [] });
  });

  test('holds every message of a chat longer than one page, in order', async () => {
    const { customer, sequences } = await insertLongChat();
    const { chats } = JSON.parse((await server.call(customer, 'exportAccount')).json);
    expect(chats[0].messages.map(({ sequence }) => sequence)).toEqual(sequences);
  });
});

describe("a customer's deletion", () => {
  test('leaves no phone, email, surname, address or plate in any document', async () => {
    const { customer, admin, threadId } = await insertCustomerHistory();
    await server.call(admin, 'blockAuthor', { content: { type: 'thread', threadId } });
    const pattern = new RegExp(`5125550142|${customer.email}|Reyes|Manchaca|LUG2254|30\\.21234`);
    expect(await findMatchingPaths(pattern)).not.toEqual([]);
    await server.call(customer, 'deleteAccount');
    expect(await findMatchingPaths(pattern)).toEqual([]);
    await expectAccountDeleted(customer);
  });

  test("leaves no contact or signature in a fitter's forms, edits or conflict notes", async () => {
    const { customer, admin, job } = await insertCustomerHistory();
    const signOff = (name, signature) => [
      buildAnswerChange('signerName', name),
      buildAnswerChange('signature', signature),
    ];
    await foldChanges(server, admin, job.id, signOff('Dana Reyes', 'M111 111L1 1'));
    await foldChanges(server, admin, job.id, [
      ...signOff('D. Reyes', 'M111 111L2 2'),
      { kind: 'couldNotComplete', reason: `No answer at ${customer.phone}` },
    ]);
    const note = buildNoteChange(`Invoice to ${customer.email}`);
    await foldChanges(server, { id: 'removed-fitter' }, job.id, [note]);
    await insertEditBatch(server, admin, job.id, buildEdits([note], server.clock.now));

    await server.call(customer, 'deleteAccount');

    expect(await findMatchingPaths(new RegExp(`5125550142|${customer.email}|Reyes|M111`))).toEqual(
      [],
    );
    expect(await server.readCollection(getConflictNotesPath(job.shopId))).toHaveLength(4);
    expect((await server.readDocument(`jobs/${job.id}`)).notes).toMatchObject([
      { text: 'Invoice to •••' },
    ]);
  });

  test('reaches every job and chat of a history longer than one batch', async () => {
    const { shop, customer } = await insertJobChat(server, { status: 'cancelled' });
    const { db } = server.context;
    await Promise.all(
      Array.from({ length: MAX_IN_FILTER_VALUES + 1 }, async () => {
        const job = await insertJob(server.context, { shop, customer }, { status: 'cancelled' });
        await db
          .batch()
          .set(db.doc(`threads/${job.id}`), getJobThreadSubject(job))
          .set(db.doc(`threads/${job.id}/messages/message`), { sequence: 1, body: 'Reyes' })
          .set(db.doc(`jobs/${job.id}/extraQuotes/quote`), {
            id: 'quote',
            jobId: job.id,
            description: 'Reyes',
          })
          .commit();
      }),
    );
    await server.call(customer, 'deleteAccount');
    expect(await findMatchingPaths(/Reyes/)).toEqual([]);
  });

  test('erases every message of a chat longer than one page', async () => {
    const { customer, threadId } = await insertLongChat();
    await server.context.db.doc(`jobs/${threadId}`).update({ status: 'cancelled' });
    await server.call(customer, 'deleteAccount');
    expect(await server.readCollection(`threads/${threadId}/messages`)).toEqual([]);
  });

  test('leaves the shop its job, its receipt and its rating', async () => {
    const { customer, shop, job } = await insertCustomerHistory();
    await server.call(customer, 'deleteAccount');
    expect(await server.readDocument(`jobs/${job.id}`)).toMatchObject({
      agreedPriceCents: job.agreedPriceCents,
      paymentStatus: 'paid',
    });
    expect(await server.readDocument(`receipts/${job.id}`)).toMatchObject({ number: 1 });
    expect(await server.readCollection(`shops/${shop.id}/reviews`)).toMatchObject([
      { rating: 4, author: null },
    ]);
  });

  test('cancels an open request and removes its photos', async () => {
    const { customer, shop, requestId } = await insertRequestChat(server);
    await server.context.db.doc(`requests/${requestId}/photos/0`).set({ id: '0' });
    await server.call(customer, 'deleteAccount');
    expect(await server.readCollection(`shops/${shop.id}/leads`)).toMatchObject([
      { status: 'cancelled' },
    ]);
    expect(await server.readCollection(`requests/${requestId}/photos`)).toEqual([]);
  });

  test('closes the chat for the shop', async () => {
    const { customer, admin, threadId } = await insertRequestChat(server);
    await sendMessage(server, customer, threadId, 'Hi');
    await server.call(customer, 'deleteAccount');
    await expect(sendMessage(server, admin, threadId, 'Hi')).rejects.toMatchObject({
      code: 'chat.errors.closed',
    });
  });

  test('finishes on a retry after a failure midway, and can be repeated', async () => {
    const { customer, threadId } = await insertRequestChat(server);
    await sendMessage(server, customer, threadId, 'Hi');
    vi.spyOn(server.context.db, 'recursiveDelete').mockRejectedValueOnce(new Error('Unavailable'));
    await expect(server.call(customer, 'deleteAccount')).rejects.toThrow('Unavailable');
    await server.call(customer, 'deleteAccount');
    await server.call(customer, 'deleteAccount');
    expect(await server.readCollection(`threads/${threadId}/messages`)).toEqual([]);
    await expectAccountDeleted(customer);
  });

  test('is refused by an active booking, which it names', async () => {
    const { customer, job } = await insertJobChat(server);
    await expectDeletionRefused(customer, {
      code: 'privacy.errors.activeBooking',
      params: { reference: job.reference },
    });
  });

  test('is refused by an unpaid job only for a limited time', async () => {
    const { customer } = await insertJobChat(server, { status: 'completed' });
    await expectDeletionRefused(customer, { code: 'privacy.errors.unpaidBooking' });
    server.clock.now += UNPAID_BLOCK_DAYS * DAY_MS;
    await server.call(customer, 'deleteAccount');
    await expectAccountDeleted(customer);
  });
});

describe("a member's deletion", () => {
  test("is refused for a shop's only admin while others remain", async () => {
    const { shop, admin } = await insertShop(server.context);
    await insertFitter(server.context, shop.id);
    await expectDeletionRefused(admin, { code: 'privacy.errors.onlyAdmin' });
  });

  test('is refused for a sole owner whose shop has an active job', async () => {
    const { admin } = await insertJobChat(server);
    await expectDeletionRefused(admin, { code: 'privacy.errors.activeJob' });
  });

  test('is refused for a fitter with an assigned job', async () => {
    const { shop, customer } = await insertJobChat(server);
    const fitter = await insertFitter(server.context, shop.id);
    await insertJob(server.context, { shop, customer, fitter });
    await expectDeletionRefused(fitter, { code: 'privacy.errors.activeJob' });
  });

  test("takes a sole owner's shop off the marketplace, with its papers and street", async () => {
    const { shop, admin } = await insertShop(server.context);
    const verificationPhotosPath = `shops/${shop.id}/office/verification/photos`;
    await server.context.db.doc(`${verificationPhotosPath}/0`).set({ id: '0' });
    await server.call(admin, 'deleteAccount');
    expect(await server.readDocument(`shops/${shop.id}`)).toMatchObject({
      suspended: true,
      coverageZips: [],
    });
    expect(await server.readCollection(verificationPhotosPath)).toEqual([]);
    expect(await findMatchingPaths(new RegExp(shop.location.street))).toEqual([]);
    await expectAccountDeleted(admin);
  });

  test('hands the shop to another admin', async () => {
    const { shop, admin } = await insertShop(server.context);
    const otherAdmin = await insertFitter(server.context, shop.id, { role: 'admin' });
    await server.call(admin, 'deleteAccount');
    expect(await server.readDocument(`shops/${shop.id}`)).toMatchObject({
      ownerId: otherAdmin.id,
      suspended: false,
    });
  });
});
