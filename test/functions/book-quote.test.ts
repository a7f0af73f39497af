import { beforeEach, expect, test } from 'vitest';
import { insertShop } from '@/dev/sample-data/insert-records';
import { HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { bookJob, buildBookingInput, insertMarket } from '../support/book-job';
import { createTestServer, TEST_START_TIME } from '../support/server';

const QUOTED_SLOT = TEST_START_TIME + HOUR_MS;
const QUOTED_CENTS = 32_000;
const item = { kind: 'quote', requestId: 'brakes' };

let server;
let market;

function sendQuote(admin) {
  return server.call(admin, 'sendQuote', {
    requestId: item.requestId,
    priceCents: QUOTED_CENTS,
    durationMin: 90,
    guaranteeMonths: 12,
    slotStart: QUOTED_SLOT,
    note: '',
  });
}

async function createQuotedRequest(overrides = {}) {
  await server.call(market.customer, 'createRequest', {
    requestId: item.requestId,
    category: 'brakes',
    symptoms: [],
    positions: [],
    faultCodes: [],
    answers: {},
    urgent: false,
    summary: 'The brakes squeal.',
    transcript: '',
    tires: [],
    zip: '78745',
    installPlace: 'home',
    targetShopId: null,
    vehicleId: market.vehicle.id,
    unsavedVehicle: null,
    ...overrides,
  });
  await sendQuote(market.admin);
}

beforeEach(async () => {
  server = createTestServer();
  market = await insertMarket(server);
});

test('the quoted slot can be booked inside the notice period, with no callout added', async () => {
  await createQuotedRequest();
  server.clock.now = QUOTED_SLOT - 20 * MINUTE_MS;
  expect(await bookJob(server, market, { item, slotStart: QUOTED_SLOT })).toMatchObject({
    slotStart: QUOTED_SLOT,
    agreedPriceCents: QUOTED_CENTS,
  });
});

test('a quote whose slot has gone is booked in another at the same price', async () => {
  await createQuotedRequest();
  await bookJob(server, market, { slotStart: QUOTED_SLOT });
  const preview = await server.call(market.customer, 'previewBooking', {
    shopId: market.shop.id,
    item,
  });
  expect(preview.freeQuotedSlot).toBeNull();
  expect((await bookJob(server, market, { item })).agreedPriceCents).toBe(QUOTED_CENTS);
});

test('a quote does not cover an address in another ZIP', async () => {
  await createQuotedRequest();
  const address = { street: '1 Office Park', zip: '78704' };
  await expect(bookJob(server, market, { item, address })).rejects.toThrow(
    'booking.errors.zipNotCovered',
  );
});

test('quoted tires of an unsearchable size are booked without saving a car', async () => {
  const tires = [{ tireSize: '35x12.50R17', quantity: 4 }];
  await createQuotedRequest({ category: 'tire_replacement', tires, vehicleId: null });
  const job = await bookJob(server, market, { item, vehicleId: null });
  expect(job.tires).toMatchObject([{ quantity: 4 }]);
  expect(await server.readCollection(`profiles/${job.customerId}/vehicles`)).toEqual([
    market.vehicle,
  ]);
});

test('two quotes accepted at once give one booking', async () => {
  const otherShop = await insertShop(server.context);
  await createQuotedRequest();
  await sendQuote(otherShop.admin);
  const inputs = await Promise.all(
    [market.shop, otherShop.shop].map((shop) =>
      buildBookingInput(server, { ...market, shop }, { item }),
    ),
  );
  await Promise.allSettled(
    inputs.map((input) => server.call(market.customer, 'createBooking', input)),
  );

  expect(await server.readCollection('jobs')).toHaveLength(1);
  const quotes = await server.readCollection(`requests/${item.requestId}/quotes`);
  expect(quotes.map(({ status }) => status).sort()).toEqual(['accepted', 'declined']);
});

test('a plate that led to the request identifies the car of the booking', async () => {
  const plate = { plate: 'RAV4417', plateRegion: 'TX' };
  const tires = [{ tireSize: '225/65R17', quantity: 4 }];
  await createQuotedRequest({ category: 'tire_replacement', tires, vehicleId: null, plate });
  const job = await bookJob(server, market, { item, slotStart: QUOTED_SLOT, vehicleId: null });
  expect(job.vehicle).toMatchObject({ ...plate, make: 'Toyota', model: 'RAV4' });
});
