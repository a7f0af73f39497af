import { expect, test } from 'vitest';
import { buildTirePrice } from '@/dev/sample-data/build-records';
import { indexPrices, isLowOnStock, searchPrices } from './search-prices';

const index = indexPrices([
  buildTirePrice({ id: 'truck', tireSize: 'LT245/75R16', brand: 'Kumho', model: 'Road Venture' }),
  buildTirePrice({ id: 'suv', tireSize: '245/75R16', brand: 'Kumho', model: 'Crugen' }),
  buildTirePrice({ id: 'sport', tireSize: '225/45R17', brand: 'Michelin' }),
]);

test.each([
  ['', ['sport', 'suv', 'truck']],
  ['2457516', ['suv']],
  ['lt245/75/16', ['truck']],
  ['245/7', ['suv', 'truck']],
  ['22545', ['sport']],
  ['lt2457', ['truck']],
  ['KUM road', ['truck']],
  ['michelin 225 45 17', ['sport']],
  ['michelin 245/75R16', []],
])('%j finds %j', (query, expectedIds) => {
  expect(searchPrices(index, query).map(({ id }) => id)).toEqual(expectedIds);
});

test('reserved tires do not count toward a full set', () => {
  expect([0, 1].map((reserved) => isLowOnStock(buildTirePrice({ stock: 4, reserved })))).toEqual([
    false,
    true,
  ]);
});
