import type { PriceListRow } from './price-list-row';
import { getTireKey } from './tire-key';

export interface PriceListDiff<Current extends PriceListRow = PriceListRow> {
  added: PriceListRow[];
  changed: { before: Current; after: Current; imported: PriceListRow }[];
  unchanged: Current[];
}

const UPDATABLE_FIELDS = ['unitPrice', 'fittingFee', 'stock', 'season'] as const;

/** Keeps whatever the import does not state, and never counts fewer tires than are reserved. */
export function mergeImportedRow<Current extends PriceListRow & { reserved?: number }>(
  current: Current,
  imported: PriceListRow,
): Current {
  return {
    ...current,
    unitPrice: imported.unitPrice,
    fittingFee: imported.fittingFee ?? current.fittingFee,
    stock: Math.max(imported.stock, current.reserved ?? 0),
    season: imported.season ?? current.season,
  };
}

/** Classifies each imported row. Current rows that the import lacks are left out, not removed. */
export function diffPriceList<Current extends PriceListRow>(
  currentRows: readonly Current[],
  importedRows: readonly PriceListRow[],
): PriceListDiff<Current> {
  const currentByTireKey = new Map(currentRows.map((row) => [getTireKey(row), row]));
  const diff: PriceListDiff<Current> = { added: [], changed: [], unchanged: [] };

  for (const imported of importedRows) {
    const before = currentByTireKey.get(getTireKey(imported));
    if (!before) {
      diff.added.push(imported);
      continue;
    }
    const after = mergeImportedRow(before, imported);
    if (UPDATABLE_FIELDS.every((field) => before[field] === after[field])) {
      diff.unchanged.push(before);
    } else {
      diff.changed.push({ before, after, imported });
    }
  }
  return diff;
}
