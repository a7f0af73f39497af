import { expect, it } from 'vitest';
import { buildShop } from '@/dev/sample-data/build-records';
import { selectProviders, summarizeProvider } from './provider';

function buildProvider(id, distanceKm, overrides = {}) {
  return { ...summarizeProvider(buildShop({ id, ...overrides })), distanceKm };
}

const PROVIDERS = [
  buildProvider('established', 9, { rating: 4.9, ratingCount: 100 }),
  buildProvider('vanOnly', 5, { bayCount: 0, rating: 5, ratingCount: 1 }),
  buildProvider('bayOnly', 1, { vanCount: 0 }),
];

function selectIds(providers, refinements) {
  return selectProviders(providers, refinements).map(({ id }) => id);
}

it('lists the nearest first', () => {
  expect(selectIds(PROVIDERS, [])).toEqual(['bayOnly', 'vanOnly', 'established']);
});

it('can omit shops without a van', () => {
  expect(selectIds(PROVIDERS, ['mobile'])).toEqual(['vanOnly', 'established']);
});

it('ranks many high ratings above a single perfect one', () => {
  expect(selectIds(PROVIDERS, ['bestRated'])).toEqual(['established', 'vanOnly', 'bayOnly']);
});

it('breaks a tie in distance by rating', () => {
  const providers = [
    buildProvider('low', 0, { rating: 2, ratingCount: 9 }),
    buildProvider('high', 0, { rating: 4, ratingCount: 9 }),
  ];
  expect(selectIds(providers, [])).toEqual(['high', 'low']);
});
