import { expect, test } from 'vitest';
import { insertCustomer, insertShop } from '@/dev/sample-data/insert-records';
import { insertRule, sendRequest } from '../support/requests';
import { createTestServer } from '../support/server';

const TIRE_RULE = {
  category: 'tire_replacement',
  sizePattern: '225/*R17',
  basePriceCents: 15_000,
  perKmCents: 124.27,
};
const SAMPLE = {
  text: 'I need two new tires, 225/45R17',
  zip: '78745',
  installPlace: 'home',
  language: 'en',
};

async function createShopWithRule(ruleFields, shopFields) {
  const server = createTestServer();
  const [{ customer }, { shop, admin }] = await Promise.all([
    insertCustomer(server.context),
    insertShop(server.context, shopFields),
  ]);
  const { id: ruleId } = await insertRule(server.context, shop.id, ruleFields);
  return {
    server,
    shop,
    ruleId,
    testRule: (sampleFields) =>
      server.call(admin, 'testRule', { ...SAMPLE, ...sampleFields, ruleId }),
    enableRule: () => server.call(admin, 'enableRule', { ruleId }),
    requestQuotes: async (requestFields) =>
      server.readCollection(
        `requests/${await sendRequest(server, customer, requestFields)}/quotes`,
      ),
  };
}

test('a request gets the price and slot that the test of its text showed', async () => {
  const { testRule, enableRule, requestQuotes } = await createShopWithRule({
    ...TIRE_RULE,
    isTested: false,
  });
  const { outcome } = await testRule();
  await enableRule();
  const quotes = await requestQuotes({
    category: 'tire_replacement',
    tires: [{ tireSize: '225 45 17', quantity: 2 }],
    installPlace: 'home',
  });
  expect(outcome.priceCents - outcome.travelCents).toBe(30_000);
  expect(quotes).toMatchObject([
    {
      source: 'rule',
      note: 'Front pads',
      priceCents: outcome.priceCents,
      slotStart: outcome.slotStart,
    },
  ]);
});

test('a rule whose terms changed after its test cannot be enabled', async () => {
  const { server, shop, ruleId, testRule, enableRule } = await createShopWithRule({
    isTested: false,
  });
  await testRule();
  await server.context.db
    .doc(`shops/${shop.id}/autoQuoteRules/${ruleId}`)
    .update({ basePriceCents: 100 });
  await expect(enableRule()).rejects.toThrow('leads.errors.ruleUntested');
});

test.each([
  ['category', { text: 'My brakes squeal' }, {}],
  ['zip', { zip: '78701' }, {}],
  ['place', {}, { vanCount: 0 }],
  ['slot', {}, { hours: Array(7).fill(null) }],
])('a test reports the mismatch "%s"', async (mismatch, sampleFields, shopFields) => {
  const { testRule } = await createShopWithRule(TIRE_RULE, shopFields);
  expect((await testRule(sampleFields)).outcome).toEqual({ mismatch });
});

test('a rule that is switched off sends no quote', async () => {
  const { requestQuotes } = await createShopWithRule({ enabled: false });
  expect(await requestQuotes()).toEqual([]);
});

test('a shop sends one quote when two rules match and the call is repeated', async () => {
  const { server, shop, requestQuotes } = await createShopWithRule();
  await insertRule(server.context, shop.id, { basePriceCents: 17_500 });
  await requestQuotes({ requestId: 'repeated' });
  expect(await requestQuotes({ requestId: 'repeated' })).toMatchObject([{ priceCents: 17_500 }]);
  expect((await server.readDocument('requests/repeated')).sentQuotes).toHaveLength(1);
});
