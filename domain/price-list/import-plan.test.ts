import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildTirePrice } from '@/dev/sample-data/build-records';
import type { TirePrice } from '../tires/tire-price';
import { applyImportedRows } from './edit-prices';
import { getImportFormValues, importFormSchema } from './import-form';
import { planImport } from './import-plan';
import type { PriceListRow } from './price-list-row';
import { MAX_PRICES_PER_SIZE } from './price-list-totals';
import { getTireKey } from './tire-key';

const anyPrices = fc.uniqueArray(
  fc
    .record({
      tireSize: fc.constantFrom('205/55R16', '225/45R17'),
      model: fc.constantFrom('A', 'B', 'C'),
      unitPrice: fc.constantFrom(9000, 9900),
      stock: fc.nat(8),
      reserved: fc.nat(4),
    })
    .map((fields) => buildTirePrice({ ...fields, stock: fields.stock + fields.reserved })),
  { selector: getTireKey },
);

function planRows(prices: TirePrice[], rows: PriceListRow[]) {
  return planImport(prices, {
    accepted: rows.map((row, rowNumber) => ({ row, rowNumber })),
    skipped: [],
  });
}

function importRows(prices: TirePrice[], rows: PriceListRow[]) {
  return applyImportedRows(prices, planRows(prices, rows).batches.flat(), {
    shopId: 'shop',
    createId: randomUUID,
  });
}

function buildRows(tireSize: string, rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildTirePrice({ tireSize, model: `M${index}` }),
  );
}

test('a second import of the same rows has nothing to send', () => {
  fc.assert(
    fc.property(anyPrices, anyPrices, (prices, rows) => {
      expect(planRows(importRows(prices, rows), rows).batches).toEqual([]);
    }),
  );
});

test('an import keeps every ID and reservation, with stock to cover it', () => {
  fc.assert(
    fc.property(anyPrices, anyPrices, (prices, rows) => {
      const result = importRows(prices, rows);
      expect(result.slice(0, prices.length)).toMatchObject(
        prices.map(({ id, reserved }) => ({ id, reserved })),
      );
      expect(result.filter(({ stock, reserved }) => stock < reserved)).toEqual([]);
    }),
  );
});

test('batches hold whole sizes up to the row limit of a call', () => {
  const rows = [
    ...buildRows('205/55R16', 600),
    ...buildRows('215/55R16', 400),
    ...buildRows('225/55R16', 1),
  ];
  expect(planRows([], rows).batches.map((batch) => batch.length)).toEqual([1000, 1]);
});

test('one change in each of two large sizes takes two calls', () => {
  const prices = [...buildRows('205/55R16', 600), ...buildRows('215/55R16', 600)];
  const rows = [prices[0], prices[600]].map((price) => ({ ...price, unitPrice: 9900 }));
  expect(planRows(prices, rows).batches.map((batch) => batch.length)).toEqual([1, 1]);
});

test('a plan that overfills a size is refused before anything is sent', () => {
  const prices = buildRows('225/45R17', MAX_PRICES_PER_SIZE);
  expect(() => planRows(prices, [buildTirePrice()])).toThrow('prices.errors.tooManyInSize');
});

test.each([
  { columns: {} },
  {
    sheetIndex: 0,
    columns: { brand: null },
    markupPercent: 0,
    defaultStock: 0,
    defaultFittingFee: 0,
  },
  {
    columns: { price: 3 },
    markupPercent: 12.5,
    decimalSeparator: ',' as const,
    extraBrands: ['Acme', 'Big Bear'],
  },
])('the remembered choices %j pass through the form unchanged', (choices) => {
  expect(importFormSchema.parse(getImportFormValues(choices))).toStrictEqual(choices);
});
