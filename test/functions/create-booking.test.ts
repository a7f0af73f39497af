import { beforeEach, describe, expect, test } from 'vitest';
import { readProcessorPayments } from '@/dev/payments/processor-store';
import { buildTestCard } from '@/dev/payments/test-cards';
import {
  insertFitter,
  insertJob,
  insertTirePrices,
  insertUser,
} from '@/dev/sample-data/insert-records';
import { MAX_PAY_ON_DAY_BOOKINGS } from '@/domain/common/limits';
import { HOUR_MS } from '@/domain/common/time';
import { bookJob, buildBookingInput, insertMarket, readStock } from '../support/book-job';
import { createTestServer, TEST_START_TIME } from '../support/server';

let server;
let market;

beforeEach(async () => {
  server = createTestServer();
  market = await insertMarket(server);
});

function sendBooking(input) {
  return server.call(market.customer, 'createBooking', input);
}

function updateShop(changes) {
  return server.context.db.doc(`shops/${market.shop.id}`).update(changes);
}

function updatePrice(changes) {
  return insertTirePrices(server.context, market.shop.id, [{ ...market.price, ...changes }]);
}

test('a booking stores the agreed price and releases the contact', async () => {
  expect(await bookJob(server, market)).toMatchObject({
    status: 'booked',
    agreedPriceCents: 73_500,
    paymentStatus: 'unpaid',
    customer: { name: 'Dana Reyes', email: market.customer.email },
    address: '4500 Manchaca Rd, Austin, TX 78745',
  });
});

test('a booking reserves its tires and its car', async () => {
  const job = await bookJob(server, market);
  expect(await readStock(server, market.price)).toEqual({ stock: 12, reserved: 4 });
  expect(await server.readCollection(`profiles/${job.customerId}/vehicles`)).toMatchObject([
    { activeJobIds: [job.id] },
  ]);
});

test('only a one-person shop has its jobs assigned', async () => {
  expect((await bookJob(server, market)).fitterId).toBe(market.admin.id);
  await insertFitter(server.context, market.shop.id);
  expect((await bookJob(server, market)).fitterId).toBeNull();
});

test('a service page adds the callout only away from the shop', async () => {
  await server.context.db.doc(`shops/${market.shop.id}/servicePages/oil`).set({
    id: 'oil',
    shopId: market.shop.id,
    title: 'Oil change',
    category: 'oil_maintenance',
    included: ['New filter'],
    durationMin: 45,
    guaranteeMonths: 3,
    priceCents: 8900,
  });
  const item = { kind: 'service', servicePageId: 'oil' };
  const homeJob = await bookJob(server, market, { item });
  const shopJob = await bookJob(server, market, { item, installPlace: 'shop' });
  expect([homeJob.agreedPriceCents, shopJob.agreedPriceCents]).toEqual([12_400, 8900]);
});

test.each([
  [
    'near the ZIP is used',
    { lat: 30.22, lon: -97.79 },
    { lat: 30.22, isLocationApproximate: false },
  ],
  [
    'in another state gives way to the ZIP centre',
    { lat: 40.7, lon: -74 },
    { lat: 30.206, isLocationApproximate: true },
  ],
])('a device point %s', async (_, point, expectedFields) => {
  expect(await bookJob(server, market, { point })).toMatchObject(expectedFields);
});

describe('a first-time customer', () => {
  test('has the car of a searched plate saved once', async () => {
    const customer = await insertUser(server.context);
    const plate = { plate: 'lug 2254', plateRegion: 'tx' };
    await bookJob(server, { ...market, customer }, { plate });
    await bookJob(server, { ...market, customer }, { plate });
    expect(await server.readCollection(`profiles/${customer.id}/vehicles`)).toMatchObject([
      { plate: 'LUG2254', model: 'Golf' },
    ]);
  });

  test('has the address and car remembered', async () => {
    const customer = await insertUser(server.context);
    const address = { street: '1 Office Park', zip: '78704' };
    const job = await bookJob(server, { ...market, customer }, { installPlace: 'work', address });
    expect(await server.readDocument(`profiles/${customer.id}`)).toMatchObject({
      addresses: { home: null, work: address },
      defaultVehicleId: job.vehicleId,
    });
  });
});

