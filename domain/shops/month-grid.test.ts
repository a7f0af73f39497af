import { expect, test } from 'vitest';
import { getAdjacentMonthStart, listMonthWeeks } from './month-grid';

test('a leap February starts under its weekday and has 29 days', () => {
  const days = listMonthWeeks('2028-02-01').flat();
  expect(days.indexOf('2028-02-01')).toBe(2);
  expect(days.filter(Boolean)).toHaveLength(29);
});

test.each([
  ['2027-02-01', 1, '2027-03-01'],
  ['2027-12-01', 1, '2028-01-01'],
  ['2027-01-01', -1, '2026-12-01'],
] as const)('%s moved by %i month is %s', (monthStart, direction, expected) => {
  expect(getAdjacentMonthStart(monthStart, direction)).toBe(expected);
});
