import { hasTireSize, splitAtHeader } from './header-row';
import { readDelimitedText } from './read-delimited-text';
import { readWorkbook } from './read-workbook';
import { MAX_PRICE_LIST_BYTES, MAX_PRICE_LIST_ROWS, type FileRejection, type Sheet } from './sheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const PDF_SIGNATURE = [0x25, 0x50, 0x44, 0x46];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** A cover page or a sheet of notes has neither column headers nor a tire size. */
function isTable({ headers, rows }: Sheet): boolean {
  return headers.some(Boolean) || rows.some(({ cells }) => hasTireSize(cells));
}

/**
 * Reads a CSV, TSV or xlsx file into its sheets that hold data, of which there is at least one.
 * The content decides the format, as phones' file pickers report names and types unreliably.
 */
export async function readSheets(bytes: Uint8Array): Promise<{ sheets: Sheet[] } | FileRejection> {
  if (bytes.length > MAX_PRICE_LIST_BYTES) return { problem: 'file-too-large' };
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE) || hasSignature(bytes, PDF_SIGNATURE)) {
    return { problem: 'format-unsupported' };
  }

  const result = hasSignature(bytes, ZIP_SIGNATURE)
    ? await readWorkbook(bytes)
    : readDelimitedText(bytes);
  if ('problem' in result) return result;

  const sheets = result.sheets.map(splitAtHeader).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) return { problem: 'no-rows' };
  if (sheets.some(({ rows }) => rows.length > MAX_PRICE_LIST_ROWS))
    return { problem: 'too-many-rows' };
  const tables = sheets.filter(isTable);
  return { sheets: tables.length > 0 ? tables : sheets };
}
