import { formatAmountInput } from '@/domain/common/amount';
import { escapeCsvText, formatCsv } from '@/domain/common/csv';

import type { PriceListRow } from './price-list-row';
import { UNKNOWN_SEASON_CELL } from './tire-attributes';

const HEADERS = [
  'Size',
  'Brand',
  'Model',
  'Price',
  'Fitting fee',
  'Stock',
  'Season',
  'Load index',
  'Speed rating',
  'Run-flat',
];

/** Writes CSV that `readSheets` and `readPriceList` read back unchanged, with no choice to make. */
export function exportPriceListCsv(rows: readonly PriceListRow[]): string {
  const data = rows.map((row) => [
    row.tireSize,
    escapeCsvText(row.brand),
    escapeCsvText(row.model),
    formatAmountInput(row.unitPrice),
    row.fittingFee === null ? '' : formatAmountInput(row.fittingFee),
    row.stock,
    row.season?.replace('_', '-') ?? UNKNOWN_SEASON_CELL,
    row.loadIndex ?? '',
    row.speedRating ?? '',
    row.runFlat ? 'yes' : 'no',
  ]);
  return formatCsv([HEADERS, ...data]);
}
