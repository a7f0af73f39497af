import Papa from 'papaparse';

import { formatAmountInput } from '@/domain/common/amount';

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

/** Without it, Excel opens a UTF-8 file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Text that a spreadsheet would run as a formula, or rewrite as a number or a date. */
const REINTERPRETED_TEXT = /^[\s'=+@＝＋－＠-]|^[\d\s.,:/%$e+-]+$/i;

function escapeText(text: string): string {
  return REINTERPRETED_TEXT.test(text) ? `'${text}` : text;
}

/** Writes CSV that `readSheets` and `readPriceList` read back unchanged, with no choice to make. */
export function exportPriceListCsv(rows: readonly PriceListRow[]): string {
  const data = rows.map((row) => [
    row.tireSize,
    escapeText(row.brand),
    escapeText(row.model),
    formatAmountInput(row.unitPrice),
    row.fittingFee === null ? '' : formatAmountInput(row.fittingFee),
    row.stock,
    row.season?.replace('_', '-') ?? UNKNOWN_SEASON_CELL,
    row.loadIndex,
    row.speedRating,
    row.runFlat ? 'yes' : 'no',
  ]);
  return BYTE_ORDER_MARK + Papa.unparse([HEADERS, ...data], { escapeFormulae: true });
}
