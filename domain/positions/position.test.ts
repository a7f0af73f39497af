import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/time';
import { estimateArrival, getFixAgeMinutes, shouldPublishFix } from './position';

const START = { lat: 30.25, lon: -97.75, at: Date.UTC(2027, 1, 1, 15) };
const METRES_PER_DEGREE = 111_195;

function buildFix(metresNorth, elapsedMs) {
  return { ...START, lat: START.lat + metresNorth / METRES_PER_DEGREE, at: START.at + elapsedMs };
}

function countPublishedInAnHour(metresPerSecond) {
  let publishedFix = null;
  let count = 0;
  for (let second = 0; second < 3600; second += 1) {
    const fix = buildFix(second * metresPerSecond, second * SECOND_MS);
    if (!shouldPublishFix(fix, publishedFix)) continue;
    publishedFix = fix;
    count += 1;
  }
  return count;
}

test.each([
  ['far but too soon', 500, 5 * SECOND_MS, false],
  ['late enough but too near', 30, MINUTE_MS, false],
  ['far and late enough', 150, 15 * SECOND_MS, true],
  ['parked until the heartbeat', 0, 3 * MINUTE_MS, true],
  ['stamped by a clock that was set back', 0, -HOUR_MS, true],
])('throttles a fix that is %s', (_name, metres, elapsedMs, expected) => {
  expect(shouldPublishFix(buildFix(metres, elapsedMs), START)).toBe(expected);
});

test('at any speed an hour costs from 20 to 240 writes', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 40, noNaN: true }), (metresPerSecond) => {
      const count = countPublishedInAnHour(metresPerSecond);
      expect(count).toBeGreaterThanOrEqual(20);
      expect(count).toBeLessThanOrEqual(240);
    }),
  );
});

test('a fix from a fast clock has no negative age', () => {
  expect(getFixAgeMinutes(buildFix(0, 2 * MINUTE_MS), START.at)).toBe(0);
});

test('estimates arrival from the driving distance', () => {
  expect(estimateArrival(START, buildFix(10_000, 0), START.at)).toMatchObject({
    minutes: 19,
    arrivesAt: START.at + 19 * MINUTE_MS,
  });
});

test('gives no estimate from a stale fix', () => {
  expect(estimateArrival(START, buildFix(10_000, 0), START.at + 7 * MINUTE_MS)).toBeNull();
});
