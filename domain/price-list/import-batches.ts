import type { PriceListRow } from './price-list-row';
import { groupRowsBySize, MAX_PRICES_PER_SIZE } from './price-list-totals';

export const MAX_BATCH_ROWS = MAX_PRICES_PER_SIZE;

/**
 * Splits rows into calls of whole sizes, so that an import rewrites each size's document once. A
 * call also rewrites the `storedRows` of its sizes, so those are bounded too: a few changes in every
 * size would otherwise put the whole list in one commit, past Firestore's request size limit.
 */
export function splitIntoBatches(
  rows: readonly PriceListRow[],
  storedRows: readonly PriceListRow[],
): PriceListRow[][] {
  const storedRowsBySize = groupRowsBySize(storedRows);
  const batches: { rows: PriceListRow[]; storedCount: number }[] = [];
  for (const [tireSize, sizeRows] of groupRowsBySize(rows)) {
    const storedCount = storedRowsBySize.get(tireSize)?.length ?? 0;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.rows.length + sizeRows.length <= MAX_BATCH_ROWS &&
      batch.storedCount + storedCount <= MAX_BATCH_ROWS
    ) {
      batch.rows.push(...sizeRows);
      batch.storedCount += storedCount;
    } else {
      batches.push({ rows: sizeRows, storedCount });
    }
  }
  return batches.map((batch) => batch.rows);
}
