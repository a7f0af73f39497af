import { beforeEach, describe, expect, test } from 'vitest';
import { insertFitter, insertShop, insertUser } from '@/dev/sample-data/insert-records';
import { MESSAGE_MAIL_INTERVAL_MS } from '@/domain/chat/append-message';
import { getRequestThreadId } from '@/domain/chat/thread';
import { bookRequest, insertJobChat, insertRequestChat, sendMessage } from '../support/chat';
import { createTestServer } from '../support/server';

const CONTACT_TEXT = 'Call 512-555-0199 or write to dana@mail.com';
const MASKED_TEXT = 'Call ••• or write to •••';
const NOT_FOUND = { code: 'common.errors.notFound' };

let server;
beforeEach(() => {
  server = createTestServer();
});

async function readBodies(threadId) {
  const messages = await server.readCollection(`threads/${threadId}/messages`);
  return messages.sort((first, second) => first.sequence - second.sequence).map(({ body }) => body);
}

describe('masking', () => {
  test('before acceptance the message, its preview, its notice and its mail are masked', async () => {
    const { customer, admin, threadId } = await insertRequestChat(server);
    await sendMessage(server, customer, threadId, CONTACT_TEXT);
    const copies = [
      await readBodies(threadId),
      await server.readDocument(`threads/${threadId}`),
      await server.readCollection(`profiles/${admin.id}/notices`),
      await server.readInbox(admin.email),
    ];
    for (const json of copies.map((copy) => JSON.stringify(copy))) {
      expect(json).toContain(MASKED_TEXT);
      expect(json).not.toMatch(/555-0199|dana@mail|Reyes/);
    }
  });

  test("before acceptance the customer's own plate and street are masked", async () => {
    const { customer, threadId } = await insertRequestChat(server);
    await sendMessage(server, customer, threadId, 'LUG 2254 is parked at 4500 Manchaca Rd');
    expect(await readBodies(threadId)).toEqual(['••• is parked at •••']);
  });

  test('the thread carries on into the job, where only new messages are unmasked', async () => {
    const chat = await insertRequestChat(server);
    await sendMessage(server, chat.customer, chat.threadId, CONTACT_TEXT);
    const job = await bookRequest(server, chat);
    await sendMessage(server, chat.customer, job.threadId, CONTACT_TEXT);
    expect(await readBodies(chat.threadId)).toEqual([MASKED_TEXT, CONTACT_TEXT]);
  });

  test('a shop that lost the job still gets masked text', async () => {
    const otherShop = await insertShop(server.context);
    const chat = await insertRequestChat(server);
    await bookRequest(server, chat);
    const otherShopThreadId = getRequestThreadId(chat.requestId, otherShop.shop.id);
    await sendMessage(server, chat.customer, otherShopThreadId, CONTACT_TEXT);
    expect(await readBodies(otherShopThreadId)).toEqual([MASKED_TEXT]);
  });

  test("a direct booking's thread is unmasked from the start", async () => {
    const { customer, threadId } = await insertJobChat(server);
    await sendMessage(server, customer, threadId, CONTACT_TEXT);
    expect(await readBodies(threadId)).toEqual([CONTACT_TEXT]);
  });
});

