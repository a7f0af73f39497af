import { expect, test } from 'vitest';
import { getFormatter } from './format';

test.each([
  ['en', '-$1,249.99'],
  ['de', '-1.249,99\u00a0$'],
  ['ar', '\u2066-$1,249.99\u2069'],
])('formats a refund in %s', (language, expected) => {
  expect(getFormatter(language).formatMoney(-124_999)).toBe(expected);
});

test('formats an instant in the given time zone', () => {
  expect(
    getFormatter('de').formatInstant(Date.UTC(2027, 0, 8, 15), 'time', 'America/Chicago'),
  ).toBe('9:00');
});
