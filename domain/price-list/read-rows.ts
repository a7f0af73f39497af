import { locateTireSize } from '@/domain/tires/tire-size';

import { detectDecimalSeparator, type NumberFormat } from './cell-numbers';
import { COLUMN_FIELDS } from './column-headers';
import type { ColumnMap } from './detect-columns';
import type { ImportChoices } from './import-choices';
import type { PriceListRow, SkippedRow } from './price-list-row';
import { readTerms } from './read-terms';
import { readTire, type RowCells, type RowProblem } from './read-tire';
import type { Sheet } from './sheet';
import { getTireKey } from './tire-key';
import { createBrandFinder, type BrandFinder } from './tire-names';

interface AcceptedRow {
  rowNumber: number;
  row: PriceListRow;
}

/** Every non-empty row below the header is in exactly one of these lists, in file order. */
export interface PriceListRows {
  accepted: AcceptedRow[];
  skipped: SkippedRow[];
}

interface SheetContext {
  headers: string[];
  columnMap: ColumnMap;
  choices: ImportChoices;
  numberFormat: NumberFormat;
  findBrand: BrandFinder;
}

/** A long list takes seconds on a phone, whose screen would not respond without a pause. */
const ROWS_PER_TASK = 500;
const TOTAL_LABEL = /^(?:(?:grand |sub-?)?totals?|итого):?$/i;

function getCell(cells: string[], columnIndex: number | null | undefined): string {
  return typeof columnIndex === 'number' ? (cells[columnIndex] ?? '') : '';
}

function joinCells(cells: string[]): string {
  return cells.filter(Boolean).join(' ');
}

function isSectionTitle(cells: string[]): boolean {
  return cells.filter(Boolean).length === 1 && locateTireSize(joinCells(cells)) === null;
}

function readRow(
  cells: string[],
  sectionTitle: string,
  context: SheetContext,
): PriceListRow | RowProblem {
  const { headers, columnMap, choices, numberFormat, findBrand } = context;
  if (isSectionTitle(cells) || cells.every((cell, index) => cell === headers[index])) {
    return { reason: 'heading', text: joinCells(cells) };
  }
  if (TOTAL_LABEL.test(cells.find(Boolean) ?? '')) {
    return { reason: 'total', text: joinCells(cells) };
  }
  if (cells.slice(headers.length).some(Boolean)) {
    return { reason: 'extra-cells', text: joinCells(cells) };
  }

  const rowCells = Object.fromEntries(
    COLUMN_FIELDS.map((field) => [field, getCell(cells, columnMap[field])]),
  ) as RowCells;
  const tire = readTire(rowCells, sectionTitle, findBrand);
  if ('reason' in tire) return tire;
  const terms = readTerms(rowCells, numberFormat, choices);
  return 'reason' in terms ? terms : { ...tire, ...terms };
}

export async function readRows(
  sheet: Sheet,
  columnMap: ColumnMap,
  choices: ImportChoices,
): Promise<PriceListRows> {
  const priceCells = sheet.rows.map(({ cells }) => getCell(cells, columnMap.price));
  const numberFormat = {
    chosenSeparator: choices.decimalSeparator,
    observedSeparator: detectDecimalSeparator(priceCells),
  };
  const findListedBrand = createBrandFinder(choices.extraBrands);
  const findBrand: BrandFinder = (text) => findListedBrand(text) ?? choices.defaultBrand ?? null;
  const context = { headers: sheet.headers, columnMap, choices, numberFormat, findBrand };
  const acceptedByTireKey = new Map<string, AcceptedRow>();
  const skipped: SkippedRow[] = [];
  let sectionTitle = '';

  for (const [index, { rowNumber, cells }] of sheet.rows.entries()) {
    if ((index + 1) % ROWS_PER_TASK === 0) await new Promise((resolve) => setTimeout(resolve, 0));
    if (isSectionTitle(cells)) sectionTitle = joinCells(cells);
    const result = readRow(cells, sectionTitle, context);
    if ('reason' in result) {
      skipped.push({ rowNumber, ...result });
      continue;
    }
    const tireKey = getTireKey(result);
    if (acceptedByTireKey.has(tireKey)) {
      const text = `${result.tireSize} ${result.brand} ${result.model}`.trim();
      skipped.push({ rowNumber, reason: result.model ? 'duplicate' : 'model-not-found', text });
    } else {
      acceptedByTireKey.set(tireKey, { rowNumber, row: result });
    }
  }
  return { accepted: [...acceptedByTireKey.values()], skipped };
}
