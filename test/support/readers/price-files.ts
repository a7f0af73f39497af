import escapeHtml from 'escape-html';
import fc from 'fast-check';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { readPriceList } from '@/domain/price-list/read-price-list';
import { readSheets } from '@/domain/price-list/read-sheets';
import {
  MAX_CELL_LENGTH,
  MAX_COLUMN_COUNT,
  MAX_PRICE_LIST_BYTES,
  MAX_PRICE_LIST_ROWS,
} from '@/domain/price-list/sheet';
import { generateLongText, generateText, SIZE_FRAGMENTS } from './texts';
import { buildRowsXml, buildWorkbook, buildWorkbookEntries, zipEntries } from './workbook';

const HEADERS = ['Size', 'Brand', 'Description', 'Price', 'Stock'];
const CELLS = ['225/45R17', 'Kumho', 'Solus 94W', '89.50', '4'];
const CELL_FRAGMENTS = [...SIZE_FRAGMENTS, 'Michelin', 'Price', '1,234', ' tire', '94W'];
const XML_FRAGMENTS = ['<', '>', '"', '&', '</row>', '<c>', '<v>', '99999999', 'ZZZZ', '-', ''];

const columnIndex = fc.nat(CELLS.length - 1);

/** A NUL would get the whole file refused before any cell is read. */
function generateCell(length) {
  return generateLongText(CELL_FRAGMENTS, length).map((text) => text.replaceAll('\0', ' '));
}

function formatLine(cells) {
  return `${Papa.unparse([cells])}\n`;
}

/** Repeats `line` between `start` and `end` as often as the row and byte limits allow. */
function fillCsv(start, line, end = '') {
  const freeBytes = MAX_PRICE_LIST_BYTES - Buffer.byteLength(start + end);
  const lineCount = Math.min(MAX_PRICE_LIST_ROWS - 1, freeBytes / Buffer.byteLength(line));
  return strToU8(start + line.repeat(lineCount) + end);
}

function fillWorkbook(cells, sharedStrings) {
  const rows = [HEADERS, ...Array(MAX_PRICE_LIST_ROWS).fill(cells)];
  return buildWorkbook({ Prices: buildRowsXml(rows) }, sharedStrings);
}

/** Arbitraries of files at the limits, by description. */
export const LARGE_PRICE_FILES = {
  'CSV of 10 MB with a long cell in every row': fc
    .tuple(columnIndex, generateCell(MAX_CELL_LENGTH))
    .map(([index, cell]) => fillCsv(formatLine(HEADERS), formatLine(CELLS.with(index, cell)))),

  'CSV with one cell of 10 MB': generateCell(MAX_CELL_LENGTH).map((text) =>
    fillCsv(`${formatLine(HEADERS)}225/45R17,Kumho,"`, text, '",89.50,4'),
  ),

  'CSV of 10 MB with 1,000 columns that differ only in the last row': fc
    .tuple(fc.constantFrom(...HEADERS, ''), fc.constantFrom(...CELLS, ''))
    .map(([header, cell]) => {
      const formatWideLine = (cells, getCell) =>
        formatLine(Array.from({ length: MAX_COLUMN_COUNT }, (_, i) => cells[i] ?? getCell(i)));
      return fillCsv(
        formatWideLine(HEADERS, () => header),
        formatWideLine(CELLS, () => cell),
        formatWideLine(CELLS, String),
      );
    }),

  'CSV of 10 MB with 100,000 columns': fc
    .constantFrom(...HEADERS, ...CELLS, '', '""')
    .map((cell) => fillCsv('', `${`${cell},`.repeat(100_000)}x\n`)),

  'workbook of 20,000 rows that share one long string': fc
    .tuple(columnIndex, fc.constantFrom(MAX_CELL_LENGTH, 32_767).chain(generateCell))
    .map(([index, text]) =>
      fillWorkbook(CELLS.with(index, { sharedStringIndex: 0 }), [escapeHtml(text)]),
    ),

  'workbook of very many sheets': fc.constantFrom(200, 10_000).map((sheetCount) => {
    const rowsXml = buildRowsXml([HEADERS, CELLS]);
    const sheets = Array.from({ length: sheetCount }, (_, index) => [`Sheet${index}`, rowsXml]);
    return buildWorkbook(Object.fromEntries(sheets));
  }),
};

export const textPriceFile = fc
  .tuple(
    fc.constantFrom('', formatLine(HEADERS), 'PK\x03\x04', '\ufeff'),
    generateText([...CELL_FRAGMENTS, ',', `\n${formatLine(CELLS)}`], 100_000),
  )
  .map(([start, text]) => strToU8(start + text));

const WORKBOOK_ENTRIES = buildWorkbookEntries(
  {
    Prices: buildRowsXml([HEADERS, CELLS, ['205/55R16', { sharedStringIndex: 0 }, 'Aria', 72, 8]]),
  },
  ['Nexen'],
);

const workbookWithCorruptBytes = fc
  .array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 })
  .map((changes) => {
    const bytes = zipEntries(WORKBOOK_ENTRIES);
    for (const [offset, value] of changes) bytes[offset % bytes.length] = value;
    return bytes;
  });

const workbookWithCorruptXml = fc
  .tuple(
    fc.constantFrom(...Object.entries(WORKBOOK_ENTRIES)),
    fc.nat(),
    fc.nat(3),
    fc.constantFrom(...XML_FRAGMENTS),
  )
  .map(([[path, xml], offset, removedLength, insertedText]) => {
    const start = offset % xml.length;
    const corruptXml = xml.slice(0, start) + insertedText + xml.slice(start + removedLength);
    return zipEntries({ ...WORKBOOK_ENTRIES, [path]: corruptXml });
  });

export const corruptWorkbook = fc.oneof(workbookWithCorruptBytes, workbookWithCorruptXml);

/** Returns the file's rejection, or else the result of reading its first sheet. */
export async function readPriceFile(bytes) {
  const file = await readSheets(bytes);
  return 'problem' in file ? file : readPriceList(file.sheets, { sheetIndex: 0 });
}
