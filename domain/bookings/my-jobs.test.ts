import { expect, test } from 'vitest';
import { mergeHistory } from './my-jobs';

function buildPage(times, hasMore) {
  return { entries: times.map((at) => ({ at })), hasMore };
}

test('complete lists merge newest first', () => {
  const entries = mergeHistory([buildPage([9, 5], false), buildPage([7, 1], false)]);
  expect(entries.map(({ at }) => at)).toEqual([9, 7, 5, 1]);
});

test('entries older than an unfinished list wait for its next page', () => {
  const entries = mergeHistory([buildPage([9, 5], true), buildPage([7, 1], false)]);
  expect(entries.map(({ at }) => at)).toEqual([9, 7, 5]);
});
