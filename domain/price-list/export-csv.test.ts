import fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';

import { MAX_PRICE_CENTS } from '@/domain/common/limits';
import { TIRE_SEASONS } from '@/domain/tires/tire-season';

import { exportPriceListCsv } from './export-csv';
import { MAX_TIRE_STOCK, type PriceListRow } from './price-list-row';
import { readPriceList } from './read-price-list';
import { readSheets } from './read-sheets';
import { getTireKey } from './tire-key';

const ROW: PriceListRow = {
  tireSize: '205/55R16',
  brand: 'Acme',
  model: 'Tour',
  unitPrice: 9000,
  fittingFee: null,
  stock: 8,
  season: null,
  loadIndex: null,
  speedRating: null,
  runFlat: false,
};

const anyName = fc.oneof(
  fc.stringMatching(/^[!-~]{1,12}( [!-~]{1,12})?$/),
  fc.constantFrom(
    '=1+1',
    "'quoted",
    '007',
    'Winter RFT',
    'Tour 215/60R16 95H',
    'Trailer',
    'Été; "轮胎"',
  ),
);

const anyRow: fc.Arbitrary<PriceListRow> = fc.record({
  tireSize: fc.constantFrom('205/55R16', 'LT245/75R16', 'T125/70R16', '235/65R16C', '225/70R19.5'),
  brand: anyName,
  model: anyName,
  unitPrice: fc.integer({ min: 1, max: MAX_PRICE_CENTS }),
  fittingFee: fc.option(fc.nat(MAX_PRICE_CENTS)),
  stock: fc.nat(MAX_TIRE_STOCK),
  season: fc.option(fc.constantFrom(...TIRE_SEASONS)),
  loadIndex: fc.constantFrom(null, '91', '120/116'),
  speedRating: fc.constantFrom(null, 'H', 'R', 'Y'),
  runFlat: fc.boolean(),
});

describe('exportPriceListCsv', () => {
  it('reads back as the same rows', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(anyRow, { minLength: 1, selector: getTireKey }),
        async (rows) => {
          const file = await readSheets(Buffer.from(exportPriceListCsv(rows)));
          assert('sheets' in file);
          expect(await readPriceList(file.sheets)).toEqual({
            accepted: rows.map((row, index) => ({ rowNumber: index + 2, row })),
            skipped: [],
          });
        },
      ),
      { numRuns: 300 },
    );
  });

  it.each(['=1+1', '+1', '-2+3', '@SUM(A1)', '007', '1-2', '1E5'])(
    'marks the model %s as text',
    (model) => {
      expect(exportPriceListCsv([{ ...ROW, model }])).toContain(`,'${model},`);
    },
  );
});
