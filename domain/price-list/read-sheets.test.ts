import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';

import { buildRowsXml, buildWorkbook } from '@/test/support/readers/workbook';

import { readSheets } from './read-sheets';
import { MAX_PRICE_LIST_BYTES, MAX_PRICE_LIST_ROWS } from './sheet';

const HEADERS = ['Size', 'Brand', 'Model', 'Price'];
const CELLS = ['205/55R16', 'Acme', 'Été', '89.50'];
const CSV = `${HEADERS.join()}\n${CELLS.join()}\n`;

function buildCsv(rowCount: number): Uint8Array {
  return strToU8(`${HEADERS.join()}\n${`${CELLS.join()}\n`.repeat(rowCount)}`);
}

describe('readSheets with delimited text', () => {
  it.each([
    ['commas', CSV],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['padded cells', CSV.replaceAll(',', ' , ')],
    ['a byte-order mark', `\ufeff${CSV}`],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['CR', CSV.replaceAll('\n', '\r')],
    ['empty rows', CSV.replaceAll('\n', '\n\n,,,\n')],
    ['a title with another delimiter', `Tires, prices, stock\n\n${CSV.replaceAll(',', ';')}`],
  ])('reads the same cells with %s', async (_variant, text) => {
    expect(await readSheets(strToU8(text))).toMatchObject({
      sheets: [{ headers: HEADERS, rows: [{ cells: CELLS }] }],
    });
  });

  it('counts title rows and empty rows in row numbers', async () => {
    expect(await readSheets(strToU8(`Price list\n\n${CSV}`))).toMatchObject({
      sheets: [{ rows: [{ rowNumber: 4 }] }],
    });
  });

  it('keeps the first row of a file with no header', async () => {
    expect(await readSheets(strToU8(CELLS.join()))).toMatchObject({
      sheets: [{ headers: ['', '', '', ''], rows: [{ cells: CELLS }] }],
    });
  });

  it.each([
    ['Latin-1', Buffer.from(CSV, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
    ['UTF-16 with no byte-order mark', Buffer.from(HEADERS.join(), 'utf16le')],
  ])('rejects %s by naming the encoding', async (_encoding, bytes) => {
    expect(await readSheets(bytes)).toEqual({ problem: 'not-utf8' });
  });

  it('rejects an unclosed quote with its row number', async () => {
    expect(await readSheets(strToU8(`${CSV}205/60R16,Acme,"Tour,90\n${CELLS.join()}`))).toEqual({
      problem: 'quotes-unbalanced',
      rowNumber: 3,
    });
  });

  it.each(['', HEADERS.join()])('rejects "%s" as having no rows', async (text) => {
    expect(await readSheets(strToU8(text))).toEqual({ problem: 'no-rows' });
  });

  it('accepts the maximum row count', async () => {
    expect(await readSheets(buildCsv(MAX_PRICE_LIST_ROWS))).toHaveProperty(
      'sheets.0.rows.length',
      MAX_PRICE_LIST_ROWS,
    );
  });

  it('rejects one row more than the maximum', async () => {
    expect(await readSheets(buildCsv(MAX_PRICE_LIST_ROWS + 1))).toEqual({
      problem: 'too-many-rows',
    });
  });

  it('rejects millions of blank lines between rows without parsing them', async () => {
    const bytes = strToU8(`${CSV}${'\n'.repeat(2_000_000)}${CELLS.join()}`);
    expect(await readSheets(bytes)).toEqual({ problem: 'too-many-rows' });
  });

  it('ignores any number of blank lines at the end', async () => {
    const bytes = strToU8(CSV + '\r\n'.repeat(1_000_000));
    expect(await readSheets(bytes)).toEqual(await readSheets(strToU8(CSV)));
  });

  it('rejects one byte more than the maximum', async () => {
    expect(await readSheets(new Uint8Array(MAX_PRICE_LIST_BYTES + 1))).toEqual({
      problem: 'file-too-large',
    });
  });
});

describe('readSheets with a workbook', () => {
  const rowsXml = buildRowsXml([HEADERS, CELLS]);

  it('reads every sheet that holds data', async () => {
    const sheet = { headers: HEADERS, rows: [{ rowNumber: 2, cells: CELLS }] };
    expect(
      await readSheets(buildWorkbook({ Summer: rowsXml, Empty: '', Winter: rowsXml })),
    ).toEqual({
      sheets: [
        { name: 'Summer', ...sheet },
        { name: 'Winter', ...sheet },
      ],
    });
  });

  it.each([
    [114.96999999999998, '114.97'],
    [89.995, '89.9950'],
    [1200, '1200'],
  ])('writes the numeric cell %d unambiguously', async (price, expected) => {
    const workbook = buildWorkbook({
      Prices: buildRowsXml([
        ['Size', 'Price'],
        ['205/55R16', price],
      ]),
    });
    expect(await readSheets(workbook)).toHaveProperty('sheets.0.rows.0.cells.1', expected);
  });

  it('leaves out a sheet of notes', async () => {
    const notesXml = buildRowsXml([['Read me'], ['Prices change monthly']]);
    expect(await readSheets(buildWorkbook({ Notes: notesXml, Prices: rowsXml }))).toMatchObject({
      sheets: [{ name: 'Prices' }],
    });
  });

  it('rejects a small file that unpacks huge', async () => {
    const workbook = buildWorkbook({ Prices: ' '.repeat(50 * 1024 * 1024) });
    expect(await readSheets(workbook)).toEqual({ problem: 'workbook-too-large' });
  });

  it.each([
    ['a stray value', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
    ['a stray value in prefixed tags', '<x:row><x:c r="XFD1048576"><x:v>1</x:v></x:c></x:row>'],
    ['a corrupt number on an empty row', '<row r="999999999"/>'],
  ])('rejects %s that makes the grid huge', async (_cause, strayXml) => {
    expect(await readSheets(buildWorkbook({ Prices: rowsXml + strayXml }))).toEqual({
      problem: 'workbook-too-large',
    });
  });

  it('reads a sheet whose formatting reaches its last cell', async () => {
    const formattedRow = '<row r="1048576"><c r="XFC1048576"></c><c r="XFD1048576"/></row>';
    expect(await readSheets(buildWorkbook({ Prices: rowsXml + formattedRow }))).toMatchObject({
      sheets: [{ rows: [{ cells: CELLS }] }],
    });
  });

  it('rejects a long shared string that repeats past the text limit', async () => {
    const sharedRowsXml = buildRowsXml(Array(2000).fill([{ sharedStringIndex: 0 }]));
    const workbook = buildWorkbook({ Prices: sharedRowsXml }, ['x'.repeat(32_767)]);
    expect(await readSheets(workbook)).toEqual({ problem: 'workbook-too-large' });
  });

  it('rejects more than 1,000 sheets', async () => {
    const sheets = Array.from({ length: 1001 }, (_, index) => [`Sheet${index}`, rowsXml]);
    expect(await readSheets(buildWorkbook(Object.fromEntries(sheets)))).toEqual({
      problem: 'workbook-too-large',
    });
  });

  it('rejects too many rows', async () => {
    const rows = Array.from({ length: MAX_PRICE_LIST_ROWS * 2 }, () => [1]);
    expect(await readSheets(buildWorkbook({ Prices: buildRowsXml(rows) }))).toEqual({
      problem: 'too-many-rows',
    });
  });

  it('rejects a truncated file', async () => {
    expect(await readSheets(buildWorkbook({ Prices: rowsXml }).slice(0, 200))).toEqual({
      problem: 'workbook-unreadable',
    });
  });

  it('rejects the xls format', async () => {
    expect(await readSheets(Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1))).toEqual({
      problem: 'format-unsupported',
    });
  });
});
