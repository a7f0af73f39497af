import fc from 'fast-check';
import Papa from 'papaparse';
import { assert, describe, expect, it } from 'vitest';

import { getLayoutKey, type ImportChoices } from './import-choices';
import { priceListRowSchema } from './price-list-row';
import { readPriceList, type PriceListResult } from './read-price-list';
import { readSheets } from './read-sheets';
import type { Sheet } from './sheet';

const HEADER = 'Size,Brand,Model,Price,Stock';
const TIRE = '205/55R16,Acme,Tour';

async function readCsvSheets(lines: string[]): Promise<Sheet[]> {
  const file = await readSheets(Buffer.from(lines.join('\n')));
  assert('sheets' in file);
  return file.sheets;
}

async function readCsv(lines: string[], choices?: ImportChoices): Promise<PriceListResult> {
  return readPriceList(await readCsvSheets(lines), choices);
}

describe('readPriceList rows', () => {
  it('reads every field from its own column', async () => {
    const result = await readCsv([
      `${HEADER},Install,Season,Load/Speed,Run Flat`,
      'p205 55 16,Acme,Tour,$89.50,12,20,All Season,91v,Y',
    ]);
    const row = {
      tireSize: '205/55R16',
      brand: 'Acme',
      model: 'Tour',
      unitPrice: 8950,
      fittingFee: 2000,
      stock: 12,
      season: 'all_season',
      loadIndex: '91',
      speedRating: 'V',
      runFlat: true,
    };
    expect(result).toEqual({ accepted: [{ rowNumber: 2, row }], skipped: [] });
  });

  it.each([
    [',205,55,16', '205/55R16'],
    ['P,205.0,55.0,R16', '205/55R16'],
    ['LT,245,75,16', 'LT245/75R16'],
    [',235,65,16C', '235/65R16C'],
  ])('reads the size columns "%s"', async (cells, tireSize) => {
    const result = await readCsv([
      'Type,Width,Ratio,Rim,Brand,Model,Price,Qty',
      `${cells},Acme,Tour,90,4`,
    ]);
    expect(result).toMatchObject({ accepted: [{ row: { tireSize } }] });
  });

  it.each([
    [
      'Kumho Solus TA51a All-Season Radial Tire - 205/55R16 91H',
      {
        brand: 'Kumho',
        model: 'Solus TA51a',
        season: 'all_season',
        loadIndex: '91',
        speedRating: 'H',
      },
    ],
    [
      'LT245/75R16/E 120/116S GT Radial Adventuro',
      { tireSize: 'LT245/75R16', brand: 'GT Radial', model: 'Adventuro', loadIndex: '120/116' },
    ],
    [
      'Tire 225/45R18W Pirelli P Zero RFT',
      { brand: 'Pirelli', model: 'P Zero RFT', speedRating: 'W', runFlat: true },
    ],
    ['Pirelli Corsa 245/35R19 (93Y)XL', { loadIndex: '93', speedRating: 'Y' }],
    ['Hankook Dynapro RF10 265/70R17', { model: 'Dynapro RF10', runFlat: false, season: null }],
  ])('reads the description "%s"', async (description, row) => {
    expect(await readCsv(['Description,Price,Qty', `${description},90,4`])).toMatchObject({
      accepted: [{ row }],
    });
  });

  it('reads a list with no model column', async () => {
    expect(await readCsv(['Size,Brand,Price,Qty', '205/55R16,Acme,90,4'])).toMatchObject({
      accepted: [{ row: { brand: 'Acme', model: '' } }],
    });
  });

  it('skips a row that has no model to tell it from an earlier one', async () => {
    expect(await readCsv([HEADER, '205/55R16,Acme,,90,4', '205/55R16,Acme,,120,4'])).toMatchObject({
      skipped: [{ rowNumber: 3, reason: 'model-not-found' }],
    });
  });

  it.each([
    ['a model cell that repeats the brand', 'Size,Brand,Model', '205/55R16,Kumho,KUMHO Tour'],
    ['one column for both', 'Size,Brand/Model', '205/55R16,Kumho Tour'],
    [
      "a list that names the tire's car",
      'Make,Model,Size,Brand,Pattern',
      'Ford,Focus,205/55R16,Kumho,Tour',
    ],
    [
      'a web shop export',
      'SKU,Name,Description,Brand,Width,Ratio,Rim',
      'KU-2055516,Tour,A quiet ride. Size: 205/55R16,Kumho,205,55,16',
    ],
  ])('reads brand and model from %s', async (_, headers, cells) => {
    expect(await readCsv([`${headers},Price,Qty`, `${cells},90,4`])).toMatchObject({
      accepted: [{ row: { brand: 'Kumho', model: 'Tour' } }],
    });
  });

  it('reads T and F in a run-flat column', async () => {
    expect(
      await readCsv([`${HEADER},Run Flat`, `${TIRE},120,4,T`, `${TIRE},90,4,F`]),
    ).toMatchObject({
      accepted: [{ row: { runFlat: true } }, { row: { runFlat: false } }],
    });
  });

  it('takes brand and season from a section title', async () => {
    const result = await readCsv([
      'Size,Model,Price,Qty',
      'Nokian winter tires',
      '205/55R16,Nordman,90,4',
    ]);
    expect(result).toMatchObject({ accepted: [{ row: { brand: 'Nokian', season: 'winter' } }] });
  });

  it.each([
    ['20+', 20],
    ['>20', 20],
    ['4 pcs', 4],
    ['4.0', 4],
    ['Out of stock', 0],
    ['"1,200"', 1200],
  ])('reads the stock %s', async (cell, stock) => {
    expect(await readCsv([HEADER, `${TIRE},89.50,${cell}`])).toMatchObject({
      accepted: [{ row: { stock } }],
    });
  });

  it('reads thousands by the decimal separator of the other prices', async () => {
    const result = await readCsv([
      'Size;Brand;Model;Price;Stock',
      '205/55R16;Acme;Tour;89,50;4',
      '305/35R24;Acme;Tour;1.234;4',
    ]);
    expect(result).toMatchObject({
      accepted: [{ row: { unitPrice: 8950 } }, { row: { unitPrice: 123_400 } }],
    });
  });

  it.each([
    ['heading', 'Passenger tires'],
    ['heading', HEADER],
    ['total', 'Total,,,900,40'],
    ['extra-cells', `${TIRE},1,249.99,4`],
    ['size-not-found', ',Acme,Valve stem,2,40'],
    ['size-invalid', '205/55,Acme,Tour,90,4'],
    ['size-unsupported', '33x12.50R20,Acme,Mud,90,4'],
    ['size-out-of-range', '145/80R12,Acme,Tour,90,4'],
    ['brand-not-recognized', '205/55R16,,T100,90,4'],
    ['brand-not-recognized', '205/55R16,,Grand Tour,90,4'],
    ['name-too-long', `${TIRE}${'r'.repeat(80)},90,4`],
    ['price-missing', `${TIRE},,4`],
    ['price-invalid', `${TIRE},Call,4`],
    ['price-invalid', `${TIRE},-90,4`],
    ['price-ambiguous', `${TIRE},1.234,4`],
    ['price-zero', `${TIRE},0.00,4`],
    ['price-too-large', `${TIRE},2055516,4`],
    ['stock-missing', `${TIRE},90,`],
    ['stock-invalid', `${TIRE},90,2.5`],
    ['duplicate', '2156016,ACME,city  2,95,8'],
  ])('skips a row as %s: %s', async (reason, line) => {
    expect(await readCsv([HEADER, '215/60R16,Acme,City2,89.50,4', line])).toMatchObject({
      accepted: [{ rowNumber: 2 }],
      skipped: [{ rowNumber: 3, reason }],
    });
  });

  it('does not list a trailer tire under a passenger size', async () => {
    const result = await readCsv(['Name,Price,Qty', 'Carlisle Trail Trailer Tire 205/75R15,60,4']);
    expect(result).toMatchObject({ skipped: [{ reason: 'size-prefix-missing' }] });
  });

  it('either skips a row with arbitrary cells or reads it as a valid row', async () => {
    const anyCell = fc.oneof(fc.string(), fc.nat().map(String));
    await fc.assert(
      fc.asyncProperty(fc.array(anyCell, { minLength: 6, maxLength: 6 }), async (cells) => {
        const result = await readCsv([
          `${HEADER},Fitting,Load/Speed`,
          `${TIRE},90,4,20,91V`,
          Papa.unparse([['215/60R16', ...cells]]),
        ]);
        assert('accepted' in result);
        expect(result.accepted.length + result.skipped.length).toBe(2);
        for (const { row } of result.accepted) expect(priceListRowSchema.parse(row)).toEqual(row);
      }),
    );
  });
});

