import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addLocalDays, getInstant, getLocalDate, getWeekdayIndex } from './local-date';

test('getLocalDate uses the given time zone', () => {
  expect(getLocalDate(Date.parse('2027-01-09T03:00Z'), 'America/Chicago')).toBe('2027-01-08');
});

test.each([
  ['2027-03-13', '2027-03-13T14:00Z'],
  ['2027-03-14', '2027-03-14T13:00Z'],
  ['2027-11-07', '2027-11-07T14:00Z'],
])('8:00 in Chicago on %s is %s', (date, expected) => {
  expect(getInstant(date, 8 * 60, 'America/Chicago')).toBe(Date.parse(expected));
});

test.each([
  ['skipped', '2027-03-14', 150, '2027-03-14T02:30-06:00'],
  ['repeated', '2027-11-07', 90, '2027-11-07T01:30-05:00'],
])('a %s time has the offset from before the clock change', (_kind, date, minute, expected) => {
  expect(getInstant(date, minute, 'America/Chicago')).toBe(Date.parse(expected));
});

test('getWeekdayIndex counts from Sunday', () => {
  expect(getWeekdayIndex('2027-01-08')).toBe(5);
});

test('every minute of a local date maps back to that date', () => {
  const timeZones = fc.constantFrom('America/New_York', 'America/Phoenix', 'Pacific/Guam');
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(1439), timeZones, (dayCount, minuteOfDay, timeZone) => {
      const date = addLocalDays('2027-01-01', dayCount);
      expect(getLocalDate(getInstant(date, minuteOfDay, timeZone), timeZone)).toBe(date);
    }),
  );
});
