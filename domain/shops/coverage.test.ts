import { expect, test } from 'vitest';
import { MAX_COVERAGE_ZIPS } from '../common/limits';
import { removeZips, zipListSchema } from './coverage';

test('a pasted list becomes distinct five-digit ZIPs', () => {
  expect(zipListSchema.parse('Austin, TX 78704-1234\n02134; 78704')).toEqual(['78704', '02134']);
});

test('a four-digit entry fails the list instead of being guessed', () => {
  expect(zipListSchema.safeParse('78704 2134').error?.issues).toMatchObject([
    { message: 'office.zips.fixFlagged' },
  ]);
});

test('one ZIP more than the limit fails the list', () => {
  const zips = Array.from({ length: MAX_COVERAGE_ZIPS + 1 }, (_, index) => 10_000 + index);
  expect(zipListSchema.safeParse(zips.join(', ')).error?.issues).toMatchObject([
    { code: 'too_big' },
  ]);
});

test('removing ZIPs keeps the flagged entries', () => {
  expect(removeZips('78704 2134 78745', ['78704'])).toBe('78745, 2134');
});
