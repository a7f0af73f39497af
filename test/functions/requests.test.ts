import { describe, expect, test, vi } from 'vitest';
import { buildShop } from '@/dev/sample-data/build-records';
import { insertCustomer, insertShop } from '@/dev/sample-data/insert-records';
import { MAX_OPEN_REQUESTS } from '@/domain/common/limits';
import { HOUR_MS } from '@/domain/common/time';
import { expireRequests, resumeFanOuts } from '@/functions/requests/sweep-requests';
import { buildRequestInput, insertRule, sendQuote, sendRequest } from '../support/requests';
import { createTestServer } from '../support/server';

async function createMarket(shopFields = {}, customerFields = {}) {
  const server = createTestServer();
  const [{ customer }, { shop, admin }] = await Promise.all([
    insertCustomer(server.context, customerFields),
    insertShop(server.context, shopFields),
  ]);
  return { server, customer, shop, admin };
}

/** Inserts shops that have no members, in one batch. */
async function insertBareShops({ db }, fieldsByShop) {
  const shops = fieldsByShop.map((fields) => buildShop(fields));
  const batch = db.batch();
  for (const shop of shops) batch.set(db.doc(`shops/${shop.id}`), shop);
  await batch.commit();
  return shops;
}

async function listLeads({ context }) {
  return (await context.db.collectionGroup('leads').get()).docs.map((document) => document.data());
}

/** Makes every transaction fail once the request has reached some shops. Returns the spy. */
function failAfterFirstBatch(server, requestId) {
  const { db } = server.context;
  const runTransaction = db.runTransaction.bind(db);
  return vi.spyOn(db, 'runTransaction').mockImplementation(async (update) => {
    const request = await server.readDocument(`requests/${requestId}`);
    if (request?.deliveredCount > 0) throw new Error('Injected failure');
    return runTransaction(update);
  });
}

describe('fan-out', () => {
  test('reaches only listed shops that cover the ZIP, do the work and serve the place', async () => {
    const { server, customer, shop } = await createMarket();
    await insertBareShops(server.context, [
      { coverageZips: ['78704'] },
      { kinds: ['tire', 'service'] },
      { bayCount: 0 },
      { suspended: true },
    ]);
    await sendRequest(server, customer);
    expect(await listLeads(server)).toMatchObject([{ shopId: shop.id, status: 'open' }]);
  });

  test.each([
    ['noShop.zip', { coverageZips: ['78704'] }],
    ['noShop.kind', { kinds: ['tire'] }],
    ['noShop.place', { bayCount: 0 }],
  ])('refuses with %s and stores nothing', async (errorName, shopFields) => {
    const { server, customer } = await createMarket(shopFields);
    await expect(sendRequest(server, customer)).rejects.toThrow(`requests.errors.${errorName}`);
    expect(await server.readCollection('requests')).toEqual([]);
  });

  test('does not fall back to other shops when the target shop is out of range', async () => {
    const { server, customer } = await createMarket();
    const [target] = await insertBareShops(server.context, [{ coverageZips: ['78704'] }]);
    await expect(sendRequest(server, customer, { targetShopId: target.id })).rejects.toThrow(
      'requests.errors.targetShop.zip',
    );
  });

  test('reaches 600 shops, and a cancellation reaches them too', async () => {
    const { server, customer } = await createMarket();
    await insertBareShops(server.context, Array(599).fill({}));
    const requestId = await sendRequest(server, customer);
    await server.call(customer, 'cancelRequest', { requestId });
    const leads = await listLeads(server);
    expect(leads.map((lead) => lead.status)).toEqual(Array(600).fill('cancelled'));
  });

  test.each([
    ['a retry', (server, customer, input) => server.call(customer, 'createRequest', input)],
    ['the sweep', (server) => resumeFanOuts(server.context)],
  ])('is finished by %s after an interruption', async (_name, resume) => {
    const { server, customer } = await createMarket();
    await insertBareShops(server.context, Array(34).fill({}));
    const input = buildRequestInput(customer);
    const spy = failAfterFirstBatch(server, input.requestId);
    await expect(server.call(customer, 'createRequest', input)).rejects.toThrow('Injected failure');
    spy.mockRestore();
    expect(await listLeads(server)).toHaveLength(30);

    await resume(server, customer, input);
    expect(await listLeads(server)).toHaveLength(35);
  });

  test("a repeated call keeps the shop's answer and mails it once", async () => {
    const { server, customer, admin } = await createMarket();
    const requestId = await sendRequest(server, customer);
    await server.call(admin, 'passLead', { requestId });
    await sendRequest(server, customer, { requestId });
    expect(await listLeads(server)).toMatchObject([{ status: 'passed' }]);
    expect(await server.readInbox(admin.email)).toHaveLength(1);
  });

  test("sending a direct request to all shops keeps the first shop's quote", async () => {
    const { server, customer, shop, admin } = await createMarket();
    await insertBareShops(server.context, [{}]);
    const requestId = await sendRequest(server, customer, { targetShopId: shop.id });
    await sendQuote(server, admin, requestId);
    await server.call(customer, 'resendRequest', { requestId, isForAllShops: true });
    expect((await listLeads(server)).map((lead) => lead.status).sort()).toEqual(['open', 'quoted']);
  });
});