describe('readPriceList choices', () => {
  it('takes the selling price beside a cost without asking', async () => {
    const result = await readCsv(['Size,Brand,Model,Cost Price,Retail,Stock', `${TIRE},60,90,4`]);
    expect(result).toMatchObject({ accepted: [{ row: { unitPrice: 9000 } }] });
  });

  it.each([
    ['MSRP,Sale Price,Stock', 'price', 'several'],
    ['Weight,Dealer Price,Stock', 'price', 'only-cost'],
    ['Weight,Installed Price,Stock', 'price', 'unclear'],
    ['Weight,Tier A,Stock', 'price', 'not-found'],
    ['Price,Qty East,Qty West', 'stock', 'several'],
  ])('asks about the columns %s', async (headers, field, cause) => {
    expect(await readCsv([`Size,Brand,Model,${headers}`, `${TIRE},99,90,4`])).toMatchObject({
      openChoices: [{ kind: 'column', field, cause }],
    });
  });

  it('recognizes a cost in a header of two rows', async () => {
    expect(await readCsv([',,,Dealer,', HEADER, `${TIRE},60,4`])).toMatchObject({
      openChoices: [{ cause: 'only-cost' }],
    });
  });

  it('does not fall back to the cost when the price cell is empty', async () => {
    const result = await readCsv([
      `${HEADER},Cost`,
      '215/60R16,Acme,Tour,90,4,60',
      `${TIRE},,4,60`,
    ]);
    expect(result).toMatchObject({ skipped: [{ reason: 'price-missing' }] });
  });

  it('asks for a markup when a cost is chosen as the price', async () => {
    const result = await readCsv(['Size,Brand,Model,Cost,Stock', `${TIRE},60,4`], {
      columns: { price: 3 },
    });
    expect(result).toEqual({ openChoices: [{ kind: 'markup', header: 'Cost' }] });
  });

  it('applies a markup to the price alone, rounding half a cent up', async () => {
    const result = await readCsv([`${HEADER},Fitting`, `${TIRE},60.10,4,20`], {
      markupPercent: 15,
    });
    expect(result).toMatchObject({ accepted: [{ row: { unitPrice: 6912, fittingFee: 2000 } }] });
  });

  it('asks for a default when there is no stock column', async () => {
    expect(await readCsv(['Size,Brand,Model,Price', `${TIRE},90`])).toMatchObject({
      openChoices: [{ kind: 'default-stock' }],
    });
  });

  it('applies defaults only to empty cells', async () => {
    const result = await readCsv(
      [`${HEADER},Fitting`, `${TIRE},90,,`, '215/60R16,Acme,Tour,90,0,0'],
      { defaultStock: 8, defaultFittingFee: 2500 },
    );
    expect(result).toMatchObject({
      accepted: [{ row: { stock: 8, fittingFee: 2500 } }, { row: { stock: 0, fittingFee: 0 } }],
    });
  });

  it('reads an ambiguous price by the chosen decimal separator', async () => {
    const result = await readCsv([HEADER, `${TIRE},89.500,4`], { decimalSeparator: '.' });
    expect(result).toMatchObject({ accepted: [{ row: { unitPrice: 8950 } }] });
  });

  it('reads unknown headers by the chosen columns', async () => {
    const result = await readCsv(['A,B,C,D,E', `${TIRE},90,4`], {
      columns: { size: 0, brand: 1, model: 2, price: 3, stock: 4 },
    });
    expect(result).toMatchObject({
      accepted: [{ row: { brand: 'Acme', model: 'Tour', unitPrice: 9000, stock: 4 } }],
      skipped: [],
    });
  });

  describe('with several sheets', () => {
    const sheets = ['90', '120'].map((price, index) => ({
      name: `Sheet${index + 1}`,
      headers: HEADER.split(','),
      rows: [{ rowNumber: 2, cells: [...TIRE.split(','), price, '4'] }],
    }));

    it('asks for the sheet', async () => {
      expect(await readPriceList(sheets)).toMatchObject({
        openChoices: [{ kind: 'sheet', options: [{ name: 'Sheet1' }, { name: 'Sheet2' }] }],
      });
    });

    it('reads the chosen sheet', async () => {
      expect(await readPriceList(sheets, { sheetIndex: 1 })).toMatchObject({
        accepted: [{ row: { unitPrice: 12_000 } }],
      });
    });
  });
});

