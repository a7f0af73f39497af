import { Firestore } from 'firebase-admin/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';
import { insertTirePrices } from '@/dev/sample-data/insert-records';
import { DAY_MS, HOUR_MS } from '@/domain/common/time';
import { addReservation } from '@/functions/scheduling/calendar';
import { bookJob, insertMarket } from '../support/book-job';
import { createTestServer, TEST_START_TIME } from '../support/server';

const STAGGERED_TIRES = [
  { tireSize: '225/45R17', quantity: 2 },
  { tireSize: '255/40R17', quantity: 2 },
];

async function searchOffers(server, { customer }, overrides = {}) {
  const { offers } = await server.call(customer, 'searchTires', {
    tires: [{ tireSize: '225/45R17', quantity: 4 }],
    zip: '78745',
    installPlace: 'home',
    shopId: null,
    ...overrides,
  });
  return offers;
}

function blockDays({ context }, shop, dayCount) {
  const range = { start: TEST_START_TIME, end: TEST_START_TIME + dayCount * DAY_MS };
  const block = { id: 'block', ...range, resource: 'all', unitIndex: null, point: null };
  return context.db.runTransaction(async (transaction) =>
    addReservation(context, transaction, shop.id, block),
  );
}

test('a size and a ZIP+4 as typed find the offer with its installed total', async () => {
  const server = createTestServer();
  const search = { tires: [{ tireSize: '225 45 17', quantity: 4 }], zip: '78745-1234' };
  expect(await searchOffers(server, await insertMarket(server), search)).toMatchObject([
    { totalCents: 4 * 15_000 + 4 * 2500 + 3500, earliestSlot: TEST_START_TIME + HOUR_MS },
  ]);
});

test.each([
  ['does not cover the ZIP', { shop: { coverageZips: ['78704'] } }],
  ['has no van', { shop: { vanCount: 0 } }],
  ['is suspended', { shop: { suspended: true } }],
  ['cannot be paid', { shop: { payOnDayAllowed: false } }],
  ['has only three tires', { price: { stock: 3 } }],
  ['prices only the LT size', { price: { tireSize: 'LT225/45R17' } }],
])('a shop that %s is left out', async (_, fields) => {
  const server = createTestServer({ gateway: null });
  expect(await searchOffers(server, await insertMarket(server, fields))).toEqual([]);
});

test('the earliest slot moves once it is booked', async () => {
  const server = createTestServer();
  const market = await insertMarket(server);
  const job = await bookJob(server, market, { installPlace: 'shop' });
  const [offer] = await searchOffers(server, market, { installPlace: 'shop' });
  expect(offer.earliestSlot).toBe(job.slotStart + HOUR_MS);
});

test('each shop gets its own earliest slot, in this week or the next', async () => {
  const server = createTestServer();
  const market = await insertMarket(server);
  const { shop: busyShop } = await insertMarket(server, { price: { unitPrice: 20_000 } });
  await blockDays(server, busyShop, 8);
  const offers = await searchOffers(server, market);
  expect(offers.map(({ earliestSlot }) => earliestSlot - TEST_START_TIME)).toEqual([
    HOUR_MS,
    8 * DAY_MS,
  ]);
});

test('a staggered set has both prices and one callout', async () => {
  const server = createTestServer();
  const market = await insertMarket(server);
  await insertTirePrices(server.context, market.shop.id, [
    { tireSize: '255/40R17', unitPrice: 20_000 },
  ]);
  expect(await searchOffers(server, market, { tires: STAGGERED_TIRES })).toMatchObject([
    { totalCents: 2 * 15_000 + 2 * 20_000 + 4 * 2500 + 3500 },
  ]);
});

test('a shop that is full for three weeks shows its first slot after them', async () => {
  const server = createTestServer();
  const [busyMarket] = await Promise.all([insertMarket(server), insertMarket(server)]);
  await blockDays(server, busyMarket.shop, 21);

  const offers = await searchOffers(server, busyMarket);
  const { earliestSlot } = offers.find(({ shop }) => shop.id === busyMarket.shop.id);
  expect(earliestSlot).toBeGreaterThanOrEqual(TEST_START_TIME + 21 * DAY_MS);
});

test('a staggered search of a fully booked shop reads four documents besides the shop', async () => {
  const server = createTestServer();
  const market = await insertMarket(server);
  await insertTirePrices(server.context, market.shop.id, [{ tireSize: '255/40R17' }]);
  await blockDays(server, market.shop, 30);
  const getAll = vi.spyOn(Firestore.prototype, 'getAll');
  onTestFinished(() => getAll.mockRestore());

  const offers = await searchOffers(server, market, { tires: STAGGERED_TIRES });
  expect(offers).toMatchObject([{ earliestSlot: null }]);
  expect(getAll.mock.calls.flat()).toHaveLength(4);
});

test('a ZIP that does not exist is refused by name', async () => {
  const server = createTestServer();
  await expect(
    searchOffers(server, await insertMarket(server), { zip: '00000' }),
  ).rejects.toMatchObject({ params: { zip: '00000' } });
});
