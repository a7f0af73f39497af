import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { readProcessorPayments } from '@/dev/payments/processor-store';
import { buildTestCard } from '@/dev/payments/test-cards';
import { insertUser } from '@/dev/sample-data/insert-records';
import { DAY_MS } from '@/domain/common/time';
import { buildBookingInput, insertMarket, readStock } from '../support/book-job';
import { createTestServer } from '../support/server';

const DRIVER_COUNT = 20;

/** Sends one booking for each of 20 drivers in parallel, and returns the error codes of the refusals. */
async function bookConcurrently(server, market, slotIntervalMs) {
  const input = await buildBookingInput(server, market, { vehicleId: null });
  const drivers = await Promise.all(
    Array.from({ length: DRIVER_COUNT }, () => insertUser(server.context)),
  );
  const results = await Promise.allSettled(
    drivers.map((driver, index) => {
      const slotStart = input.slotStart + index * slotIntervalMs;
      return server.call(driver, 'createBooking', { ...input, key: randomUUID(), slotStart });
    }),
  );
  return results.flatMap(({ reason }) => reason?.code ?? []);
}

test('20 drivers racing for one slot give one booking', async () => {
  const server = createTestServer();
  const market = await insertMarket(server, { price: { stock: 100 } });
  expect(await bookConcurrently(server, market, 0)).toEqual(
    Array(DRIVER_COUNT - 1).fill('booking.errors.slotTaken'),
  );
  expect(await server.readCollection('jobs')).toHaveLength(1);
});

test('20 drivers racing for the last four tires give one booking', async () => {
  const server = createTestServer();
  const market = await insertMarket(server, { price: { stock: 4 } });
  expect(await bookConcurrently(server, market, DAY_MS)).toEqual(
    Array(DRIVER_COUNT - 1).fill('booking.errors.soldOut'),
  );
  expect(await server.readCollection('jobs')).toHaveLength(1);
  expect(await readStock(server, market.price)).toEqual({ stock: 4, reserved: 4 });
});

test('the same booking sent twice at once, and again later, gives one job and one hold', async () => {
  const server = createTestServer();
  const market = await insertMarket(server, { price: { stock: 4 } });
  const input = await buildBookingInput(server, market, { card: buildTestCard() });
  const sendBooking = () => server.call(market.customer, 'createBooking', input);
  const results = [...(await Promise.all([sendBooking(), sendBooking()])), await sendBooking()];

  const jobs = await server.readCollection('jobs');
  expect(jobs).toHaveLength(1);
  expect(results).toEqual(Array(3).fill({ jobId: jobs[0].id }));
  const payments = await readProcessorPayments(server.context.db);
  expect(payments.filter(({ cardName }) => cardName)).toMatchObject([
    { state: 'held', amountCents: 73_500 },
  ]);
});
