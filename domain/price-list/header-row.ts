import { findTireSize } from '@/domain/tires/tire-size';

import { classifyHeader } from './column-headers';
import { HEADER_SEARCH_ROW_COUNT, type RawSheet, type Sheet, type SheetRow } from './sheet';

/** One known word is not enough: a title such as "Price list" has one too. */
const MIN_HEADER_SCORE = 2;

export function hasTireSize(cells: string[]): boolean {
  return findTireSize(cells.join(' ')) !== null;
}

/** Counts the kinds of column that a row names. A row that holds a size is data and scores 0. */
export function scoreHeaderRow(cells: string[]): number {
  return hasTireSize(cells) ? 0 : new Set(cells.map(classifyHeader).filter(Boolean)).size;
}

/** Returns -1 when the data starts in the first row. */
function findHeaderIndex(rows: SheetRow[]): number {
  const scores = rows.map(({ cells }) => scoreHeaderRow(cells));
  const bestScore = Math.max(...scores);
  if (bestScore >= MIN_HEADER_SCORE) return scores.indexOf(bestScore);

  // With unknown words, the header is the row above the first tire.
  const firstTireIndex = rows.findIndex(({ cells }) => hasTireSize(cells));
  return firstTireIndex === -1 ? 0 : firstTireIndex - 1;
}

/** In a header of two rows, "Dealer" above or below "Price" makes the column a cost. */
function readHeaderCells(rows: SheetRow[], headerIndex: number): string[] {
  return (rows[headerIndex]?.cells ?? []).map((header, columnIndex) => {
    if (classifyHeader(header) !== 'price') return header;
    const costLabel = [rows[headerIndex - 1], rows[headerIndex + 1]]
      .map((row) => row?.cells[columnIndex] ?? '')
      .find((cell) => classifyHeader(cell) === 'cost');
    return costLabel ? `${costLabel} ${header}` : header;
  });
}

/** Separates the header from the rows below it, and drops any title rows above it. */
export function splitAtHeader({ name, rows }: RawSheet): Sheet {
  const headerIndex = findHeaderIndex(rows.slice(0, HEADER_SEARCH_ROW_COUNT));
  const dataRows = rows.slice(headerIndex + 1);
  const headerCells = readHeaderCells(rows, headerIndex);
  const hasHeader = headerCells.filter(Boolean).length > 1;
  const headers = hasHeader ? headerCells : (dataRows[0]?.cells ?? []).map(() => '');
  return { name, headers, rows: dataRows };
}
