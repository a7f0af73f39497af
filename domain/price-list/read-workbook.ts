import { Decimal } from 'decimal.js';
import { strFromU8, unzipSync, zipSync, type Unzipped, type UnzipFileInfo } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';

import { createSheetRow, MAX_SHEET_ROWS, type FileRejection, type RawSheet } from './sheet';

/** Room for the row limit at about 40 columns. */
const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;
/** The parser allocates every cell up to the last one used, even where the XML omits them. */
const MAX_GRID_CELLS = 5_000_000;
/** Rounds away floating-point error in stored values, such as 114.96999999999998. */
const MAX_DECIMAL_PLACES = 6;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function isXmlEntry({ name }: UnzipFileInfo): boolean {
  return /\.(?:xml|rels)$/.test(name);
}

/** Sums the sizes in the archive's directory, without unpacking anything. */
function measureUnpackedBytes(bytes: Uint8Array): number {
  let totalBytes = 0;
  unzipSync(bytes, {
    filter: (entry): boolean => {
      if (isXmlEntry(entry)) totalBytes += entry.originalSize;
      return false;
    },
  });
  return totalBytes;
}

function toColumnNumber(letters: string): number {
  return [...letters].reduce(
    (sum, letter) => sum * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
    0,
  );
}

/** Measures a worksheet from the address of the last value in each row, far faster than parsing. */
function measureWorksheet(xml: string): { rowCount: number; gridCellCount: number } {
  let rowCount = 0;
  let lastRowNumber = 0;
  let columnCount = 0;
  for (const rowXml of xml.split('</row>')) {
    const lastValueIndex = Math.max(rowXml.lastIndexOf('</v>'), rowXml.lastIndexOf('</is>'));
    if (lastValueIndex === -1) continue;
    const lastCellXml = rowXml.slice(rowXml.lastIndexOf('<c ', lastValueIndex));
    const [, letters = '', digits = ''] = / r="([A-Z]+)(\d+)"/.exec(lastCellXml) ?? [];
    rowCount += 1;
    lastRowNumber = Number(digits);
    columnCount = Math.max(columnCount, toColumnNumber(letters));
  }
  return { rowCount, gridCellCount: lastRowNumber * columnCount };
}

function checkWorksheetLimits(entries: Unzipped): FileRejection | null {
  let totalCellCount = 0;
  for (const [name, content] of Object.entries(entries)) {
    if (!name.includes('worksheets/')) continue;
    const { rowCount, gridCellCount } = measureWorksheet(strFromU8(content));
    if (rowCount > MAX_SHEET_ROWS) return { problem: 'too-many-rows' };
    totalCellCount += gridCellCount;
  }
  return totalCellCount > MAX_GRID_CELLS ? { problem: 'workbook-too-large' } : null;
}

function formatCell(value: Row[number]): string {
  if (value instanceof Date) return value.toJSON() ?? '';
  if (typeof value !== 'number') return String(value ?? '');
  const number = new Decimal(value).toDecimalPlaces(MAX_DECIMAL_PLACES);
  // A numeric cell is never ambiguous, so a fourth decimal rules out the thousands reading.
  return number.decimalPlaces() === 3 ? number.toFixed(4) : number.toFixed();
}

async function parseWorksheets(entries: Unzipped): Promise<RawSheet[]> {
  // The parser inflates large entries in a Worker, which Hermes lacks, so it gets them uncompressed.
  const archive = zipSync(entries, { level: 0 });
  const worksheets = await readXlsxFile(archive);
  return worksheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => createSheetRow(index + 1, values.map(formatCell)) ?? []),
  }));
}

/** Reads every worksheet of an xlsx file, after checking that doing so stays within the limits. */
export async function readWorkbook(
  bytes: Uint8Array,
): Promise<{ sheets: RawSheet[] } | FileRejection> {
  try {
    if (measureUnpackedBytes(bytes) > MAX_UNPACKED_BYTES) return { problem: 'workbook-too-large' };
    const entries = unzipSync(bytes, { filter: isXmlEntry });
    return checkWorksheetLimits(entries) ?? { sheets: await parseWorksheets(entries) };
  } catch {
    return { problem: 'workbook-unreadable' };
  }
}
