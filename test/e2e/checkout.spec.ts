import { TEST_CARDS } from '@/dev/payments/test-cards';
import { insertTirePrices } from '@/dev/sample-data/insert-records';
import { getLocalDate, addLocalDays } from '@/domain/common/local-date';
import { bookJob, insertMarket } from '../support/book-job';
import { fillField, findText, pressButton } from './support/actions';
import {
  chooseLaterDay,
  chooseOption,
  confirmBooking,
  openTireCheckout,
} from './support/booking-actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

test('acceptance 7: a shop without pay on the day offers only payment in the app', async ({
  openApp,
  server,
}) => {
  const { customer } = await insertMarket(server, { shop: { payOnDayAllowed: false } });
  const page = await openApp(customer);
  await openTireCheckout(page, /Pilot Sport/);
  await chooseLaterDay(page);
  await expect(page.getByRole('radiogroup', { name: 'Payment' }).getByRole('radio')).toHaveText([
    /Card/,
  ]);
  await expectNoAxeViolations(page);

  await fillField(page, 'Card number', TEST_CARDS.declined.number);
  await pressButton(page, 'Book for $735.00');
  await expect(page.getByRole('alert')).toContainText('declined');
  await fillField(page, 'Card number', TEST_CARDS.approved.number);
  await confirmBooking(page, '$735.00');
  expect(await server.readCollection('jobs')).toMatchObject([
    { paymentMode: 'in_app', paymentStatus: 'authorized' },
  ]);
});

test('checkout follows a change of place, and recovers from a new price and a taken slot', async ({
  openApp,
  server,
}) => {
  // The shop reopens in two days, so its earliest slot is at 8:00 whenever this runs.
  const today = getLocalDate(Date.now(), 'America/Chicago');
  const market = await insertMarket(server, {
    shop: { closedDates: [today, addLocalDays(today, 1)] },
  });
  const page = await openApp(market.customer, { timezoneId: 'Asia/Tokyo' });
  await openTireCheckout(page, /\$735\.00/);
  await chooseOption(page, 'Shop');
  await chooseOption(page, /^Pay on the day/);
  await expect(findText(page, /8:00\sAM · At the shop/)).toBeVisible();

  await insertTirePrices(server.context, market.shop.id, [{ ...market.price, unitPrice: 16_000 }]);
  await pressButton(page, 'Book for $700.00');
  await expect(findText(page, /just changed this price/)).toBeVisible();

  await bookJob(server, market, { installPlace: 'shop' });
  await pressButton(page, 'Book for $740.00');
  await expect(findText(page, /no longer free/)).toBeVisible();
  await expect(findText(page, /9:00\sAM · At the shop/)).toBeVisible();
  await confirmBooking(page, '$740.00');
  await expect(findText(page, /9:00\sAM · Barton Tread Works/)).toBeVisible();
});

test('sold-out tires lead back to the offers that are left', async ({ openApp, server }) => {
  const { customer, shop, price } = await insertMarket(server);
  const page = await openApp(customer);
  await openTireCheckout(page, /Pilot Sport/);
  await chooseLaterDay(page);
  await chooseOption(page, /^Pay on the day/);
  await insertTirePrices(server.context, shop.id, [{ ...price, stock: 0 }, { model: 'Primacy' }]);
  await pressButton(page, 'Book for $735.00');
  await pressButton(page, 'See other offers');
  await expect(page.getByRole('button', { name: /installed/ })).toHaveText([/Primacy/]);
});

test('a booking whose reply is lost is found by the retry', async ({ openApp, server }) => {
  const { customer } = await insertMarket(server);
  const page = await openApp(customer);
  await openTireCheckout(page, /Pilot Sport/);
  await chooseLaterDay(page);
  await chooseOption(page, /^Pay on the day/);
  await page.route('**/api', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await pressButton(page, 'Book for $735.00');
  await expect(findText(page, /couldn't reach/)).toBeVisible();
  await confirmBooking(page, '$735.00');
  expect(await server.readCollection('jobs')).toHaveLength(1);
});
