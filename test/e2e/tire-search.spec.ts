import {
  insertCustomer,
  insertShop,
  insertTirePrices,
  insertUser,
} from '@/dev/sample-data/insert-records';
import { insertMarket } from '../support/book-job';
import { fillField, findText, pressButton } from './support/actions';
import {
  chooseLaterDay,
  chooseOption,
  confirmBooking,
  openTireCheckout,
} from './support/booking-actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

function findOffers(page) {
  return page.getByRole('button', { name: /installed/ });
}

test('acceptance 3: an offer total equals the formula, also after place and quantity change', async ({
  openApp,
  server,
}) => {
  const { customer } = await insertMarket(server, {
    shop: { calloutCents: 3500 },
    price: { tireSize: '225/45R17', unitPrice: 14_999, fittingFee: 2550 },
  });
  const page = await openApp(customer);
  await expect(findText(page, '225/45R17')).toBeVisible();
  await expectNoAxeViolations(page);
  await pressButton(page, 'See prices');
  // 4 × $149.99 + 4 × $25.50 + $35.00
  await expect(findOffers(page)).toContainText(['$736.96']);

  await pressButton(page, 'Back');
  await pressButton(page, 'Number of tires: one fewer');
  await chooseOption(page, 'Shop');
  await pressButton(page, 'See prices');
  // 3 × $149.99 + 3 × $25.50
  await expect(findOffers(page)).toContainText(['$526.47']);
});

test('arrow keys move the focus within radios and tabs', async ({ openApp, server }) => {
  const page = await openApp((await insertCustomer(server.context)).customer);
  await page.getByRole('radio', { name: 'Home' }).press('ArrowRight');
  await expect(page.getByRole('radio', { name: 'Work' })).toBeFocused();
  await page.getByRole('tab', { name: 'Tires' }).press('ArrowLeft');
  await expect(page.getByRole('tab', { name: 'Shortlist' })).toBeFocused();
});

test('offers sort by price or slot, and filter by brand', async ({ openApp, server }) => {
  const { customer } = await insertMarket(server);
  const { shop } = await insertShop(server.context, { noticeMin: 3 * 24 * 60 });
  await insertTirePrices(server.context, shop.id, [{ brand: 'Kumho', unitPrice: 9000 }]);
  const page = await openApp(customer);
  // Rows are recycled, so their order on screen is not their order in the document.
  const readTopOffer = () =>
    findOffers(page).evaluateAll(
      (cards) =>
        cards.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)[0]
          ?.textContent ?? '',
    );
  await pressButton(page, 'See prices');
  await expect.poll(readTopOffer).toContain('Kumho');
  await expectNoAxeViolations(page);
  await chooseOption(page, 'Soonest');
  await expect.poll(readTopOffer).toContain('Michelin');

  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Kumho' }).click();
  await pressButton(page, 'Show 1 offer');
  await expect(findOffers(page)).toHaveText([/Kumho/]);
});

test('a driver with no saved car books a staggered set by plate, and the car is saved', async ({
  openApp,
  server,
}) => {
  const { shop } = await insertShop(server.context);
  await insertTirePrices(server.context, shop.id, [
    { tireSize: '225/40R19', unitPrice: 25_000 },
    { tireSize: '255/35R19', unitPrice: 30_000 },
  ]);
  const driver = await insertUser(server.context);
  const page = await openApp(driver);
  await fillField(page, 'License plate', 'sport 34');
  await fillField(page, 'State', 'tx');
  await fillField(page, 'ZIP code', '78745');
  await pressButton(page, 'See prices');
  await expect(page.getByRole('radio', { name: 'All four' })).toBeChecked();
  await openTireCheckout(page, /225\/40R19.*255\/35R19/);
  await fillField(page, 'Street address', '12 Elm St');
  await chooseLaterDay(page);
  await chooseOption(page, /^Pay on the day/);
  await confirmBooking(page, '$1,235.00');
  expect(await server.readCollection(`profiles/${driver.id}/vehicles`)).toMatchObject([
    { plate: 'SPORT34', model: 'M340i', rearTireSize: '255/35R19' },
  ]);
});

test('an unknown plate asks for the size, and an unsupported size leads to a request', async ({
  openApp,
  server,
}) => {
  const page = await openApp((await insertCustomer(server.context)).customer);
  await chooseOption(page, 'Plate');
  await fillField(page, 'License plate', 'zzz999');
  await fillField(page, 'State', 'TX');
  await pressButton(page, 'See prices');
  await expect(findText(page, "Couldn't find this plate — enter size")).toBeVisible();
  await fillField(page, 'Width', '35');
  await fillField(page, 'Aspect', '12.50');
  await fillField(page, 'Rim', '17');
  await pressButton(page, 'See prices');
  await pressButton(page, 'Ask shops for quotes');
  await expect(page.getByRole('textbox', { name: /size/i })).toHaveValue('35/12.50R17');
});
