import { expect, test } from 'vitest';
import { buildShop } from '@/dev/sample-data/build-records';
import { HOUR_MS, MINUTE_MS } from '../common/time';
import { listBlockResources, listBlockStarts } from './blocked-time';

const OPENING = { start: 8 * HOUR_MS, end: 10 * HOUR_MS };

test('offers the half hour under way and the later ones', () => {
  expect(listBlockStarts(OPENING, 9 * HOUR_MS + 10 * MINUTE_MS)).toEqual([
    9 * HOUR_MS,
    9.5 * HOUR_MS,
  ]);
});

test('offers no start after closing', () => {
  expect(listBlockStarts(OPENING, OPENING.end)).toEqual([]);
});

test('offers no van to a shop that has none', () => {
  expect(listBlockResources(buildShop({ vanCount: 0 }))).toEqual(['bay', 'all']);
});
