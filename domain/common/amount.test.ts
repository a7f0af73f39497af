import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { amountSchema, formatAmountInput, parseAmount, parseDecimal } from './amount';
import { MAX_PRICE_CENTS } from './limits';

const anyCents = fc.integer({ min: 0, max: MAX_PRICE_CENTS });

describe('parseAmount', () => {
  it.each([
    ['$1,249.99', 124_999],
    ['1.249,99', 124_999],
    ['1 249,99', 124_999],
    ["1'249.99", 124_999],
    ['89,5', 8950],
    [' $ 89.50 ', 8950],
    ['89.50 USD', 8950],
    ['89$', 8900],
    ['89.', 8900],
    ['.5', 50],
    ['0', 0],
    ['19.99', 1999],
    ['114.9700', 11_497],
    ['$1,234', 123_400],
    ['٨٩٫٥', 8950],
  ])('reads "%s" as %i cents', (text, cents) => {
    expect(parseAmount(text)).toEqual({ cents });
  });

  it.each(['1.234', '1,234', '$1.234', '89.500'])('reports "%s" as ambiguous', (text) => {
    expect(parseAmount(text)).toEqual({ problem: 'ambiguous' });
  });

  it.each([
    '',
    '$',
    '.',
    'call',
    '-5',
    '(5.00)',
    '1e3',
    '80-90',
    '89 50',
    '1,23,4',
    '€89',
    '9.9999',
    '9'.repeat(30),
  ])('reports "%s" as invalid', (text) => {
    expect(parseAmount(text)).toEqual({ problem: 'invalid' });
  });

  it('reads any amount in the number format of any supported locale', () => {
    const anyLocale = fc.constantFrom(
      'en-US',
      'es-ES',
      'de-DE',
      'fr-FR',
      'ru-RU',
      'ar-EG',
      'vi-VN',
    );
    fc.assert(
      fc.property(anyCents, anyLocale, (cents, locale) => {
        const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(parseAmount(text)).toEqual({ cents });
      }),
    );
  });
});

describe('parseDecimal', () => {
  it.each([
    ['.', '1.234'],
    [',', '1234'],
  ] as const)('reads 1.234 with known separator "%s" as %s', (separator, expected) => {
    const result = parseDecimal('1.234', separator);
    expect('value' in result && result.value.toString()).toBe(expected);
  });
});

describe('formatAmountInput', () => {
  it('writes two decimals and no grouping', () => {
    expect(formatAmountInput(128_950)).toBe('1289.50');
  });

  it('round-trips through parseAmount', () => {
    fc.assert(
      fc.property(anyCents, (cents) => {
        expect(parseAmount(formatAmountInput(cents))).toEqual({ cents });
      }),
    );
  });
});

describe('amountSchema', () => {
  it('accepts the maximum', () => {
    expect(amountSchema.parse('$100,000')).toBe(MAX_PRICE_CENTS);
  });

  it.each([
    ['abc', 'validation.amountInvalid'],
    ['1.234', 'validation.amountAmbiguous'],
    ['100000.01', 'validation.amountTooLarge'],
  ])('rejects "%s" with %s', (text, message) => {
    expect(amountSchema.safeParse(text).error?.issues).toMatchObject([{ message }]);
  });
});
