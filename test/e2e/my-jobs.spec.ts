import { insertJob } from '@/dev/sample-data/insert-records';
import { DAY_MS } from '@/domain/common/time';
import { bookJob, insertMarket } from '../support/book-job';
import { fillField, findText, pressButton } from './support/actions';
import { chooseLaterDay, chooseOption } from './support/booking-actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

test('a driver reschedules a booking, adds it to a calendar and cancels it', async ({
  openApp,
  server,
}) => {
  const market = await insertMarket(server);
  const page = await openApp(market.customer, { path: '/my-jobs' });
  await expect(findText(page, 'No requests yet — find tires or describe a problem')).toBeVisible();
  const job = await bookJob(server, market, { notBefore: Date.now() + DAY_MS });
  await pressButton(page, /Barton Tread Works/);

  await pressButton(page, 'Reschedule');
  await chooseLaterDay(page, 4);
  await chooseOption(page, /^10:30/);
  await expectNoAxeViolations(page);
  await pressButton(page, /^Move to/);
  await expect(findText(page, /10:30\sAM · Barton Tread Works/)).toBeVisible();
  await expectNoAxeViolations(page);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Add to calendar');
  expect((await download).suggestedFilename()).toBe(`lugline-${job.reference}.ics`);

  await pressButton(page, 'Cancel booking');
  await fillField(page, 'Reason (optional)', 'Sold the car');
  await pressButton(page, 'Cancel booking');
  await expect(findText(page, 'You canceled this booking.')).toBeVisible();
});

test('inside two hours only the shop can cancel, and the driver sees its reason', async ({
  openApp,
  server,
}) => {
  const market = await insertMarket(server);
  const job = await insertJob(server.context, { ...market, fitter: market.admin });
  const driverPage = await openApp(market.customer, { path: `/bookings/${job.id}` });
  await expect(findText(driverPage, /too close to your time/)).toBeVisible();
  await expect(driverPage.getByRole('button', { name: 'Cancel booking' })).toBeHidden();

  const shopPage = await openApp(market.admin, { path: `/jobs/${job.id}` });
  await pressButton(shopPage, 'Cancel booking');
  await fillField(shopPage, 'Reason', 'The van broke down.');
  await pressButton(shopPage, 'Cancel booking');
  await expect(findText(driverPage, 'The van broke down.')).toBeVisible();
});
