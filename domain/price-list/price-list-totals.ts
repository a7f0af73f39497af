import type { CollectionPath } from '../common/collections';
import { DomainError } from '../common/domain-error';
import { MAX_PRICE_LIST_ROWS } from './sheet';

/** A price takes under 900 bytes with the longest names, so a size's document stays below 1 MiB. */
export const MAX_PRICES_PER_SIZE = 1000;
/** The largest `limit` that a client's query may have. */
export const MAX_PRICED_SIZES = 10_000;

/** Kept beside the prices, so that a write checks the limits without reading the whole list. */
export interface PriceListTotals {
  rowCount: number;
  sizeCount: number;
}

export const PRICE_LIST_TOTALS_DOCUMENT_ID = 'priceList';

export function getPriceListTotalsPath(shopId: string): CollectionPath<PriceListTotals> {
  return `shops/${shopId}/office`;
}

export function groupRowsBySize<Row extends { tireSize: string }>(
  rows: readonly Row[],
): Map<string, Row[]> {
  const rowsBySize = new Map<string, Row[]>();
  for (const row of rows) {
    const sizeRows = rowsBySize.get(row.tireSize) ?? [];
    sizeRows.push(row);
    rowsBySize.set(row.tireSize, sizeRows);
  }
  return rowsBySize;
}

export function countTotals(rows: readonly { tireSize: string }[]): PriceListTotals {
  return { rowCount: rows.length, sizeCount: groupRowsBySize(rows).size };
}

/**
 * Throws for the first limit that is exceeded. `rows` holds all rows of the sizes to
 * check; where that is only part of the list, `totals` describes the whole.
 */
export function checkPriceListLimits(
  rows: readonly { tireSize: string }[],
  totals: PriceListTotals = countTotals(rows),
): void {
  if (totals.rowCount > MAX_PRICE_LIST_ROWS) {
    throw new DomainError('prices.errors.tooManyPrices', { limit: MAX_PRICE_LIST_ROWS });
  }
  if (totals.sizeCount > MAX_PRICED_SIZES) {
    throw new DomainError('prices.errors.tooManySizes', { limit: MAX_PRICED_SIZES });
  }
  for (const [tireSize, sizeRows] of groupRowsBySize(rows)) {
    if (sizeRows.length > MAX_PRICES_PER_SIZE) {
      throw new DomainError('prices.errors.tooManyInSize', {
        tireSize,
        limit: MAX_PRICES_PER_SIZE,
      });
    }
  }
}
