import {
  completeHostileBooking,
  HOSTILE_LINE,
  insertHostileBooking,
} from '../support/hostile-text';
import { expect, test } from './support/fixtures';

async function expectInertScreen(page, path) {
  await expect(page.getByText(HOSTILE_LINE).filter({ visible: true }).first(), path).toBeVisible();
  await expect(page.locator('img[src="x"]'), path).toHaveCount(0);
  // An override would reverse the price or time that follows a name.
  expect(await page.locator('body').innerText(), path).not.toContain('\u202e');
}

test('hostile text in every name and note stays text in screens', async ({ openApp, server }) => {
  const booking = await insertHostileBooking(server);
  await completeHostileBooking(server, booking);
  const { customer, admin, shop, job, requestId } = booking;
  const pathsByUser = new Map([
    [
      customer,
      [
        `/bookings/${job.id}`,
        `/requests/${requestId}`,
        `/providers/${shop.id}`,
        `/receipts/${job.id}`,
        '/notifications',
      ],
    ],
    [admin, [`/jobs/${job.id}`, `/leads/${requestId}`, `/chat/${job.threadId}`, '/shop/prices']],
  ]);

  await Promise.all(
    [...pathsByUser].map(async ([user, [firstPath, ...otherPaths]]) => {
      const page = await openApp(user, { path: firstPath });
      await expectInertScreen(page, firstPath);
      for (const path of otherPaths) {
        await page.goto(path);
        await expectInertScreen(page, path);
      }
    }),
  );
});