describe('createRequest', () => {
  test('masks contacts in the name, car, summary and transcript of a lead', async () => {
    const { server, customer } = await createMarket({}, { name: 'dana@example.com Reyes' });
    await sendRequest(server, customer, {
      summary: 'P0301, call (512) 555-0142',
      transcript: 'Write to dana@example.com',
      vehicleId: null,
      unsavedVehicle: { year: '2015', make: 'Ford 512-555', model: '0142' },
    });
    expect(await listLeads(server)).toMatchObject([
      {
        customerFirstName: '•••',
        summary: 'P0301, call •••',
        transcript: 'Write to •••',
        vehicle: { year: 2015, make: 'Ford •••', model: '' },
      },
    ]);
  });

  test('refuses a request over the open limit until one is canceled', async () => {
    const { server, customer } = await createMarket();
    const requestId = await sendRequest(server, customer);
    const request = await server.readDocument(`requests/${requestId}`);
    const copyIds = Array.from({ length: MAX_OPEN_REQUESTS - 1 }, (_, index) => `copy-${index}`);
    await Promise.all(
      copyIds.map((id) => server.context.db.doc(`requests/${id}`).set({ ...request, id })),
    );
    await expect(sendRequest(server, customer)).rejects.toThrow('requests.errors.tooManyOpen');

    await server.call(customer, 'cancelRequest', { requestId });
    await sendRequest(server, customer);
    expect(await server.readCollection('requests')).toHaveLength(MAX_OPEN_REQUESTS + 1);
  });

  test('another customer can neither reuse nor change a request', async () => {
    const { server, customer } = await createMarket();
    const { customer: unauthorizedUser } = await insertCustomer(server.context);
    const requestId = await sendRequest(server, customer);
    await expect(sendRequest(server, unauthorizedUser, { requestId })).rejects.toThrow(
      'common.errors.forbidden',
    );
    for (const name of ['cancelRequest', 'resendRequest', 'attachRequestPhotos']) {
      await expect(
        server.call(unauthorizedUser, name, { requestId, isForAllShops: true }),
      ).rejects.toThrow('common.errors.notFound');
    }
  });
});

describe('expiry', () => {
  test('a request with no quote expires at 72 hours, with its leads', async () => {
    const { server, customer } = await createMarket();
    await sendRequest(server, customer);
    server.clock.now += 72 * HOUR_MS - 1;
    await expireRequests(server.context);
    expect(await server.readCollection('requests')).toMatchObject([{ status: 'open' }]);

    server.clock.now += 1;
    await expireRequests(server.context);
    expect(await server.readCollection('requests')).toMatchObject([{ status: 'expired' }]);
    expect(await listLeads(server)).toMatchObject([{ status: 'expired' }]);
  });

  test('a live quote keeps a request open past 72 hours, until its slot passes', async () => {
    const { server, customer, admin } = await createMarket();
    const requestId = await sendRequest(server, customer);
    const { slotStart } = await sendQuote(server, admin, requestId, {
      notBefore: server.clock.now + 96 * HOUR_MS,
    });
    server.clock.now = slotStart - 1;
    await expireRequests(server.context);
    expect(await server.readCollection('requests')).toMatchObject([{ status: 'quoted' }]);

    server.clock.now = slotStart;
    await expireRequests(server.context);
    expect(await server.readCollection('requests')).toMatchObject([{ status: 'expired' }]);
  });

  test('a quote whose slot has passed is withdrawn, and its lead reopens', async () => {
    const { server, customer, admin } = await createMarket();
    const requestId = await sendRequest(server, customer);
    server.clock.now = (await sendQuote(server, admin, requestId)).slotStart;
    await expireRequests(server.context);
    expect(await server.readCollection(`requests/${requestId}/quotes`)).toMatchObject([
      { status: 'withdrawn' },
    ]);
    expect(await listLeads(server)).toMatchObject([{ status: 'open' }]);
  });

  test('an overdue request refuses a quote before the sweep has run', async () => {
    const { server, customer, admin } = await createMarket();
    const requestId = await sendRequest(server, customer);
    server.clock.now += 72 * HOUR_MS;
    await expect(sendQuote(server, admin, requestId)).rejects.toThrow('requests.errors.closed');
    expect(await listLeads(server)).toMatchObject([{ status: 'expired' }]);
  });

  test('sending an expired request again reopens its lead, with a new rule quote and one new notice', async () => {
    const { server, customer, shop, admin } = await createMarket();
    const requestId = await sendRequest(server, customer);
    await insertRule(server.context, shop.id);
    server.clock.now += 72 * HOUR_MS;
    await server.call(customer, 'resendRequest', { requestId, isForAllShops: false });
    await server.call(customer, 'resendRequest', { requestId, isForAllShops: false });
    expect(await server.readCollection('requests')).toMatchObject([
      {
        status: 'quoted',
        expiresAt: server.clock.now + 72 * HOUR_MS,
        sentQuotes: [{ shopId: shop.id }],
      },
    ]);
    expect(await server.readInbox(admin.email)).toHaveLength(2);
  });
});
