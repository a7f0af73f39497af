import { DAY_MS } from '@/domain/common/time';
import { getBlockedTimesPath } from '@/domain/dispatch/blocked-time';
import {
  buildHostileText,
  cancelHostileService,
  completeHostileBooking,
  HOSTILE_LINE,
  insertHostileBooking,
  requestHostileRuleQuote,
} from '../support/hostile-text';
import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function insertHostileRecords(server) {
  const booking = await insertHostileBooking(server);
  await completeHostileBooking(server, booking);
  return { ...booking, cancelledJob: await cancelHostileService(server, booking) };
}

/** The hostile text of each of `tags` must show as it was typed. */
async function expectInertScreen(page, tags) {
  for (const tag of tags) {
    const text = page.getByText(HOSTILE_LINE).filter({ hasText: `#${tag}`, visible: true });
    await expect(text.first(), `#${tag} in ${page.url()}`).toBeVisible();
  }
  await expect(page.locator('img[src="x"]'), page.url()).toHaveCount(0);
  // These would reorder the price or time that follows a name.
  expect(await page.locator('body').innerText(), page.url()).not.toMatch(/[\u202b\u202e\u2067]/);
}

async function expectInertScreens(page, tagsByPath) {
  for (const [path, tags] of Object.entries(tagsByPath)) {
    await page.goto(path);
    await expectInertScreen(page, tags);
  }
}

test("hostile text in every name and note stays text in a driver's screens", async ({
  openApp,
  server,
}) => {
  const records = await insertHostileRecords(server);
  const { customer, shop, job, cancelledJob, requestId } = records;
  const ruleRequestId = await requestHostileRuleQuote(server, records);
  await expectInertScreens(await openApp(customer, { path: 'about:blank' }), {
    [`/bookings/${job.id}`]: ['name', 'street', 'review', 'reply'],
    [`/bookings/${cancelledJob.id}`]: ['service', 'cancel'],
    [`/requests/${requestId}`]: ['summary', 'quote'],
    [`/requests/${ruleRequestId}`]: ['rule'],
    [`/providers/${shop.id}`]: ['name', 'street', 'service', 'review', 'reply'],
    [`/providers/${shop.id}/services/page`]: ['service', 'included'],
    [`/receipts/${job.id}`]: ['name', 'street'],
    '/notifications': ['name'],
  });
});

test("hostile text in every name and note stays text in a shop's screens", async ({
  openApp,
  server,
}) => {
  const { admin, shop, job, cancelledJob, requestId } = await insertHostileRecords(server);
  // Dispatch opens on today, which can end during the test.
  for (const start of [Date.now(), Date.now() + DAY_MS / 2]) {
    const block = {
      id: `${start}`,
      resource: 'bay',
      start,
      end: start + 1,
      note: buildHostileText('block'),
    };
    await server.context.db.doc(`${getBlockedTimesPath(shop.id)}/${block.id}`).set(block);
  }
  const page = await openApp(admin, { path: 'about:blank' });
  await expectInertScreens(page, {
    [`/jobs/${job.id}`]: ['name', 'street', 'access', 'note', 'extra'],
    [`/jobs/${cancelledJob.id}`]: ['service', 'included', 'cancel'],
    [`/chat/${job.threadId}`]: ['message'],
    '/dispatch': ['block'],
    '/dispatch/conflicts': ['failure'],
    '/shop/prices': ['name'],
    [`/leads/${requestId}`]: ['summary', 'quote'],
  });
  await pressButton(page, 'Show the original wording');
  await expectInertScreen(page, ['spoken']);
});
