import { expect, it } from 'vitest';
import { buildShop } from '@/dev/sample-data/build-records';
import { getServicePrices } from './service-price';

function getPrices(shopOverrides) {
  const shop = buildShop({ calloutCents: 3500, ...shopOverrides });
  return getServicePrices(shop, { title: 'Oil change', priceCents: 8900 });
}

it('adds one callout at home or at work', () => {
  expect(getPrices({})).toEqual({ lowestCents: 8900, mobileCents: 12_400, variesByPlace: true });
});

it('never shows a price without the callout for a shop with no bays', () => {
  expect(getPrices({ bayCount: 0 })).toMatchObject({ lowestCents: 12_400, variesByPlace: false });
});

it.each([{ vanCount: 0 }, { calloutCents: 0 }])('has a single price with %j', (shopOverrides) => {
  expect(getPrices(shopOverrides)).toMatchObject({ lowestCents: 8900, variesByPlace: false });
});
