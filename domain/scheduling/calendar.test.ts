import { expect, test } from 'vitest';
import { listWeekIds } from './calendar';

function parseRange(start, end) {
  return { start: Date.parse(start), end: Date.parse(end) };
}

test('a range that crosses Monday 00:00 UTC lies in both weeks', () => {
  expect(listWeekIds(parseRange('2027-02-07T23:30Z', '2027-02-08T00:30Z'))).toEqual([
    '2027-02-01',
    '2027-02-08',
  ]);
});

test('a range that ends as a week begins is not in that week', () => {
  expect(listWeekIds(parseRange('2027-02-07T23:00Z', '2027-02-08T00:00Z'))).toEqual(['2027-02-01']);
});
