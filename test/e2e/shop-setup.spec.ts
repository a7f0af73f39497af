import { readFile } from 'node:fs/promises';
import {
  insertCustomer,
  insertJob,
  insertShop,
  insertTirePrices,
  insertUser,
} from '@/dev/sample-data/insert-records';
import { runOperatorCommand } from '@/scripts/operator/commands';
import { chooseFiles, fillField, findText, openTab, pressButton } from './support/actions';
import { chooseLaterDay } from './support/booking-actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

const SUPPLIER_LIST = [
  'Spring wholesale list',
  '',
  'Description;Dealer price;Qty',
  '225/45R17 Kumho Ecsta PS31 94W;100,00;8',
  '205/55R16 Falken Sincera 91H;72,40;20+',
  '215/60R16 Nexen Aria;Call;4',
].join('\r\n');

async function openPriceFile(page, text) {
  await pressButton(page, 'Import a list');
  await chooseFiles(page, 'Choose a file', {
    name: 'prices.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

test('a new shop imports a list, sets coverage by radius, and a driver books one of those tires', async ({
  openApp,
  server,
}) => {
  const owner = await openApp(await insertUser(server.context, { role: 'fitter' }));
  await pressButton(owner, /^Create a shop/);
  await fillField(owner, 'Shop name', 'Round Rock Rubber');
  await fillField(owner, 'Business ID', '12-3456789');
  await fillField(owner, 'Street address', '100 Main St');
  await fillField(owner, 'ZIP code', '78664');
  await fillField(owner, 'Callout fee ($)', '30');
  await expectNoAxeViolations(owner);
  await pressButton(owner, 'Create shop');

  await openTab(owner, 'Shop');
  await pressButton(owner, /^Add your tire prices/);
  await openPriceFile(owner, SUPPLIER_LIST);
  await pressButton(owner, /^Dealer price/);
  await fillField(owner, 'Markup (%)', '25');
  await fillField(owner, 'Installation per tire ($)', '20');
  await expectNoAxeViolations(owner);
  await pressButton(owner, 'Preview');
  await owner.getByRole('radio', { name: 'Skipped (1)' }).click();
  await expect(findText(owner, "The price isn't a dollar amount.")).toBeVisible();
  await expectNoAxeViolations(owner);
  await pressButton(owner, 'Import 2 tires');
  await expect(findText(owner, '2 tires listed')).toBeVisible();
  await pressButton(owner, 'Back');

  await pressButton(owner, /^Coverage/);
  const zipField = owner.getByRole('textbox', { name: 'ZIP codes you serve' });
  await expect(zipField).not.toHaveValue(/78745/);
  await fillField(owner, 'Radius (miles)', '600');
  await pressButton(owner, 'Replace ZIP list');
  await expect(findText(owner, /more than 2,000 ZIP codes/)).toBeVisible();
  await fillField(owner, 'Radius (miles)', '42');
  await pressButton(owner, 'Replace ZIP list');
  await expect(zipField).toHaveValue(/78745/);
  await expectNoAxeViolations(owner);
  await pressButton(owner, 'Save');
  await expect(findText(owner, /You're live/)).toBeVisible();
  await expectNoAxeViolations(owner);

  const driver = await openApp((await insertCustomer(server.context)).customer);
  await pressButton(driver, 'See prices');
  await pressButton(driver, /Ecsta PS31/);
  await pressButton(driver, 'Book these tires');
  await chooseLaterDay(driver);
  await driver.getByRole('radio', { name: /^Pay on the day/ }).click();
  await pressButton(driver, /^Book for/);
  await expect(driver).toHaveURL(/bookings/);
  expect(await server.readCollection('jobs')).toMatchObject([
    { shopName: 'Round Rock Rubber', agreedPriceCents: 4 * (12_500 + 2000) + 3000 },
  ]);
});

test('an edited list exports a file that reads back unchanged, and its choices are remembered', async ({
  openApp,
  server,
}) => {
  const { shop, admin } = await insertShop(server.context);
  await insertTirePrices(server.context, shop.id, [{}, { tireSize: '205/55R16', brand: 'Kumho' }]);
  const page = await openApp(admin, { path: '/shop/prices' });
  await fillField(page, 'Search by size, brand or model', '2254517');
  await expect(findText(page, /Kumho/)).toBeHidden();
  await pressButton(page, /Michelin/);
  await fillField(page, 'In stock', '3');
  await expectNoAxeViolations(page);
  await pressButton(page, 'Save');
  await expect(page.getByRole('radio', { name: 'Low stock (1)' })).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export'),
  ]);
  const exportedText = await readFile(await download.path(), 'utf8');
  await openPriceFile(page, exportedText);
  await fillField(page, 'In stock', '6');
  await pressButton(page, 'Preview');
  await expect(findText(page, /Already up to date: 2/)).toBeVisible();
  await pressButton(page, 'Finish with no changes');
  await openPriceFile(page, exportedText);
  await expect(page.getByRole('textbox', { name: 'In stock' })).toHaveValue('6');
});

test('an import whose reply was lost can be run again and adds each tire once', async ({
  openApp,
  server,
}) => {
  const page = await openApp((await insertShop(server.context)).admin, { path: '/shop/prices' });
  await openPriceFile(page, 'Size,Brand,Model,Price,Stock\n205/55R16,Kumho,Solus,90,8');
  await pressButton(page, 'Preview');
  await page.route('**/api', async (route) => {
    const response = await route.fetch();
    const isImport = route.request().postData()?.includes('importTirePrices');
    await (isImport ? route.abort() : route.fulfill({ response }));
  });
  await pressButton(page, 'Import 1 tire');
  await expect(findText(page, /couldn't reach Lugline/)).toBeVisible();
  await page.unrouteAll();
  await pressButton(page, 'Import 1 tire');
  await expect(findText(page, '1 tire listed')).toBeVisible();
});

test('a tire is added and deleted by hand', async ({ openApp, server }) => {
  const page = await openApp((await insertShop(server.context)).admin, { path: '/shop/prices' });
  await pressButton(page, 'Add a tire');
  await fillField(page, 'Width', '205/55R16');
  await fillField(page, 'Brand', 'Kumho');
  await fillField(page, 'Model', 'Solus');
  await fillField(page, 'Price per tire ($)', '$89.5');
  await fillField(page, 'In stock', '8');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, /205\/55R16.*\$89\.50.*Kumho Solus/);
  await pressButton(page, 'Delete tire');
  await pressButton(page, 'Delete tire');
  await expect(findText(page, 'No tire prices yet')).toBeVisible();
});

test('coverage flags bad ZIPs and warns before it strands a booked job', async ({
  openApp,
  server,
}) => {
  const { shop, admin } = await insertShop(server.context);
  await insertJob(server.context, { shop, customer: await insertUser(server.context) });
  const page = await openApp(admin, { path: '/shop/coverage' });
  await fillField(page, 'ZIP codes you serve', 'Austin 78704-1234; 2134\n00001');
  await expect(
    findText(page, /2134 has only four digits[^]*00001 isn't a ZIP code we know/),
  ).toBeVisible();
  await pressButton(page, 'Remove flagged entries (2)');
  await pressButton(page, 'Save');
  await expect(findText(page, /1 job no longer fits/)).toBeVisible();
  await pressButton(page, 'Save anyway');
  await expect
    .poll(() => server.readDocument(`shops/${shop.id}`))
    .toMatchObject({ coverageZips: ['78704'] });
});

test('on a tablet, changed hours survive a visit to another setting and are saved', async ({
  openApp,
  server,
}) => {
  const { shop, admin } = await insertShop(server.context);
  const page = await openApp(admin, { path: '/shop', viewport: { width: 1024, height: 900 } });
  await pressButton(page, /^Hours and work/);
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await pressButton(page, /^Monday: opens/);
  await page.getByRole('radio', { name: /^7:30\sAM/ }).click();
  await pressButton(page, 'Copy Monday to all open days');
  await pressButton(page, 'Choose closed days');
  await pressButton(page, 'Next month');
  await page.getByRole('checkbox', { name: / 15$/ }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, /^Business details/);
  await expectNoAxeViolations(page);
  await pressButton(page, /^Hours and work/);
  await expectNoAxeViolations(page);
  await pressButton(page, 'Save');
  await expect
    .poll(() => server.readDocument(`shops/${shop.id}`))
    .toMatchObject({
      hours: [null, ...Array(6).fill({ openMin: 450, closeMin: 1080 })],
      closedDates: [expect.stringMatching(/-15$/)],
    });
});

test("uploaded papers are pending until the operator's refusal shows its reason", async ({
  openApp,
  server,
}) => {
  const { shop, admin } = await insertShop(server.context);
  const page = await openApp(admin, { path: '/shop/verification' });
  await chooseFiles(page, /^Choose/, 'assets/icon.png');
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toBeVisible();
  await pressButton(page, 'Send for review');
  await expect(findText(page, /in review since/)).toBeVisible();
  await expectNoAxeViolations(page);

  const { submissionId } = await server.readDocument(`shops/${shop.id}/office/verification`);
  await runOperatorCommand(() => server.context, ['refuse', shop.id, submissionId, 'Too blurry.']);
  await expect(findText(page, /Reason: Too blurry/)).toBeVisible();
});
