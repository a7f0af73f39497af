import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDrivingKm, getStraightLineKm } from './distance';

const points = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('one degree of latitude is 111.2 km in a straight line', () => {
  expect(getStraightLineKm({ lat: 30, lon: -97 }, { lat: 31, lon: -97 })).toBeCloseTo(111.2, 1);
});

test('one degree of latitude is 157.6 km by road', () => {
  expect(getDrivingKm({ lat: 30, lon: -97 }, { lat: 31, lon: -97 })).toBeCloseTo(157.6, 1);
});

test('distance is symmetric', () => {
  fc.assert(
    fc.property(points, points, (from, to) => {
      expect(getDrivingKm(from, to)).toBeCloseTo(getDrivingKm(to, from), 6);
    }),
  );
});