describe('getLayoutKey', () => {
  it('ignores rows, titles and letter case', async () => {
    const first = await readCsvSheets([HEADER, `${TIRE},90,4`]);
    const second = await readCsvSheets(['March', HEADER.toUpperCase(), `${TIRE},95,8`]);
    expect(getLayoutKey(first)).toBe(getLayoutKey(second));
  });

  it('changes when columns move', async () => {
    const first = await readCsvSheets([HEADER, `${TIRE},90,4`]);
    const second = await readCsvSheets(['Size,Brand,Model,Stock,Price', `${TIRE},4,90`]);
    expect(getLayoutKey(first)).not.toBe(getLayoutKey(second));
  });
});

describe('readPriceList brands in descriptions', () => {
  const LINES = [
    'Description,Price,Stock',
    '195/65R15 Snow Grip Satoya,90,4',
    '205/75R15 Safari 540,90,4',
    '205/55R16 Big Bear Trail,90,4',
  ];

  it('never takes a first word for the brand', async () => {
    expect(await readCsv(LINES)).toMatchObject({
      accepted: [{ row: { brand: 'Satoya', model: 'Snow Grip' } }],
      skipped: [{ reason: 'brand-not-recognized' }, { reason: 'brand-not-recognized' }],
    });
  });

  it('does not take the word for studded as a model', async () => {
    expect(await readCsv([LINES[0] ?? '', 'Автошина 185/70 R14 Hankook шип.,90,4'])).toMatchObject({
      accepted: [{ row: { brand: 'Hankook', model: '' } }],
    });
  });

  it('applies the default brand only to rows that name none', async () => {
    expect(await readCsv(LINES, { defaultBrand: 'Acme' })).toMatchObject({
      accepted: [{ row: { brand: 'Satoya' } }, { row: { brand: 'Acme', model: 'Safari 540' } }, {}],
    });
  });

  it('finds a brand that the admin has named', async () => {
    expect(await readCsv(LINES, { extraBrands: ['big bear'] })).toMatchObject({
      accepted: [{}, { row: { brand: 'Big Bear', model: 'Trail' } }],
    });
  });
});
