import type { TirePrice } from '../tires/tire-price';
import { diffPriceList, type PriceListDiff } from './diff-price-list';
import { splitIntoBatches } from './import-batches';
import type { PriceListRow, SkippedRow } from './price-list-row';
import { checkPriceListLimits } from './price-list-totals';
import type { PriceListRows } from './read-rows';

export interface ImportPlan extends PriceListDiff<TirePrice> {
  skipped: SkippedRow[];
  /** The added and changed rows, as one `importTirePrices` call each. */
  batches: PriceListRow[][];
}

/** Works out what an import does to `currentPrices`. Throws if the result would pass a limit. */
export function planImport(
  currentPrices: TirePrice[],
  { accepted, skipped }: PriceListRows,
): ImportPlan {
  const rows = accepted.map(({ row }) => row);
  const diff = diffPriceList(currentPrices, rows);
  checkPriceListLimits([...currentPrices, ...diff.added]);

  const sentRows = [...diff.added, ...diff.changed.map(({ imported }) => imported)];
  return { ...diff, skipped, batches: splitIntoBatches(sentRows, currentPrices) };
}
