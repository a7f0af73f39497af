import { Decimal } from 'decimal.js';
import { z } from 'zod';

import { MAX_PRICE_CENTS } from './limits';
import { normalizeDigits } from './normalize-digits';

export type AmountProblem = 'invalid' | 'ambiguous';
type AmountResult = { cents: number } | { problem: AmountProblem };
export type DecimalResult = { value: Decimal } | { problem: AmountProblem };
export type DecimalSeparator = '.' | ',';

const CENTS_PER_DOLLAR = 100;
const DOLLAR_MARK = /^(?:usd ?\$?|(?:us ?)?\$) ?| ?(?:usd|us\$|\$|dollars?)$/gi;

/** By decimal separator: an integer part, plain or grouped in thousands, then a fraction. */
const NUMBER_FORMATS: Record<DecimalSeparator, RegExp> = {
  '.': /^(?<integer>\d*|[1-9]\d{0,2}(?:(?:,\d{3})+|(?:[ '’]\d{3})+))(?:\.(?<fraction>\d*))?$/,
  ',': /^(?<integer>\d*|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?:[ '’]\d{3})+))(?:,(?<fraction>\d*))?$/,
};

function readNumber(text: string, decimalSeparator: DecimalSeparator): Decimal | null {
  const groups = NUMBER_FORMATS[decimalSeparator].exec(text)?.groups;
  const integer = groups?.integer?.replace(/\D/g, '');
  if (!integer && !groups?.fraction) return null;
  return new Decimal(`${integer || '0'}.${groups?.fraction || '0'}`);
}

/**
 * Reads a non-negative number, with or without a dollar mark, in either decimal convention.
 * `1.234` and `1,234` have two readings, and only `knownSeparator` can choose between them.
 */
export function parseDecimal(text: string, knownSeparator?: DecimalSeparator): DecimalResult {
  const normalized = normalizeDigits(text).trim();
  const number = normalized.replace(DOLLAR_MARK, '');
  const withPoint = readNumber(number, '.');
  const withComma = readNumber(number, ',');

  if (withPoint && withComma && !withPoint.equals(withComma)) {
    if (knownSeparator) return { value: knownSeparator === '.' ? withPoint : withComma };
    // A leading dollar sign with a comma is US notation: $1,234.
    const isUsNotation = normalized.startsWith('$') && number.includes(',');
    return isUsNotation ? { value: withPoint } : { problem: 'ambiguous' };
  }
  const value = withPoint ?? withComma;
  return value ? { value } : { problem: 'invalid' };
}

/** Converts dollars to whole cents, rounding half up. */
export function roundToCents(dollars: Decimal): number {
  return dollars.times(CENTS_PER_DOLLAR).toDecimalPlaces(0, Decimal.ROUND_HALF_UP).toNumber();
}

/** Reads a typed dollar amount. A fraction of a cent is invalid, as it is most likely a typo. */
export function parseAmount(text: string): AmountResult {
  const result = parseDecimal(text);
  if ('problem' in result) return result;
  const cents = roundToCents(result.value);
  const isExact = result.value.decimalPlaces() <= 2 && Number.isSafeInteger(cents);
  return isExact ? { cents } : { problem: 'invalid' };
}

/** Formats cents as the text of an amount field: 8950 becomes "89.50". */
export function formatAmountInput(cents: number): string {
  return new Decimal(cents).dividedBy(CENTS_PER_DOLLAR).toFixed(2);
}

const PROBLEM_MESSAGE_KEYS: Record<AmountProblem | 'too-large', string> = {
  invalid: 'validation.amountInvalid',
  ambiguous: 'validation.amountAmbiguous',
  'too-large': 'validation.amountTooLarge',
};

/** Typed text in, integer cents out. */
export const amountSchema = z.string().transform((text, context): number => {
  const result = parseAmount(text);
  if ('cents' in result && result.cents <= MAX_PRICE_CENTS) return result.cents;
  const problem = 'problem' in result ? result.problem : 'too-large';
  context.addIssue({ code: 'custom', message: PROBLEM_MESSAGE_KEYS[problem] });
  return z.NEVER;
});
