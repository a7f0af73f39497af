import { insertUser } from '@/dev/sample-data/insert-records';
import { insertJobChat } from '../support/chat';
import { fillField, findText, pressButton } from './support/actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

test("a driver reviews a completed job and sees the shop's reply", async ({ openApp, server }) => {
  const { admin, customer, job } = await insertJobChat(server, { status: 'completed' });
  const shopPage = await openApp(admin, { path: '/shop/reviews' });
  const driverPage = await openApp(customer, { path: `/bookings/${job.id}` });

  await driverPage.getByRole('radio', { name: '4 stars' }).click();
  await fillField(driverPage, 'Your review (optional)', 'On time and tidy.');
  await expectNoAxeViolations(driverPage);
  await pressButton(driverPage, 'Post review');
  await expect(findText(shopPage, '4.0 · 1 review')).toBeVisible();
  await expect(findText(shopPage, 'On time and tidy.')).toBeVisible();
  await expectNoAxeViolations(shopPage);

  await pressButton(shopPage, 'Reply');
  await fillField(shopPage, 'Your public reply', 'Thanks, Dana!');
  await pressButton(shopPage, 'Post reply');
  await expect(findText(driverPage, 'Thanks, Dana!')).toBeVisible();
});

test("blocking a review's author hides the review", async ({ openApp, server }) => {
  const { shop, customer, job } = await insertJobChat(server, { status: 'completed' });
  await server.call(customer, 'submitReview', { jobId: job.id, rating: 1, text: 'Rude words' });
  const page = await openApp(await insertUser(server.context), { path: `/providers/${shop.id}` });
  await expect(findText(page, 'Rude words')).toBeVisible();

  await pressButton(page, 'Report or block');
  await pressButton(page, /^Block You won't see/);
  await pressButton(page, 'Block');
  await expect(findText(page, /^Hidden, because you blocked/)).toBeVisible();
  await expect(findText(page, 'Rude words')).toBeHidden();
});
