import { expect, test } from 'vitest';
import { getFormatter, isolateLineParts } from './format';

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

test('an Arabic line that starts with a Latin name runs right to left, with each part isolated', () => {
  expect(isolateLineParts('Alex · 5:24 م')).toBe('\u200f\u2068Alex\u2069 · \u20685:24 م\u2069');
});

test('a line without Arabic gets no direction marks', () => {
  expect(isolateLineParts('Alex · 5:24 PM')).toBe('Alex · 5:24 PM');
});
