import { expect, test } from 'vitest';
import { insertCustomer, insertShop } from '@/dev/sample-data/insert-records';
import { HOUR_MS } from '@/domain/common/time';
import { bookJob } from '../support/book-job';
import { sendQuote, sendRequest } from '../support/requests';
import { createTestServer } from '../support/server';

/** Sends one request to two shops. */
async function createOpenRequest(requestFields) {
  const server = createTestServer();
  const [{ customer }, first, second] = await Promise.all([
    insertCustomer(server.context),
    insertShop(server.context),
    insertShop(server.context),
  ]);
  const requestId = await sendRequest(server, customer, requestFields);
  return {
    server,
    customer,
    first,
    second,
    requestId,
    acceptance: { installPlace: 'shop', item: { kind: 'quote', requestId } },
    readRequest: () => server.readDocument(`requests/${requestId}`),
    readQuotes: () => server.readCollection(`requests/${requestId}/quotes`),
  };
}

test("a revised quote replaces the shop's earlier one", async () => {
  const { server, first, requestId, readRequest, readQuotes } = await createOpenRequest();
  await sendQuote(server, first.admin, requestId);
  await sendQuote(server, first.admin, requestId, { priceCents: 21_000 });
  expect(await readQuotes()).toMatchObject([
    { priceCents: 21_000, source: 'manual', status: 'sent' },
  ]);
  expect(await readRequest()).toMatchObject({
    status: 'quoted',
    sentQuotes: [{ priceCents: 21_000 }],
  });
});

test('withdrawing the only quote returns the request to open', async () => {
  const { server, first, requestId, readRequest, readQuotes } = await createOpenRequest();
  await sendQuote(server, first.admin, requestId);
  await server.call(first.admin, 'withdrawQuote', { requestId });
  expect(await readQuotes()).toMatchObject([{ status: 'withdrawn' }]);
  expect(await readRequest()).toMatchObject({ status: 'open', sentQuotes: [] });
});

test('a quote for a time when the shop is closed is refused', async () => {
  const { server, first, requestId } = await createOpenRequest();
  const slotStart = server.clock.now + 14 * HOUR_MS;
  await expect(sendQuote(server, first.admin, requestId, { slotStart })).rejects.toThrow(
    'leads.errors.slotTaken',
  );
});

test('a shop that has no lead cannot quote', async () => {
  const { server, requestId } = await createOpenRequest();
  const { admin } = await insertShop(server.context);
  await expect(sendQuote(server, admin, requestId)).rejects.toThrow('common.errors.notFound');
});

test('canceling a request declines its quotes and refuses new ones', async () => {
  const { server, customer, first, second, requestId, readQuotes } = await createOpenRequest();
  await sendQuote(server, first.admin, requestId);
  await server.call(customer, 'cancelRequest', { requestId });
  await expect(sendQuote(server, second.admin, requestId)).rejects.toThrow(
    'requests.errors.closed',
  );
  expect(await readQuotes()).toMatchObject([{ status: 'declined' }]);
});

test('a quote whose slot has passed cannot be accepted before the sweep has run', async () => {
  const { server, customer, first, requestId, acceptance } = await createOpenRequest();
  server.clock.now = (await sendQuote(server, first.admin, requestId)).slotStart;
  await expect(bookJob(server, { customer, shop: first.shop }, acceptance)).rejects.toThrow(
    'requests.errors.quoteWithdrawn',
  );
});

test('an accepted quote cannot be withdrawn', async () => {
  const { server, customer, first, requestId, acceptance } = await createOpenRequest();
  await sendQuote(server, first.admin, requestId);
  await bookJob(server, { customer, shop: first.shop }, acceptance);
  await expect(server.call(first.admin, 'withdrawQuote', { requestId })).rejects.toThrow(
    'requests.errors.closed',
  );
});

test('a quote for a car that is not in the Garage can be booked', async () => {
  const { server, customer, first, requestId, acceptance } = await createOpenRequest({
    vehicleId: null,
    unsavedVehicle: { year: '2012', make: 'Toyota', model: 'Camry' },
  });
  await sendQuote(server, first.admin, requestId);
  const job = await bookJob(
    server,
    { customer, shop: first.shop },
    { ...acceptance, vehicleId: null },
  );
  expect(job.vehicle).toMatchObject({ year: 2012, make: 'Toyota', model: 'Camry' });
});
