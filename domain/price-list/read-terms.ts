import { Decimal } from 'decimal.js';

import { roundToCents } from '@/domain/common/amount';
import { MAX_PRICE_CENTS } from '@/domain/common/limits';

import { isBlankCell, parseNumberCell, parseStockCell, type NumberFormat } from './cell-numbers';
import type { ImportChoices } from './import-choices';
import type { PriceListRow } from './price-list-row';
import type { RowCells, RowProblem } from './read-tire';

type Terms = Pick<PriceListRow, 'unitPrice' | 'fittingFee' | 'stock'>;

const NO_CHARGE = /^(?:free|incl\.?|included)$/i;

function readUnitPrice(
  text: string,
  format: NumberFormat,
  markupPercent = 0,
): Pick<Terms, 'unitPrice'> | RowProblem {
  if (isBlankCell(text)) return { reason: 'price-missing', text };
  const result = parseNumberCell(text, format);
  if ('problem' in result) return { reason: `price-${result.problem}`, text };

  const markupFactor = new Decimal(markupPercent).dividedBy(100).plus(1);
  const unitPrice = roundToCents(result.value.times(markupFactor));
  if (unitPrice === 0) return { reason: 'price-zero', text };
  return unitPrice > MAX_PRICE_CENTS ? { reason: 'price-too-large', text } : { unitPrice };
}

function readFittingFee(
  text: string,
  format: NumberFormat,
  defaultFee?: number,
): Pick<Terms, 'fittingFee'> | RowProblem {
  if (isBlankCell(text)) return { fittingFee: defaultFee ?? null };
  if (NO_CHARGE.test(text)) return { fittingFee: 0 };
  const result = parseNumberCell(text, format);
  if ('problem' in result) return { reason: `fitting-fee-${result.problem}`, text };

  const fittingFee = roundToCents(result.value);
  return fittingFee > MAX_PRICE_CENTS ? { reason: 'fitting-fee-invalid', text } : { fittingFee };
}

function readStock(
  text: string,
  format: NumberFormat,
  defaultStock?: number,
): Pick<Terms, 'stock'> | RowProblem {
  const result = parseStockCell(text, format);
  if ('stock' in result) return result;
  if (result.problem === 'missing' && defaultStock !== undefined) return { stock: defaultStock };
  return { reason: `stock-${result.problem}`, text };
}

/** Reads a row's price, fitting fee and stock, applying the chosen markup and defaults. */
export function readTerms(
  cells: RowCells,
  format: NumberFormat,
  choices: ImportChoices,
): Terms | RowProblem {
  const price = readUnitPrice(cells.price, format, choices.markupPercent);
  if ('reason' in price) return price;
  const fee = readFittingFee(cells.fittingFee, format, choices.defaultFittingFee);
  if ('reason' in fee) return fee;
  const stock = readStock(cells.stock, format, choices.defaultStock);
  if ('reason' in stock) return stock;
  return { ...price, ...fee, ...stock };
}
