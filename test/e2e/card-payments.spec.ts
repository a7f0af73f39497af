import { readFile } from 'node:fs/promises';
import { getChargedCents } from '@/dev/payments/processor-payment';
import { readProcessorPayments } from '@/dev/payments/processor-store';
import { buildTestCard, TEST_CARDS } from '@/dev/payments/test-cards';
import { insertJob } from '@/dev/sample-data/insert-records';
import { DAY_MS } from '@/domain/common/time';
import { bookJob, insertMarket } from '../support/book-job';
import { insertHeldJob, insertParties, settleCompletedJob } from '../support/payments';
import { fillField, findText, pressButton } from './support/actions';
import { chooseOption } from './support/booking-actions';
import { addJobPhoto, completeJob, insertFitterDay } from './support/fitter';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

test('a held card is charged on completion, with a receipt and a service record', async ({
  openApp,
  server,
}) => {
  const { customer, fitter, job } = await insertFitterDay(server, { status: 'in_progress' });
  const customerPage = await openApp(customer, { path: `/bookings/${job.id}` });
  await pressButton(customerPage, 'Pay by card');
  await fillField(customerPage, 'Card number', TEST_CARDS.approved.number);
  await expectNoAxeViolations(customerPage);
  const payRequest = customerPage.waitForRequest((request) =>
    request.postData()?.includes('payByCard'),
  );
  await pressButton(customerPage, 'Hold $215.00');
  expect((await payRequest).postData()).not.toContain(TEST_CARDS.approved.number);

  const fitterPage = await openApp(fitter, { path: `/jobs/${job.id}` });
  await expect(findText(fitterPage, /^Collect nothing/)).toBeVisible();
  await completeJob(fitterPage);
  await expect(findText(fitterPage, 'Paid in full: $215.00.')).toBeVisible();

  await pressButton(customerPage, 'View receipt');
  await expect(findText(customerPage, 'Receipt 00001')).toBeVisible();
  await expectNoAxeViolations(customerPage);
  await customerPage.goto(`/garage/car/${job.vehicleId}`);
  await expect(
    customerPage.getByRole('button', { name: /^Flat repair.*Guaranteed until/ }),
  ).toBeVisible();
});

test('the customer replaces a card refused at capture, and prints the receipt', async ({
  openApp,
  server,
}) => {
  const parties = await insertParties(server);
  const job = await settleCompletedJob(
    server,
    await insertHeldJob(server, parties, 'declinedOnCapture'),
  );
  const page = await openApp(parties.customer, { path: `/bookings/${job.id}` });
  await expect(page.getByRole('alert')).toContainText('The bank declined the card.');
  await pressButton(page, 'Use another card');
  await fillField(page, 'Card number', TEST_CARDS.approved.number);
  await pressButton(page, 'Pay $215.00');
  await expect(findText(page, 'Paid in full: $215.00.')).toBeVisible();

  await pressButton(page, 'View receipt');
  // A headless browser has no print dialog, so the frame's print call is recorded instead.
  await page.evaluate(() => {
    const recordPrint = ({ target: { contentWindow } }) => {
      if (!contentWindow) return;
      contentWindow.print = () => (window.printedText = contentWindow.document.body.textContent);
    };
    document.addEventListener('load', recordPrint, { capture: true });
  });
  await pressButton(page, 'Print or save as PDF');
  await expect.poll(() => page.evaluate(() => window.printedText ?? '')).toContain('Visa 4242');
});

test('extra work with a photo becomes a linked booking when accepted', async ({
  openApp,
  server,
}) => {
  const { customer, fitter, job } = await insertFitterDay(server, { status: 'in_progress' });
  const fitterPage = await openApp(fitter, { path: `/jobs/${job.id}` });
  await pressButton(fitterPage, 'Quote extra work');
  await fillField(fitterPage, 'What needs doing', 'Replace cracked valve');
  await fillField(fitterPage, 'Price in dollars', '45');
  await addJobPhoto(fitterPage, 'Photos');
  await expectNoAxeViolations(fitterPage);
  await pressButton(fitterPage, 'Send quote');

  const customerPage = await openApp(customer, { path: `/bookings/${job.id}` });
  await expect(customerPage.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await pressButton(customerPage, 'Accept for $45.00');
  await chooseOption(customerPage, 'Card in the app');
  await fillField(customerPage, 'Card number', TEST_CARDS.approved.number);
  await pressButton(customerPage, 'Book extra work');

  await pressButton(fitterPage, 'Open this job');
  await expect(findText(fitterPage, /^Collect nothing.*\$45\.00/)).toBeVisible();
  await expect(findText(customerPage, 'You have $215.00 to pay.')).toBeVisible();
});

test('cancelling a booking releases its hold', async ({ openApp, server }) => {
  const market = await insertMarket(server);
  const job = await bookJob(server, market, {
    card: buildTestCard(),
    notBefore: Date.now() + DAY_MS,
  });
  const page = await openApp(market.customer, { path: `/bookings/${job.id}` });
  await expect(findText(page, /^\$735\.00 is held on your card/)).toBeVisible();
  await pressButton(page, 'Cancel booking');
  await pressButton(page.getByRole('dialog'), 'Cancel booking');
  await expect(findText(page, 'Nothing was charged.')).toBeVisible();
  await expect
    .poll(() => readProcessorPayments(server.context.db))
    .toMatchObject([{ state: 'released', isCardKept: false }]);
});

test("an admin's refund reaches the card, the takings and their export", async ({
  openApp,
  server,
}) => {
  const parties = await insertParties(server);
  const job = await settleCompletedJob(server, await insertHeldJob(server, parties));
  await settleCompletedJob(
    server,
    await insertJob(server.context, parties, { agreedPriceCents: 9900 }),
  );
  const page = await openApp(parties.admin, { path: `/jobs/${job.id}` });
  await pressButton(page, 'Refund');
  await fillField(page, 'Amount to refund', '15');
  await fillField(page, 'Reason', '=Arrived late');
  await pressButton(page, 'Confirm refund');
  await expect(findText(page, 'Paid $215.00, with $15.00 refunded.')).toBeVisible();
  expect((await readProcessorPayments(server.context.db)).map(getChargedCents)).toEqual([20_000]);

  await page.goto('/shop/takings');
  await expect(findText(page, '1 payment · $15.00 refunded')).toBeVisible();
  await expect(findText(page, '$200.00')).toBeVisible();
  await expect(page.getByRole('button', { name: /^\$99\.00/ })).toBeVisible();
  await expectNoAxeViolations(page);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    "refund,card,-15.00,Sam Tran,2019 Volkswagen Golf,'=Arrived late",
  );
});
