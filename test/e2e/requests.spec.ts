import {
  insertCustomer,
  insertFitter,
  insertShop,
  insertUser,
} from '@/dev/sample-data/insert-records';
import { DAY_MS } from '@/domain/common/time';
import { sendQuote, sendRequest } from '../support/requests';
import { chooseFiles, fillField, findText, openTab, pressButton } from './support/actions';
import { chooseLaterDay } from './support/booking-actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';
import { readAllowedDocuments } from './support/readable-documents';
import { scriptSpeech, speakText } from './support/speech';

async function chooseRadio(page, name) {
  await page.getByRole('radio', { name, exact: true }).last().click();
}

async function typeMessage(page, text) {
  await fillField(page, 'Your message', text);
  await pressButton(page, 'Send');
}

async function addPhotos(page, count) {
  const buffer = await page.screenshot();
  await pressButton(page, 'Add photos');
  const files = Array.from({ length: count }, (_, index) => ({
    name: `${index}.png`,
    mimeType: 'image/png',
    buffer,
  }));
  await chooseFiles(page, 'Choose photos', files);
  await expect(page.getByRole('button', { name: `Remove photo ${count}` })).toBeVisible();
  await pressButton(page, 'Done');
}

async function acceptQuote(page, name) {
  await pressButton(page, name);
  await chooseRadio(page, /^Pay on the day/);
  await pressButton(page, /^Book for/);
  await expect(page).toHaveURL(/\/bookings\//);
}

test('acceptance 4: a request by voice with two photos reaches the covering shop only', async ({
  openApp,
  server,
}) => {
  const { customer } = await insertCustomer(server.context);
  const covering = await insertShop(server.context);
  const outside = await insertShop(server.context, { coverageZips: ['75201'] });
  const [page, coveringPage, outsidePage] = await Promise.all([
    openApp(customer, { path: '/assistant' }),
    openApp(covering.admin, { path: '/leads' }),
    openApp(outside.admin, { path: '/leads' }),
  ]);

  await scriptSpeech(page);
  await speakText(page, 'My front brakes started grinding today');
  await pressButton(page, /^Soft/);
  await expect(findText(page, /may be unsafe to drive/)).toBeVisible();
  await addPhotos(page, 2);
  await expectNoAxeViolations(page);
  await pressButton(page, 'Review request');
  await expect(findText(page, 'At home · 78745 · Goes to 1 shop')).toBeVisible();
  await expectNoAxeViolations(page);
  await pressButton(page, 'Send request');
  await expect(findText(page, 'Waiting for quotes')).toBeVisible();

  await pressButton(coveringPage, /Brakes.*2019 Volkswagen Golf.*2 photos/);
  await expect(findText(coveringPage, 'My front brakes started grinding today')).toBeVisible();
  await expect(
    coveringPage.getByRole('button', { name: /^Photo \d of 2/ }).locator('img'),
  ).toHaveCount(2);
  const [request] = await server.readCollection('requests');
  expect(request).toMatchObject({ status: 'open', kind: 'repair', urgent: true });

  await expect(findText(outsidePage, 'No new leads')).toBeVisible();
  const outsideDocuments = await readAllowedDocuments(server, outside.admin);
  expect(JSON.stringify(outsideDocuments)).not.toContain(request.id);
});

test('acceptance 5: phone and email are hidden from the shop until its quote is accepted', async ({
  openApp,
  server,
}) => {
  const { customer } = await insertCustomer(server.context, {
    phone: '+15125550142',
    email: 'dana.reyes@example.com',
  });
  const { shop, admin } = await insertShop(server.context);
  const summary = 'The brakes squeal. Call 512-555-0142';
  const requestId = await sendRequest(server, customer, { summary, transcript: summary });
  const [page, shopPage] = await Promise.all([
    openApp(customer, { path: `/requests/${requestId}` }),
    openApp(admin, { path: `/leads/${requestId}` }),
  ]);

  await pressButton(page, `Message ${shop.name}`);
  await fillField(page, 'Message', 'Or write to dana.reyes@example.com');
  await pressButton(page, 'Send');
  await expect(
    shopPage.getByRole('button', { name: 'Message the customer, new: 1' }),
  ).toBeVisible();
  await expect(findText(shopPage, 'The brakes squeal. Call •••')).toBeVisible();
  await sendQuote(server, admin, requestId, { notBefore: Date.now() + DAY_MS });
  const readableText = JSON.stringify(await readAllowedDocuments(server, admin));
  expect(readableText).toContain('Or write to •••');
  expect(readableText).not.toMatch(/512-?555-?0142|dana\.reyes|Reyes|LUG2254|Manchaca Rd/);

  await pressButton(page, 'Back');
  await acceptQuote(page, /^Accept/);
  await pressButton(shopPage, 'Open job');
  await expect(findText(shopPage, /512\D*555\D*0142/)).toBeVisible();
  await expect(findText(shopPage, /dana\.reyes@example\.com/)).toBeVisible();
});

test('acceptance 6: accepting one of two quotes declines the other and books its price', async ({
  openApp,
  server,
}) => {
  const { customer } = await insertCustomer(server.context);
  const acceptedShop = await insertShop(server.context, { name: 'Lamar Brake' });
  const otherShop = await insertShop(server.context, { name: 'Oltorf Auto' });
  const fitter = await insertFitter(server.context, acceptedShop.shop.id);
  const requestId = await sendRequest(server, customer);
  const [page, acceptedShopPage, otherShopPage] = await Promise.all([
    openApp(customer, { path: `/requests/${requestId}` }),
    openApp(fitter, { path: `/leads/${requestId}` }),
    openApp(otherShop.admin, { path: `/leads/${requestId}` }),
  ]);

  await sendQuote(server, otherShop.admin, requestId);
  await fillField(acceptedShopPage, 'Total price ($)', '260');
  await chooseLaterDay(acceptedShopPage);
  await chooseRadio(acceptedShopPage, /\d:\d\d\s[AP]M/);
  await expectNoAxeViolations(acceptedShopPage);
  await pressButton(acceptedShopPage, 'Send quote');
  await pressButton(acceptedShopPage, 'Revise quote');
  await fillField(acceptedShopPage, 'Total price ($)', '219.57');
  await pressButton(acceptedShopPage, 'Send quote');
  await expect(findText(page, '$219.57')).toBeVisible();
  await expectNoAxeViolations(page);
  await acceptQuote(page, 'Accept $219.57 from Lamar Brake');

  await expect(findText(otherShopPage, 'The customer booked another shop.')).toBeVisible();
  expect(
    await server.readDocument(`requests/${requestId}/quotes/${otherShop.shop.id}`),
  ).toMatchObject({
    status: 'declined',
  });
  expect(await server.readCollection('jobs')).toMatchObject([
    { shopId: acceptedShop.shop.id, agreedPriceCents: 21_957 },
  ]);
  await page.goto(`/requests/${requestId}`);
  await expect(findText(page, '$240.00 · Declined')).toBeVisible();
  const otherShopDocuments = await readAllowedDocuments(server, otherShop.admin);
  expect(JSON.stringify(otherShopDocuments)).not.toMatch(/:21957|"threads\//);
});

test('acceptance 9: a rule is enabled only after a test, and then quotes a matching request', async ({
  openApp,
  server,
}) => {
  const { customer } = await insertCustomer(server.context);
  const { admin } = await insertShop(server.context);
  const [shopPage, page] = await Promise.all([
    openApp(admin, { path: '/shop/rules' }),
    openApp(customer, { path: '/assistant?tireSize=225%2F45R17&quantity=2' }),
  ]);
  const enableSwitch = shopPage.getByRole('switch', { name: /^Quote automatically/ }).last();

  await pressButton(shopPage, 'Add a rule');
  await pressButton(shopPage, /^Type of work/);
  await chooseRadio(shopPage, 'New tires');
  await fillField(shopPage, 'Tire size pattern (optional)', '225/*R17');
  await fillField(shopPage, 'Price per tire, installed ($)', '150');
  await enableSwitch.click();
  await expect(findText(shopPage, 'Test this rule before switching it on.')).toBeVisible();
  await expect(enableSwitch).not.toBeChecked();
  await expectNoAxeViolations(shopPage);

  await pressButton(shopPage, 'Save and test');
  await fillField(shopPage, 'Sample request', 'I need four new tires, 205/55R16');
  await pressButton(shopPage, 'Run test');
  await expect(
    findText(shopPage, "No quote: 205/55R16 doesn't match the size pattern."),
  ).toBeVisible();
  await pressButton(shopPage, 'Try another sample');
  await fillField(shopPage, 'Sample request', 'I need four new tires, 225/50R17');
  await pressButton(shopPage, 'Run test');
  await expect(findText(shopPage, '$600.00')).toBeVisible();
  await enableSwitch.click();
  await expect(enableSwitch).toBeChecked();

  await pressButton(page, 'Send request');
  await expect(page.getByRole('button', { name: /^Accept \$300\.00/ })).toBeVisible();
  const [request] = await server.readCollection('requests');
  expect(await server.readCollection(`requests/${request.id}/quotes`)).toMatchObject([
    { source: 'rule' },
  ]);
});

test('acceptance 11: a job sent directly to a shortlisted shop reaches only that shop', async ({
  openApp,
  server,
}) => {
  const { customer } = await insertCustomer(server.context);
  const target = await insertShop(server.context, { name: 'Lamar Brake' });
  const other = await insertShop(server.context);
  const [page, targetPage, otherPage] = await Promise.all([
    openApp(customer, { path: `/providers/${target.shop.id}` }),
    openApp(target.admin, { path: '/leads' }),
    openApp(other.admin, { path: '/leads' }),
  ]);

  await pressButton(page, 'Add to shortlist');
  await pressButton(page, 'Back');
  await openTab(page, 'Shortlist');
  await pressButton(page, /^Send job directly/);
  await pressButton(page, 'I need an oil change');
  await pressButton(page, 'Skip to review');
  await expect(page.getByRole('radio', { name: 'Only Lamar Brake' })).toBeChecked();
  await pressButton(page, 'Send request');

  await expect(
    targetPage.getByRole('button', { name: /Oil and maintenance.*Sent to you directly/ }),
  ).toBeVisible();
  await expectNoAxeViolations(targetPage);
  await expect(findText(otherPage, 'No new leads')).toBeVisible();
  expect(await server.readCollection(`shops/${other.shop.id}/leads`)).toEqual([]);
});

test('a customer with no car and no microphone types a request, and its draft survives a restart', async ({
  openApp,
  server,
}) => {
  await insertShop(server.context);
  const page = await openApp(await insertUser(server.context), { path: '/assistant' });
  await scriptSpeech(page, { isDenied: true });
  await pressButton(page, 'Hold to speak');
  await expect(findText(page, /microphone/i)).toBeVisible();
  await typeMessage(page, 'It just feels off');
  await pressButton(page, 'Something else');
  await pressButton(page, 'Review request');
  await fillField(page, 'Make', 'Toyota');
  await fillField(page, 'ZIP code', '10001');
  await expect(findText(page, /^No shop covers 10001/)).toBeVisible();

  await page.reload();
  await fillField(page, 'ZIP code', '78745');
  await pressButton(page, 'Send request');
  await pressButton(page, 'Cancel request');
  await pressButton(page, 'Cancel request');
  await expect(findText(page, 'You canceled this request.')).toBeVisible();
  expect(await server.readCollection('requests')).toMatchObject([
    { summary: 'It just feels off', category: 'other', vehicle: { make: 'Toyota' } },
  ]);
});

test('an expired request is sent again, and its shop keeps a half-written quote and then passes', async ({
  openApp,
  server,
}) => {
  const { customer } = await insertCustomer(server.context);
  const { admin } = await insertShop(server.context);
  await sendRequest(server, customer, { category: 'inspection', summary: 'Yearly check' });
  const requestId = await sendRequest(server, customer);
  await server.context.db.doc(`requests/${requestId}`).update({ expiresAt: 0, nextLapseAt: 0 });
  const page = await openApp(customer, { path: `/requests/${requestId}` });
  await pressButton(page, 'Send again');
  await expect(findText(page, 'No quote yet')).toBeVisible();

  const tabletPage = await openApp(admin, {
    path: '/leads',
    viewport: { width: 1024, height: 768 },
  });
  await fillField(tabletPage, 'Total price ($)', '260');
  await pressButton(tabletPage, /Inspection/);
  await pressButton(tabletPage, /Brakes/);
  await expect(tabletPage.getByRole('textbox', { name: 'Total price ($)' })).toHaveValue('260');
  await pressButton(tabletPage, 'Pass');
  await expect(findText(page, 'No shop that got this request can take the job.')).toBeVisible();
});
