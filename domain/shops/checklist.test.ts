import { expect, test } from 'vitest';
import { buildShop } from '@/dev/sample-data/build-records';
import { listChecklistSteps } from './checklist';

test.each([
  [[], {}, {}],
  [['coverage'], { coverageZips: [] }, {}],
  [['hours'], { hours: Array(7).fill(null) }, {}],
  [['payment'], { payOnDayAllowed: false }, {}],
  [[], { payOnDayAllowed: false }, { hasPaymentGateway: true }],
  [['tirePrices'], {}, { hasTirePrices: false }],
  [['servicePages'], { kinds: ['repair' as const] }, { hasTirePrices: false }],
])('the open steps are %j for %j %j', (expectedIds, shopOverrides, snapshotOverrides) => {
  const steps = listChecklistSteps({
    shop: buildShop(shopOverrides),
    hasPaymentGateway: false,
    hasTirePrices: true,
    hasServicePages: false,
    ...snapshotOverrides,
  });
  expect(steps.filter(({ isDone }) => !isDone).map(({ id }) => id)).toEqual(expectedIds);
});
