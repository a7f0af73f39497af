import { parseDecimal, type DecimalResult, type DecimalSeparator } from '@/domain/common/amount';

import { MAX_TIRE_STOCK } from './price-list-row';

export interface NumberFormat {
  /** Chosen by a person, so it settles every ambiguous number. */
  chosenSeparator?: DecimalSeparator;
  /** Seen in other prices. It settles 1,234 as thousands, but never 1.234 as a three-decimal price. */
  observedSeparator?: DecimalSeparator;
}

type StockResult = { stock: number } | { problem: 'missing' | 'invalid' | 'ambiguous' };

const BLANK_CELL = /^(?:\$? ?[-–—]*|#?n\/?a|null|nan)$/i;
const OUT_OF_STOCK = /^(?:out(?: of stock)?|sold out|oos|no?|none|false|back ?order(?:ed)?|нет)$/i;
const IN_STOCK_WITHOUT_COUNT = /^(?:in stock|available|y(?:es)?|true)$/i;
/** Suppliers cap the count that they show, so "20+" and ">20" both guarantee 20. */
const STOCK_QUALIFIER = /^(?:>=?|≥) ?| ?(?:\+|pcs?\.?|ea\.?|units?|t[iy]res?|in stock|шт\.?)$/gi;
const PER_TIRE_SUFFIX = / ?(?:\/|per )?(?:each|ea\.?|t[iy]re)$/i;

export function isBlankCell(cell: string): boolean {
  return BLANK_CELL.test(cell);
}

/** Returns the decimal separator that a column's amounts show, if they all agree on one. */
export function detectDecimalSeparator(cells: string[]): DecimalSeparator | undefined {
  const hasDecimalPoint = cells.some((cell) => /\d\.\d\d?(?!\d)/.test(cell));
  const hasDecimalComma = cells.some((cell) => /\d,\d\d?(?!\d)/.test(cell));
  if (hasDecimalPoint === hasDecimalComma) return undefined;
  return hasDecimalPoint ? '.' : ',';
}

export function parseNumberCell(cell: string, format: NumberFormat = {}): DecimalResult {
  const text = cell.replace(PER_TIRE_SUFFIX, '');
  const { chosenSeparator, observedSeparator } = format;
  const isWholeNumber = observedSeparator !== undefined && !text.includes(observedSeparator);
  return parseDecimal(text, chosenSeparator ?? (isWholeNumber ? observedSeparator : undefined));
}

export function isNumberCell(cell: string): boolean {
  const result = parseNumberCell(cell.replace(STOCK_QUALIFIER, ''));
  return 'value' in result || result.problem === 'ambiguous';
}

export function parseStockCell(cell: string, format: NumberFormat): StockResult {
  if (OUT_OF_STOCK.test(cell)) return { stock: 0 };
  if (isBlankCell(cell) || IN_STOCK_WITHOUT_COUNT.test(cell)) return { problem: 'missing' };

  const result = parseNumberCell(cell.replace(STOCK_QUALIFIER, ''), format);
  if ('problem' in result) return result;
  const isCount = result.value.isInteger() && result.value.lessThanOrEqualTo(MAX_TIRE_STOCK);
  return isCount ? { stock: result.value.toNumber() } : { problem: 'invalid' };
}