describe('a refusal books nothing and holds no card', () => {
  test.each([
    ['a raised price', () => updatePrice({ unitPrice: 15_001 }), 'priceChanged'],
    ['a lowered callout', () => updateShop({ calloutCents: 0 }), 'priceChanged'],
    ['sold-out stock', () => updatePrice({ stock: 3 }), 'soldOut'],
    ['a new closure', () => updateShop({ closedDates: ['2027-02-01'] }), 'slotTaken'],
    ['a dropped ZIP', () => updateShop({ coverageZips: ['78704'] }), 'zipNotCovered'],
    ['a sold van', () => updateShop({ vanCount: 0 }), 'placeNotServed'],
    ['a suspension', () => updateShop({ suspended: true }), 'shopUnlisted'],
  ])('after %s', async (_, changeTerms, errorName) => {
    const input = await buildBookingInput(server, market, { card: buildTestCard() });
    await changeTerms();
    await expect(sendBooking(input)).rejects.toThrow(`booking.errors.${errorName}`);
    expect(await server.readCollection('jobs')).toEqual([]);
    expect(await readProcessorPayments(server.context.db)).toEqual([]);
  });
});

test('paying on the day is refused where the shop does not allow it', async () => {
  await updateShop({ payOnDayAllowed: false });
  await expect(bookJob(server, market)).rejects.toThrow('booking.errors.paymentUnavailable');
});

describe('a card', () => {
  test('that is declined books nothing, and another then works under the same key', async () => {
    const input = await buildBookingInput(server, market, { card: buildTestCard('declined') });
    await expect(sendBooking(input)).rejects.toThrow('payments.errors.declined');
    expect(await readStock(server, market.price)).toMatchObject({ reserved: 0 });

    await sendBooking({ ...input, card: buildTestCard() });
    expect(await server.readCollection('jobs')).toMatchObject([{ paymentStatus: 'authorized' }]);
  });

  test('is released if the slot goes during the hold, and held anew for the next slot', async () => {
    const input = await buildBookingInput(server, market, { card: buildTestCard() });
    const { gateway } = server.context;
    server.context.gateway = {
      ...gateway,
      holdCard: (...args) => bookJob(server, market).then(() => gateway.holdCard(...args)),
    };
    await expect(sendBooking(input)).rejects.toThrow('booking.errors.slotTaken');
    expect(await readProcessorPayments(server.context.db)).toMatchObject([{ state: 'released' }]);

    server.context.gateway = gateway;
    await sendBooking({ ...input, slotStart: TEST_START_TIME + 5 * HOUR_MS });
    const payments = await readProcessorPayments(server.context.db);
    expect(payments.map(({ state }) => state).sort()).toEqual(['held', 'released']);
  });
});

describe('at the limit of bookings that are paid on the day', () => {
  beforeEach(async () => {
    const slotStart = TEST_START_TIME + HOUR_MS;
    await Promise.all(
      Array.from({ length: MAX_PAY_ON_DAY_BOOKINGS }, () =>
        insertJob(server.context, market, { slotStart }),
      ),
    );
  });

  test('another is refused with the limit', async () => {
    await expect(bookJob(server, market)).rejects.toMatchObject({
      code: 'booking.errors.tooManyUnpaid',
      params: { limit: MAX_PAY_ON_DAY_BOOKINGS },
    });
  });

  test('a card booking is accepted', async () => {
    expect(await bookJob(server, market, { card: buildTestCard() })).toMatchObject({
      status: 'booked',
    });
  });

  test('another is accepted once their slots have passed', async () => {
    server.clock.now += HOUR_MS;
    expect(await bookJob(server, market)).toMatchObject({ status: 'booked' });
  });
});
