import { buildProfile } from '@/dev/sample-data/build-records';
import { insertFitter, insertJob, insertShop } from '@/dev/sample-data/insert-records';
import { addLocalDays, getInstant, getLocalDate } from '@/domain/common/local-date';
import { HOUR_MS } from '@/domain/common/time';
import { getConflictNotesPath } from '@/domain/jobs/conflict-note';
import { bookJob, insertMarket } from '../support/book-job';
import { fillField, findText, pressButton } from './support/actions';
import { chooseLaterDay } from './support/booking-actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

test('the office assigns a job past an overlap warning, then blocks and unblocks time', async ({
  server,
  openApp,
}) => {
  const { context } = server;
  const { shop, admin } = await insertShop(context);
  const fitter = await insertFitter(context, shop.id);
  const { timeZone } = shop.location;
  const slotStart = getInstant(addLocalDays(getLocalDate(Date.now(), timeZone), 2), 600, timeZone);
  const customer = buildProfile();
  await insertJob(context, { shop, customer, fitter }, { slotStart });
  const job = await insertJob(context, { shop, customer }, { slotStart });
  const page = await openApp(admin, { path: '/dispatch' });

  await pressButton(page, /1 job on another day needs a fitter/);
  await pressButton(page, `Choose the fitter for #${job.reference}`);
  await pressButton(page, /^Sam Tran Busy 10:00/);
  await expectNoAxeViolations(page);
  await pressButton(page, 'Assign anyway');
  const lane = page.getByRole('group', { name: 'Sam Tran' });
  await expect(lane.getByText('Overlaps another job')).toHaveCount(2);
  await expect(findText(page, 'Needs a fitter')).toBeHidden();

  await pressButton(page, 'Next day');
  await expect(findText(page, 'No jobs')).toBeVisible();
  await pressButton(page, 'Block time');
  await page.getByRole('radio', { name: /^11:00/ }).click();
  await fillField(page, 'Note (optional)', 'Blue Civic');
  await expectNoAxeViolations(page);
  await pressButton(page, 'Block time');
  await expect(findText(page, 'One bay · Blue Civic')).toBeVisible();
  await pressButton(page, /^Unblock 11:00\sAM – 12:00\sPM/);
  await pressButton(page, 'Unblock');
  await expect(findText(page, 'Blocked time')).toBeHidden();
});

test('the office moves a booking to another day at the same price', async ({ server, openApp }) => {
  const market = await insertMarket(server);
  const job = await bookJob(server, market, { notBefore: Date.now() + 2 * HOUR_MS });
  const page = await openApp(market.admin, { path: `/jobs/${job.id}` });

  await pressButton(page, 'Reschedule');
  await chooseLaterDay(page);
  await page.getByRole('radio', { name: /^11:00/ }).click();
  await pressButton(page, /^Move to/);

  await expect(page).toHaveURL(`/jobs/${job.id}`);
  const movedJob = await server.readDocument(`jobs/${job.id}`);
  expect(movedJob.slotStart).toBeGreaterThan(job.slotStart);
  expect(movedJob.agreedPriceCents).toBe(job.agreedPriceCents);
});

test('the office reads and clears a conflict note', async ({ server, openApp }) => {
  const { shop, admin } = await insertShop(server.context);
  await server.context.db.doc(`${getConflictNotesPath(shop.id)}/note`).set({
    id: 'note',
    jobId: 'job',
    jobReference: 'K7M2QX',
    authorId: 'sam',
    authorName: 'Sam Tran',
    reason: 'removed',
    change: { kind: 'note', text: 'Left rear stud is stripped' },
    taskLabel: '',
    previousValue: null,
    at: Date.now(),
    createdAt: Date.now(),
  });
  const page = await openApp(admin, { path: '/dispatch' });

  await pressButton(page, /1 conflict note to read/);
  await expect(findText(page, /Left rear stud is stripped/)).toBeVisible();
  await expectNoAxeViolations(page);
  await pressButton(page, 'Clear');
  await page.getByRole('dialog').getByRole('button', { name: 'Clear' }).click();
  await expect(findText(page, 'No conflicts')).toBeVisible();
});
