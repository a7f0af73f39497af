import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildProfile } from '@/dev/sample-data/build-records';
import { insertFitter, insertJob, insertShop, insertUser } from '@/dev/sample-data/insert-records';
import { DEFAULT_WORK_SETTINGS } from '@/domain/shops/work-settings';
import { listAllDocuments } from '../support/list-documents';
import { createTestServer } from '../support/server';

const server = createTestServer();
const { context } = server;
const DETAILS = {
  name: 'Allston Tire',
  businessId: '12-3456789',
  street: '1 Main St',
  zip: '02134-1000',
};

function buildInput(overrides = {}) {
  return {
    shopId: randomUUID(),
    details: DETAILS,
    settings: DEFAULT_WORK_SETTINGS,
    coverageZips: ['02134'],
    ...overrides,
  };
}

describe('createShop', () => {
  test('makes its creator the admin of one shop, even when repeated', async () => {
    const user = await insertUser(context);
    const input = buildInput();
    await server.call(user, 'createShop', input);
    await server.call(user, 'createShop', input);
    expect(await server.readCollection(`shops/${input.shopId}/members`)).toMatchObject([
      { id: user.id, role: 'admin' },
    ]);
    expect((await context.auth.getUser(user.id)).customClaims).toEqual({
      role: 'admin',
      shopId: input.shopId,
    });
  });

  test('lists the shop under the ZIPs that it covers', async () => {
    const user = await insertUser(context);
    const input = buildInput({ coverageZips: ['02135'] });
    await server.call(user, 'createShop', input);
    const { providers } = await server.call(user, 'findProviders', { zip: '02135' });
    expect(providers).toMatchObject([{ id: input.shopId, coverageZipCount: 1 }]);
  });

  test('derives the location and ignores a verified mark in the input', async () => {
    const input = buildInput({ settings: { ...DEFAULT_WORK_SETTINGS, verified: true } });
    await server.call(await insertUser(context), 'createShop', input);
    expect(await server.readDocument(`shops/${input.shopId}`)).toMatchObject({
      verified: false,
      location: { zip: '02134', state: 'MA', timeZone: 'America/New_York' },
    });
  });

  test.each([{ details: { ...DETAILS, zip: '00001' } }, { coverageZips: ['00001'] }])(
    'names an unknown ZIP in %j',
    async (overrides) => {
      await expect(
        server.call(buildProfile(), 'createShop', buildInput(overrides)),
      ).rejects.toMatchObject({
        code: 'office.errors.zipUnknown',
        params: { zip: '00001' },
      });
    },
  );

  test("refuses another shop's ID", async () => {
    const { shop } = await insertShop(context);
    await expect(
      server.call(await insertUser(context), 'createShop', buildInput({ shopId: shop.id })),
    ).rejects.toThrow('common.errors.forbidden');
  });

  test('refuses a member of another shop', async () => {
    const { admin } = await insertShop(context);
    await expect(server.call(admin, 'createShop', buildInput())).rejects.toThrow(
      'office.errors.alreadyInShop',
    );
  });
});

describe.each([
  { bayCount: 0, expectedPaths: ['/office/business'] },
  { bayCount: 1, expectedPaths: ['', '/office/business'] },
])('the street of a shop with $bayCount bays', ({ bayCount, expectedPaths }) => {
  async function listStreetPaths(shopId) {
    const shopPath = `shops/${shopId}`;
    return (await listAllDocuments(server))
      .filter(({ path, text }) => path.startsWith(shopPath) && text.includes(DETAILS.street))
      .map(({ path }) => path.slice(shopPath.length));
  }

  test('is public only with a bay, once created', async () => {
    const input = buildInput({ settings: { ...DEFAULT_WORK_SETTINGS, bayCount } });
    await server.call(await insertUser(context), 'createShop', input);
    expect(await listStreetPaths(input.shopId)).toEqual(expectedPaths);
  });

  test('is public only with a bay, once changed', async () => {
    const { shop, admin } = await insertShop(context, { bayCount });
    await server.call(admin, 'updateShopDetails', DETAILS);
    expect(await listStreetPaths(shop.id)).toEqual(expectedPaths);
  });
});

describe('closeShop', () => {
  test('unlists the shop of its only member', async () => {
    const { shop, admin } = await insertShop(context);
    await server.call(admin, 'closeShop');
    expect(await server.readDocument(`shops/${shop.id}`)).toMatchObject({
      suspended: true,
      coverageZips: [],
    });
  });

  test('is refused while a job is active', async () => {
    const { shop, admin } = await insertShop(context);
    await insertJob(context, { shop, customer: buildProfile() });
    await expect(server.call(admin, 'closeShop')).rejects.toThrow('office.errors.shopHasJobs');
  });

  test('is refused while the shop has another member', async () => {
    const { shop, admin } = await insertShop(context);
    await insertFitter(context, shop.id);
    await expect(server.call(admin, 'closeShop')).rejects.toThrow('office.errors.lastAdmin');
  });
});
