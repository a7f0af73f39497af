import { beforeEach, describe, expect, test } from 'vitest';
import { insertTirePrices, insertUser } from '@/dev/sample-data/insert-records';
import { bookJob } from '../support/book-job';
import { insertJobChat, sendMessage } from '../support/chat';
import { createTestServer } from '../support/server';

const BLOCKED = { code: 'chat.errors.blocked' };

let server, shop, admin, customer, job, threadId;
beforeEach(async () => {
  server = createTestServer();
  ({ shop, admin, customer, job, threadId } = await insertJobChat(server, { status: 'completed' }));
});

function blockInThread(user) {
  return server.call(user, 'blockAuthor', { content: { type: 'thread', threadId } });
}

function reportContent(user, content) {
  return server.call(user, 'reportContent', {
    reportId: 'report-1',
    content,
    reason: 'abuse',
    comment: '',
  });
}

describe('blocks', () => {
  test('a block stops messages in both directions', async () => {
    await blockInThread(customer);
    await expect(sendMessage(server, admin, threadId, 'Hi')).rejects.toMatchObject(BLOCKED);
    await expect(sendMessage(server, customer, threadId, 'Hi')).rejects.toMatchObject(BLOCKED);
  });

  test('a customer whom the shop blocked cannot book there', async () => {
    const [price] = await insertTirePrices(server.context, shop.id, [{}]);
    await blockInThread(admin);
    await expect(bookJob(server, { customer, shop, price })).rejects.toMatchObject(BLOCKED);
  });

  test('unblocking lets messages through again', async () => {
    await blockInThread(customer);
    const [{ owner, target }] = await server.readCollection(`profiles/${customer.id}/blocks`);
    await server.call(customer, 'removeBlock', { owner, target });
    await sendMessage(server, admin, threadId, 'Hi');
    expect(await server.readCollection(`threads/${threadId}/messages`)).toHaveLength(1);
  });

  test('the blocked party cannot remove the block', async () => {
    await blockInThread(admin);
    const [{ owner, target }] = await server.readCollection(`shops/${shop.id}/blocks`);
    await expect(server.call(customer, 'removeBlock', { owner, target })).rejects.toMatchObject({
      code: 'common.errors.notFound',
    });
  });

  test('a shop cannot prevent a review by blocking its customer', async () => {
    await blockInThread(admin);
    await server.call(customer, 'submitReview', { jobId: job.id, rating: 1, text: '' });
    expect(await server.readDocument(`shops/${shop.id}`)).toMatchObject({ ratingCount: 1 });
  });
});

describe('reports', () => {
  test("a chat's report copies its messages, once however often it is sent", async () => {
    await sendMessage(server, admin, threadId, 'Rude words');
    await reportContent(customer, { type: 'thread', threadId });
    await reportContent(customer, { type: 'thread', threadId });
    expect(await server.readCollection('reports')).toMatchObject([
      {
        reporterId: customer.id,
        reportedParty: { type: 'shop', id: shop.id },
        contentText: 'shop: "Rude words"',
      },
    ]);
  });

  test('only a participant can report a chat', async () => {
    const unauthorizedUser = await insertUser(server.context);
    await expect(
      reportContent(unauthorizedUser, { type: 'thread', threadId }),
    ).rejects.toMatchObject({
      code: 'common.errors.notFound',
    });
  });

  test.each([
    ['review', { reportedName: 'Dana', contentText: 'Rude review' }],
    ['reply', { reportedName: 'Barton Tread Works', contentText: 'Rude reply' }],
  ])('any user can report a %s', async (type, expectedReport) => {
    await server.call(customer, 'submitReview', { jobId: job.id, rating: 1, text: 'Rude review' });
    await server.call(admin, 'replyToReview', { jobId: job.id, text: 'Rude reply' });
    await reportContent(await insertUser(server.context), { type, shopId: shop.id, jobId: job.id });
    expect(await server.readCollection('reports')).toMatchObject([expectedReport]);
  });
});
