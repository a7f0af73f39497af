export const MAX_PRICE_LIST_ROWS = 20_000;
export const MAX_PRICE_LIST_BYTES = 10 * 1024 * 1024;

/** The header is searched for among this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** A sheet with more non-empty rows exceeds the limit wherever its header is. */
export const MAX_SHEET_ROWS = MAX_PRICE_LIST_ROWS + HEADER_SEARCH_ROW_COUNT;

/** Both are far above any real list, and bound the pattern matching done for one row. */
export const MAX_COLUMN_COUNT = 1000;
export const MAX_CELL_LENGTH = 1000;

export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

/** The non-empty rows of a worksheet, or of a text file, whose name is empty. */
export interface RawSheet {
  name: string;
  rows: SheetRow[];
}

/** A sheet split at its header: `rows` holds only the rows below it. */
export interface Sheet extends RawSheet {
  /** One for each column. All are empty when the sheet has no header row. */
  headers: string[];
}

export type FileProblem =
  | 'file-too-large'
  | 'too-many-rows'
  /** Small as a file, but too large once unpacked. */
  | 'workbook-too-large'
  | 'workbook-unreadable'
  /** An .xls file, a password-protected workbook or a PDF. */
  | 'format-unsupported'
  | 'not-utf8'
  | 'quotes-unbalanced'
  | 'no-rows';

export interface FileRejection {
  problem: FileProblem;
  rowNumber?: number;
}

/** A leading apostrophe is a spreadsheet's mark for text. */
function normalizeCell(value: string): string {
  return value
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .replace(/[\u200b\u200e\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^'/, '');
}

/** Returns null for an empty row. */
export function createSheetRow(rowNumber: number, values: string[]): SheetRow | null {
  const cells = values.slice(0, MAX_COLUMN_COUNT).map((value) => value && normalizeCell(value));
  return cells.some(Boolean) ? { rowNumber, cells } : null;
}
