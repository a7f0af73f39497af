import { describe, expect, it } from 'vitest';

import { diffPriceList } from './diff-price-list';
import type { PriceListRow } from './price-list-row';

const ROW: PriceListRow = {
  tireSize: '205/55R16',
  brand: 'Acme',
  model: 'Tour',
  unitPrice: 9000,
  fittingFee: 2000,
  stock: 8,
  season: 'winter',
  loadIndex: null,
  speedRating: null,
  runFlat: false,
};
const CURRENT = { ...ROW, reserved: 4 };

describe('diffPriceList', () => {
  it('adds a tire that is not listed yet', () => {
    const imported = { ...ROW, model: 'Sport' };
    expect(diffPriceList([CURRENT], [imported])).toEqual({
      added: [imported],
      changed: [],
      unchanged: [],
    });
  });

  it.each([{ unitPrice: 9500 }, { fittingFee: 0 }, { stock: 5 }, { season: 'summer' as const }])(
    'changes %j and keeps the other fields',
    (change) => {
      const imported = { ...ROW, ...change };
      expect(diffPriceList([CURRENT], [imported]).changed).toEqual([
        { before: CURRENT, after: { ...CURRENT, ...change }, imported },
      ]);
    },
  );

  it.each([{}, { brand: 'ACME' }, { fittingFee: null }, { season: null }])(
    'sees no change in a repeat import with %j',
    (change) => {
      expect(diffPriceList([CURRENT], [{ ...ROW, ...change }])).toEqual({
        added: [],
        changed: [],
        unchanged: [CURRENT],
      });
    },
  );
});
