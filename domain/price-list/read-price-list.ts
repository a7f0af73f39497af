import type { ImportChoices, OpenChoice } from './import-choices';
import { readRows, type PriceListRows } from './read-rows';
import { resolveColumns } from './resolve-columns';
import type { Sheet } from './sheet';

export type PriceListResult = PriceListRows | { openChoices: OpenChoice[] };

export function findChosenSheet(sheets: Sheet[], sheetIndex: number | null): Sheet | undefined {
  return sheets.length === 1 ? sheets[0] : sheets.find((_, index) => index === sheetIndex);
}

/**
 * Reads the rows of the sheets from `readSheets`, or returns the choices that are still open.
 * Call it again with the answers added to `choices`; an answer can raise a further question.
 */
export async function readPriceList(
  sheets: Sheet[],
  choices: ImportChoices = {},
): Promise<PriceListResult> {
  const sheet = findChosenSheet(sheets, choices.sheetIndex ?? null);
  if (!sheet) {
    const options = sheets.map(({ name, rows }, index) => ({ index, name, rowCount: rows.length }));
    return { openChoices: [{ kind: 'sheet', options }] };
  }

  const { columnMap, openChoices } = resolveColumns(sheet, choices);
  return openChoices.length > 0 ? { openChoices } : readRows(sheet, columnMap, choices);
}
