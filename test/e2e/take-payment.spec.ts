import { TEST_CARDS } from '@/dev/payments/test-cards';
import { fillField, findText, pressButton } from './support/actions';
import { insertFitterDay } from './support/fitter';
import { expect, expectNoAxeViolations, test } from './support/fixtures';
import { decodeQrCode } from './support/qr-code';

async function payOnProcessorPage(page, card) {
  await pressButton(page, 'Pay by card');
  await fillField(page, 'Card number', card.number);
  await pressButton(page, 'Pay $215.00');
}

async function readLedgerEntries(server, job) {
  return (await server.readDocument(`payments/${job.id}`)).entries;
}

test('acceptance 10: the customer pays by QR code, and the job is paid', async ({
  openApp,
  server,
}) => {
  const { fitter, job } = await insertFitterDay(server, { status: 'completed' });
  const fitterPage = await openApp(fitter, { path: `/jobs/${job.id}` });
  await pressButton(fitterPage, 'Take payment');
  await pressButton(fitterPage, /^QR code/);

  const payerPage = await openApp(null, { path: await decodeQrCode(fitterPage) });
  await expect(payerPage.getByRole('main')).toContainText('$215.00');
  expect(await payerPage.content()).not.toMatch(/Dana|example\.com|Manchaca|LUG2254/);
  await expectNoAxeViolations(payerPage);
  await payOnProcessorPage(payerPage, TEST_CARDS.approved);

  await expect(findText(payerPage, 'Payment received')).toBeVisible();
  await expect(findText(fitterPage, 'Paid')).toBeVisible();
  expect((await server.readDocument(`jobs/${job.id}`)).paymentStatus).toBe('paid');
  await expectNoAxeViolations(fitterPage);
});

test('a sent link shows a decline to both sides, takes another card, then says "already paid"', async ({
  openApp,
  server,
}) => {
  const { customer, fitter, job } = await insertFitterDay(server);
  const fitterPage = await openApp(fitter, { path: `/jobs/${job.id}/payment` });
  await pressButton(fitterPage, /^Payment link/);
  await expect(findText(fitterPage, 'The link was sent to Dana Reyes.')).toBeVisible();
  const [message] = await server.readInbox(customer.email);
  const [url] = message.text.match(/http\S+/);

  const payerPage = await openApp(null, { path: url });
  await payOnProcessorPage(payerPage, TEST_CARDS.expiredCard);
  await expect(payerPage.getByRole('alert')).toContainText('expired');
  await expect(findText(fitterPage, 'The card was declined: it has expired.')).toBeVisible();

  await payOnProcessorPage(payerPage, TEST_CARDS.approved);
  await expect(findText(fitterPage, 'Paid')).toBeVisible();
  await payerPage.goto(url);
  await expect(findText(payerPage, 'Already paid')).toBeVisible();
  expect(await readLedgerEntries(server, job)).toMatchObject([
    { method: 'link', amountCents: 21_500 },
  ]);
});

test('a declined tap shows its reason, and a second tap pays', async ({ openApp, server }) => {
  const { fitter, job } = await insertFitterDay(server);
  const page = await openApp(fitter, { path: `/jobs/${job.id}/payment` });
  await pressButton(page, /^Tap to pay/);
  await pressButton(page, 'Tap a card with no funds');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('not enough funds');
  await expectNoAxeViolations(page);

  await pressButton(page, 'Try again');
  await pressButton(page, 'Tap a good card');
  await expect(findText(page, 'Paid')).toBeVisible();
  expect(await readLedgerEntries(server, job)).toMatchObject([
    { method: 'tap', amountCents: 21_500 },
  ]);
});

test('cash recorded offline turns to Paid on reconnect', async ({ openApp, server }) => {
  const { fitter, job } = await insertFitterDay(server);
  const page = await openApp(fitter, { path: `/jobs/${job.id}/payment` });
  await expect(findText(page, 'QR code')).toBeVisible();
  await expectNoAxeViolations(page);

  await page.context().setOffline(true);
  await expect(findText(page, /^Cards need a connection/)).toBeVisible();
  await pressButton(page, /^Cash/);
  await pressButton(page, 'Record cash');
  await expect(findText(page, /^Cash recorded: \$215\.00/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(findText(page, 'Paid')).toBeVisible();
  expect(await readLedgerEntries(server, job)).toMatchObject([
    { method: 'cash', collectorId: fitter.id },
  ]);
});

test('without a gateway only cash is offered, and an admin is told why', async ({
  openApp,
  server,
}) => {
  const { admin, job } = await insertFitterDay(server);
  const page = await openApp(admin, { path: 'about:blank' });
  // The dev server always has its stand-in, so the one reply that says so is changed.
  await page.route('**/api', async (route) => {
    if (route.request().postDataJSON()?.data.name !== 'getCapabilities') return route.fallback();
    const json = { result: { hasSms: false, hasPaymentGateway: false } };
    await route.fulfill({ response: await route.fetch(), json });
  });
  await page.goto(`/jobs/${job.id}/payment`);
  await expect(findText(page, /hasn't connected a card processor/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^(Tap to pay|QR code|Payment link|Cash)/ }),
  ).toHaveText([/Cash/]);
});

test('the event endpoint refuses a bad signature', async ({ request, server }) => {
  const response = await request.post(`${server.context.publicUrl}/payment-events`, {
    data: { id: 'payment', jobId: 'job', state: 'captured' },
    headers: { 'x-processor-signature': '0'.repeat(64) },
  });
  expect(response.status()).toBe(400);
});
