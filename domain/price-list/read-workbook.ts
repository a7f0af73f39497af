import { Decimal } from 'decimal.js';
import { unzipSync, zipSync, type Unzipped, type UnzipFileInfo } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';

import { createSheetRow, type FileRejection, type RawSheet } from './sheet';
import { checkWorksheetLimits } from './worksheet-limits';

/** Room for the row limit at about 40 columns. */
const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;
const MAX_TEXT_LENGTH = MAX_UNPACKED_BYTES;
/** Rounds away floating-point error in stored values, such as 114.96999999999998. */
const MAX_DECIMAL_PLACES = 6;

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

/** A workbook stores a repeated text once, so its cells can hold far more than its XML. */
function measureTextLength(rows: Row[]): number {
  let textLength = 0;
  for (const values of rows) {
    for (const value of values) if (typeof value === 'string') textLength += value.length;
  }
  return textLength;
}

function formatCell(value: Row[number]): string {
  if (value instanceof Date) return value.toJSON() ?? '';
  if (typeof value !== 'number') return String(value ?? '');
  const number = new Decimal(value).toDecimalPlaces(MAX_DECIMAL_PLACES);
  // A numeric cell is never ambiguous, so a fourth decimal rules out the thousands reading.
  return number.decimalPlaces() === 3 ? number.toFixed(4) : number.toFixed();
}

async function parseWorksheets(entries: Unzipped): Promise<{ sheets: RawSheet[] } | FileRejection> {
  // The parser inflates large entries in a Worker, which Hermes lacks, so it gets them uncompressed.
  const archive = zipSync(entries, { level: 0 });
  // Its trimming would rescan a shared string for each cell, before the length is checked.
  const worksheets = await readXlsxFile(archive, { trim: false });
  if (measureTextLength(worksheets.flatMap(({ data }) => data)) > MAX_TEXT_LENGTH)
    return { problem: 'workbook-too-large' };
  const sheets = worksheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => createSheetRow(index + 1, values.map(formatCell)) ?? []),
  }));
  return { sheets };
}

/** Reads every worksheet of an xlsx file, after checking that doing so stays within the limits. */
export async function readWorkbook(
  bytes: Uint8Array,
): Promise<{ sheets: RawSheet[] } | FileRejection> {
  try {
    if (measureUnpackedBytes(bytes) > MAX_UNPACKED_BYTES) return { problem: 'workbook-too-large' };
    const entries = unzipSync(bytes, { filter: isXmlEntry });
    return checkWorksheetLimits(entries) ?? (await parseWorksheets(entries));
  } catch {
    return { problem: 'workbook-unreadable' };
  }
}
