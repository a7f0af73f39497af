import { beforeEach, describe, expect, test } from 'vitest';
import { insertFitter, insertJob, insertShop, insertUser } from '@/dev/sample-data/insert-records';
import { removeMember } from '@/functions/members/remove-member';
import { runOperatorCommand } from '@/scripts/operator/commands';
import { insertJobChat } from '../support/chat';
import { createTestServer } from '../support/server';

let server, shop, admin, customer, job;
beforeEach(async () => {
  server = createTestServer();
  ({ shop, admin, customer, job } = await insertJobChat(server, { status: 'completed' }));
});

function submitReview(author, jobId, overrides) {
  return server.call(author, 'submitReview', {
    jobId,
    rating: 5,
    text: 'Quick work',
    ...overrides,
  });
}

function insertCompletedJob(jobCustomer, overrides) {
  return insertJob(
    server.context,
    { shop, customer: jobCustomer },
    { status: 'completed', ...overrides },
  );
}

function readShop() {
  return server.readDocument(`shops/${shop.id}`);
}

function readReview() {
  return server.readDocument(`shops/${shop.id}/reviews/${job.id}`);
}

test("reviews set the shop's mean rating and count", async () => {
  await submitReview(customer, job.id, { rating: 5 });
  await submitReview(customer, (await insertCompletedJob(customer)).id, { rating: 2 });
  expect(await readShop()).toMatchObject({ rating: 3.5, ratingCount: 2 });
});

test('the same review sent twice at once counts once', async () => {
  await Promise.all([submitReview(customer, job.id), submitReview(customer, job.id)]);
  expect(await readShop()).toMatchObject({ rating: 5, ratingCount: 1 });
  expect(await server.readInbox(admin.email)).toHaveLength(1);
});

test('a different second review of a job is refused', async () => {
  await submitReview(customer, job.id);
  await expect(submitReview(customer, job.id, { rating: 1 })).rejects.toMatchObject({
    code: 'reviews.errors.alreadyReviewed',
  });
});

test.each([[{ status: 'in_progress' }], [{ status: 'cancelled' }], [{ parentJobId: 'parent' }]])(
  'a job with %o cannot be reviewed',
  async (overrides) => {
    const { id } = await insertCompletedJob(customer, overrides);
    await expect(submitReview(customer, id)).rejects.toMatchObject({
      code: 'reviews.errors.notReviewable',
    });
  },
);

test("another customer's job cannot be reviewed", async () => {
  await expect(submitReview(await insertUser(server.context), job.id)).rejects.toMatchObject({
    code: 'common.errors.notFound',
  });
});

test('a member cannot review their own shop, even just after leaving it', async () => {
  const fitter = await insertFitter(server.context, shop.id);
  const { id } = await insertCompletedJob(fitter);
  const refusal = { code: 'reviews.errors.ownShop' };
  await expect(submitReview(fitter, id)).rejects.toMatchObject(refusal);
  await removeMember({ ...server.context, uid: fitter.id }, { shopId: shop.id, uid: fitter.id });
  await expect(submitReview({ ...fitter, shopId: null }, id)).rejects.toMatchObject(refusal);
});

test('a review publishes a first name and no contact details', async () => {
  await submitReview(customer, job.id, { text: 'Ask me on 512-555-0199' });
  expect(await readReview()).toMatchObject({
    author: { firstName: 'Dana' },
    text: 'Ask me on •••',
  });
});

test("a shop's reply can be edited and notifies the author once", async () => {
  await submitReview(customer, job.id);
  await server.call(admin, 'replyToReview', { jobId: job.id, text: 'Thnaks' });
  await server.call(admin, 'replyToReview', { jobId: job.id, text: 'Thanks' });
  expect(await readReview()).toMatchObject({ rating: 5, reply: { text: 'Thanks' } });
  expect(await server.readInbox(customer.email)).toHaveLength(1);
});

test("a shop cannot reply to a rival's review", async () => {
  await submitReview(customer, job.id);
  const otherShop = await insertShop(server.context);
  await expect(
    server.call(otherShop.admin, 'replyToReview', { jobId: job.id, text: 'Come to us' }),
  ).rejects.toMatchObject({ code: 'common.errors.notFound' });
});

describe('the operator', () => {
  const runOperator = (command) =>
    runOperatorCommand(() => server.context, [command, shop.id, job.id]);
  beforeEach(async () => {
    await submitReview(customer, job.id, { rating: 1 });
  });

  test('removes a review with its stars', async () => {
    await submitReview(customer, (await insertCompletedJob(customer)).id, { rating: 4 });
    await runOperator('remove-review');
    expect(await readReview()).toBeUndefined();
    expect(await readShop()).toMatchObject({ rating: 4, ratingCount: 1 });
  });

  test('leaves a shop unrated by removing its only review', async () => {
    await runOperator('remove-review');
    expect(await readShop()).toMatchObject({ rating: 0, ratingCount: 0 });
  });

  test('keeps a removed review from being posted again', async () => {
    await runOperator('remove-review');
    await expect(submitReview(customer, job.id)).rejects.toThrow('reviews.errors.alreadyReviewed');
  });

  test('removes a reply and leaves its review', async () => {
    await server.call(admin, 'replyToReview', { jobId: job.id, text: 'Rude words' });
    await runOperator('remove-reply');
    expect(await readReview()).toMatchObject({ rating: 1, reply: null });
  });
});
