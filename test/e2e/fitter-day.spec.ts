import { insertJob } from '@/dev/sample-data/insert-records';
import { DAY_MS } from '@/domain/common/time';
import { fillField, findText, pressButton } from './support/actions';
import { insertFitterDay, openJobFromToday } from './support/fitter';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

const TIRE = {
  priceId: 'price',
  tireSize: '225/45R17',
  brand: 'Michelin',
  model: 'Primacy',
  quantity: 1,
};

async function fillForm(page, title, valuesByLabel) {
  await pressButton(page, new RegExp(`^${title}`));
  for (const [label, value] of Object.entries(valuesByLabel)) await fillField(page, label, value);
}

async function drawSignature(page) {
  const { x, y } = await page.getByRole('img', { name: /signature/i }).boundingBox();
  await page.mouse.move(x + 40, y + 90);
  await page.mouse.down();
  await page.mouse.move(x + 180, y + 40, { steps: 4 });
  await page.mouse.up();
}

test("a fitter works through a tire job's forms, and the driver sees the readings", async ({
  openApp,
  server,
}) => {
  const jobFields = { category: 'tire_replacement', tires: [TIRE], wheelLockKey: 'no_key' };
  const { customer, fitter, job } = await insertFitterDay(server, jobFields);
  const page = await openApp(fitter, { path: '/today' });
  await openJobFromToday(page, job);
  await pressButton(page, 'On my way');
  await pressButton(page, 'Start');

  await fillForm(page, 'Size check', { 'Size on the sidewall': '225 50 17' });
  await expect(findText(page, /doesn't match the booked size, 225\/45R17/)).toBeVisible();
  await fillField(page, 'Size on the sidewall', '225 45 17');
  await pressButton(page, 'Save');

  await expect(findText(page, /has no wheel-lock key/)).toBeVisible();
  await fillForm(page, 'Wheel-lock consent', {});
  await page.getByRole('radio', { name: 'Customer agrees' }).click();
  await pressButton(page, 'Save');
  await expect(findText(page, 'Ask the customer to sign.')).toBeVisible();
  await drawSignature(page);
  await expectNoAxeViolations(page);
  await pressButton(page, 'Save');

  await fillForm(page, 'DOT numbers', { 'DOT number, tire 1': 'dot u2ll lmlr 5126' });
  await pressButton(page, 'Save');
  await fillForm(page, 'Readings', {
    'Rear left · Pressure (psi)': '34.5',
    'Odometer (miles)': '48,200',
  });
  await expectNoAxeViolations(page);
  await pressButton(page, 'Save');
  await fillForm(page, 'Customer sign-off', { 'Signed by': 'Dana Reyes' });
  await drawSignature(page);
  await pressButton(page, 'Save');

  await pressButton(page, 'Complete');
  await pressButton(page, 'Complete job');
  await expect(findText(page, 'Fill this in.')).toBeVisible();
  await fillField(page, "Why weren't they done?", 'Replaced instead of patched');
  await pressButton(page, 'Complete job');
  await expect(findText(page, 'Completed')).toBeVisible();
  await expect(findText(page, 'All changes sent')).toBeVisible();
  await expectNoAxeViolations(page);

  const driver = await openApp(customer, { path: `/bookings/${job.id}` });
  for (const text of ['34.5', '48200', 'U2LLLMLR5126', 'Replaced instead of patched']) {
    await expect(findText(driver, text)).toBeVisible();
  }
  await expect(driver.getByRole('img', { name: "Customer's signature" })).toBeVisible();
});

test('an unfinished job that could not be completed moves from Today to the history', async ({
  openApp,
  server,
}) => {
  const day = await insertFitterDay(server);
  const earlierJob = await insertJob(server.context, day, { slotStart: Date.now() - 2 * DAY_MS });
  const page = await openApp(day.fitter, { path: '/today' });
  await expect(findText(page, 'Unfinished from earlier')).toBeVisible();
  await expect(findText(page, '$430.00')).toBeVisible();
  await expectNoAxeViolations(page);

  await openJobFromToday(page, earlierJob);
  await pressButton(page, 'Could not complete');
  await pressButton(page, 'Customer or car not there');
  await pressButton(page, 'Close');
  await expect(findText(page, 'Discard changes?')).toBeVisible();
  await pressButton(page, 'Go back');
  await pressButton(page, 'Cancel the job');
  await expect(findText(page, 'Reason: Customer or car not there')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Job history');
  await expect(page.getByRole('button', { name: /^#/ })).toHaveText([/Canceled/]);
  await expectNoAxeViolations(page);
});
