import { strFromU8, type Unzipped } from 'fflate';

import { MAX_SHEET_ROWS, type FileRejection } from './sheet';

/** The parser allocates every cell up to the last one used, even where the XML omits them. */
const MAX_GRID_CELLS = 5_000_000;
/** The parser's time grows with the square of this count. */
const MAX_WORKSHEET_COUNT = 1000;
const LETTER_COUNT = 26;
/** Leaves out a cell that has only formatting: `<c r="XFD1" s="2"/>`. */
const ROW_OR_FILLED_CELL_ADDRESS = /\sr=["'](?=\d|[^<>]{1,200}(?<!\/)>(?!<\/))([^"'\d]*)(\d+)/g;

/** Reads any character as the parser does, since a corrupt address need not hold letters. */
function toColumnNumber(letters: string): number {
  return [...letters].reduce(
    (sum, letter) => sum * LETTER_COUNT + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

/** Measures a worksheet from its addresses, far faster than parsing it. */
function measureWorksheet(xml: string): { rowCount: number; gridCellCount: number } {
  let rowCount = 0;
  let lastRowNumber = 0;
  let columnCount = 0;
  let gridCellCount = 0;
  for (const [, letters, digits] of xml.matchAll(ROW_OR_FILLED_CELL_ADDRESS)) {
    const rowNumber = Number(digits);
    if (letters) {
      if (rowNumber !== lastRowNumber) rowCount += 1;
      lastRowNumber = rowNumber;
      columnCount = Math.max(columnCount, toColumnNumber(letters));
    }
    // A row below the last value is allocated too, but without cells.
    gridCellCount = Math.max(gridCellCount, rowNumber, lastRowNumber * columnCount);
  }
  return { rowCount, gridCellCount };
}

/** Refuses worksheets that would exhaust the time or memory of the xlsx parser. */
export function checkWorksheetLimits(entries: Unzipped): FileRejection | null {
  const worksheets = Object.entries(entries).filter(([name]) => name.includes('worksheets/'));
  if (worksheets.length > MAX_WORKSHEET_COUNT) return { problem: 'workbook-too-large' };
  let totalCellCount = 0;
  for (const [, content] of worksheets) {
    const { rowCount, gridCellCount } = measureWorksheet(strFromU8(content));
    if (rowCount > MAX_SHEET_ROWS) return { problem: 'too-many-rows' };
    totalCellCount += gridCellCount;
  }
  return totalCellCount > MAX_GRID_CELLS ? { problem: 'workbook-too-large' } : null;
}
