import { expect, test } from 'vitest';
import { HOUR_MS } from './time';
import { getZoneOffsetMs } from './zone-offset';

test.each([
  ['America/Chicago', '2027-03-14T07:59:59.999Z', -6],
  ['America/Chicago', '2027-03-14T08:00:00.000Z', -5],
  ['America/Chicago', '2027-01-01T06:30:00.000Z', -6],
  ['America/Phoenix', '2027-07-01T12:00:00.000Z', -7],
  ['Pacific/Guam', '2026-12-31T20:00:00.000Z', 10],
  ['Pacific/Pago_Pago', '2027-01-01T05:00:00.000Z', -11],
])('the offset of %s at %s is %d hours', (timeZone, time, expectedHours) => {
  expect(getZoneOffsetMs(Date.parse(time), timeZone)).toBe(expectedHours * HOUR_MS);
});