describe('access', () => {
  test('a rival shop and another customer cannot use a thread', async () => {
    const otherShop = await insertShop(server.context);
    const { threadId } = await insertRequestChat(server);
    for (const unauthorizedUser of [otherShop.admin, await insertUser(server.context)]) {
      await expect(sendMessage(server, unauthorizedUser, threadId, 'Hi')).rejects.toMatchObject(
        NOT_FOUND,
      );
      for (const name of ['openThread', 'markThreadRead']) {
        await expect(server.call(unauthorizedUser, name, { threadId })).rejects.toMatchObject(
          NOT_FOUND,
        );
      }
    }
    expect(await server.readCollection('threads')).toEqual([]);
  });

  test('a shop without the lead cannot start a thread', async () => {
    const { requestId } = await insertRequestChat(server);
    const { shop, admin } = await insertShop(server.context, { coverageZips: ['10001'] });
    const threadId = getRequestThreadId(requestId, shop.id);
    await expect(sendMessage(server, admin, threadId, 'Hi')).rejects.toMatchObject(NOT_FOUND);
  });

  test('a removed fitter cannot write with a token that is still valid', async () => {
    const { shop, threadId } = await insertJobChat(server);
    const fitter = await insertFitter(server.context, shop.id);
    await server.context.db.doc(`shops/${shop.id}/members/${fitter.id}`).delete();
    await expect(sendMessage(server, fitter, threadId, 'Hi')).rejects.toMatchObject(NOT_FOUND);
  });

  test("a job that has its request's thread gets no second thread", async () => {
    const { customer, job } = await insertJobChat(server, { threadId: 'request~shop' });
    await expect(sendMessage(server, customer, job.id, 'Hi')).rejects.toMatchObject(NOT_FOUND);
  });

  test('a message over the limit is refused with the limit', async () => {
    const { customer, threadId } = await insertJobChat(server);
    await expect(sendMessage(server, customer, threadId, 'a'.repeat(2001))).rejects.toMatchObject({
      code: 'common.errors.inputTooLarge',
      params: { limit: 2000 },
    });
  });
});

describe('delivery', () => {
  test('a repeated message is stored and counted once', async () => {
    const { customer, threadId } = await insertJobChat(server);
    await sendMessage(server, customer, threadId, 'Hi', 'message-1');
    await sendMessage(server, customer, threadId, 'Hi', 'message-1');
    expect(await readBodies(threadId)).toEqual(['Hi']);
    expect(await server.readDocument(`threads/${threadId}`)).toMatchObject({ shopUnreadCount: 1 });
  });

  test("reading clears only the reader's unread count", async () => {
    const { customer, admin, threadId } = await insertJobChat(server);
    await sendMessage(server, customer, threadId, 'Question');
    await sendMessage(server, admin, threadId, 'Answer');
    await server.call(admin, 'markThreadRead', { threadId });
    expect(await server.readDocument(`threads/${threadId}`)).toMatchObject({
      shopUnreadCount: 0,
      customerUnreadCount: 1,
    });
  });

  test('a burst of messages gives one mail, one SMS and one notice with the latest text', async () => {
    const { customer, admin, threadId } = await insertJobChat(server);
    for (const body of ['One', 'Two', 'Three']) await sendMessage(server, admin, threadId, body);
    expect(await server.readInbox(customer.email)).toHaveLength(1);
    expect(await server.readInbox(customer.phone)).toHaveLength(1);
    expect(await server.readCollection(`profiles/${customer.id}/notices`)).toMatchObject([
      { values: { text: 'Three' } },
    ]);
  });

  test('a message after the mail interval is mailed again', async () => {
    const { customer, admin, threadId } = await insertJobChat(server);
    await sendMessage(server, admin, threadId, 'One');
    server.clock.now += MESSAGE_MAIL_INTERVAL_MS;
    await sendMessage(server, admin, threadId, 'Two');
    expect(await server.readInbox(customer.email)).toHaveLength(2);
  });

  test("a job's message notifies its fitter and no other fitter", async () => {
    const { shop, customer, job, threadId } = await insertJobChat(server);
    const assignedFitter = await insertFitter(server.context, shop.id);
    const otherFitter = await insertFitter(server.context, shop.id);
    await server.context.db.doc(`jobs/${job.id}`).update({ fitterId: assignedFitter.id });
    await sendMessage(server, customer, threadId, 'The gate is open');
    expect(await server.readCollection(`profiles/${assignedFitter.id}/notices`)).toHaveLength(1);
    expect(await server.readCollection(`profiles/${otherFitter.id}/notices`)).toEqual([]);
  });
});
