import { expect, test } from 'vitest';
import { buildProfile } from '@/dev/sample-data/build-records';
import { insertShop } from '@/dev/sample-data/insert-records';
import { getBlocksPath } from '@/domain/moderation/block';
import { getPartyKey } from '@/domain/moderation/party';
import { createTestServer } from '../support/server';

async function findNames(server, zip) {
  const { providers } = await server.call(buildProfile(), 'findProviders', { zip });
  return providers.map(({ name }) => name);
}

test('lists only the shops that cover the ZIP', async () => {
  const server = createTestServer();
  await insertShop(server.context, { name: 'Inside' });
  await insertShop(server.context, { name: 'Outside', coverageZips: ['75201'] });
  expect(await findNames(server, '78745')).toEqual(['Inside']);
});

test("measures the drive from the ZIP's center to the shop", async () => {
  const server = createTestServer();
  await insertShop(server.context);
  const { providers } = await server.call(buildProfile(), 'findProviders', { zip: '78745' });
  // The two centers are 4.97 km apart, times the detour ratio of 1.417.
  expect(providers[0].distanceKm).toBeCloseTo(7, 0);
});

test('omits a shop that is suspended or cannot be paid', async () => {
  const server = createTestServer({ gateway: null });
  await insertShop(server.context, { name: 'Cash' });
  await insertShop(server.context, { name: 'Card only', payOnDayAllowed: false });
  await insertShop(server.context, { name: 'Suspended', suspended: true });
  expect(await findNames(server, '78745')).toEqual(['Cash']);
});

test('omits a shop that the driver blocked', async () => {
  const server = createTestServer();
  const customer = buildProfile();
  const { shop } = await insertShop(server.context);
  const owner = { type: 'user', id: customer.id };
  const target = { type: 'shop', id: shop.id };
  await server.context.db
    .doc(`${getBlocksPath(owner)}/${getPartyKey(target)}`)
    .set({ owner, target, partyKeys: [owner, target].map(getPartyKey), at: server.clock.now });
  const { providers } = await server.call(customer, 'findProviders', { zip: '78745' });
  expect(providers).toEqual([]);
});

test('reports a ZIP that does not exist', async () => {
  const result = await createTestServer().call(buildProfile(), 'findProviders', { zip: '00000' });
  expect(result).toEqual({ area: null, providers: [] });
});
