import type { PriceListRow } from './price-list-row';
import { groupRowsBySize, MAX_PRICES_PER_SIZE } from './price-list-totals';

export const MAX_BATCH_ROWS = MAX_PRICES_PER_SIZE;

/** Splits rows into calls of whole sizes, so that an import rewrites each size's document once. */
export function splitIntoBatches(rows: readonly PriceListRow[]): PriceListRow[][] {
  const batches: PriceListRow[][] = [];
  for (const sizeRows of groupRowsBySize(rows).values()) {
    const lastBatch = batches.at(-1);
    if (lastBatch && lastBatch.length + sizeRows.length <= MAX_BATCH_ROWS)
      lastBatch.push(...sizeRows);
    else batches.push(sizeRows);
  }
  return batches;
}
