import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildShop } from '@/dev/sample-data/build-records';
import { HOUR_MS, MINUTE_MS } from '../common/time';
import { getDrivingMinutes } from '../geo/distance';
import { fitsOpeningHours } from './opening-hours';
import { allocateUnit, isOpenSlot, listFreeDays } from './slots';

const shop = buildShop();
const AUSTIN = shop.location;
// A 61-minute drive from AUSTIN.
const ROUND_ROCK = { ...AUSTIN, lat: 30.52, lon: -97.668 };
const EL_PASO = { ...AUSTIN, lat: 31.758, lon: -106.478, timeZone: 'America/Denver' };
const bayVisit = { installPlace: 'shop', site: AUSTIN, durationMin: 60 };
const vanVisit = { ...bayVisit, installPlace: 'home' };

/** Returns the instant of `time` on Monday 2027-02-01 in Austin. */
function parseTime(time) {
  return Date.parse(`2027-02-01T${time}-06:00`);
}

function listMondayStarts(settings, reservations, visit, now = parseTime('00:00')) {
  const days = listFreeDays(settings, reservations, visit, now);
  return days.find(({ date }) => date === '2027-02-01')?.slotStarts ?? [];
}

function reserveSlot(visit, time, fields = {}) {
  return { id: time, ...allocateUnit(shop, [], visit, parseTime(time)), ...fields };
}

describe('opening hours', () => {
  test('slots run from opening time until the work would end at closing time', () => {
    const starts = listMondayStarts(shop, [], { ...bayVisit, durationMin: 90 });
    expect([starts[0], starts.at(-1)]).toEqual([parseTime('08:00'), parseTime('16:30')]);
  });

  test('the first slot leaves the shop its notice', () => {
    expect(listMondayStarts(shop, [], bayVisit, parseTime('09:10'))[0]).toBe(parseTime('10:30'));
  });

  test('a closed date has no slots', () => {
    expect(listMondayStarts({ ...shop, closedDates: ['2027-02-01'] }, [], bayVisit)).toEqual([]);
  });

  test('a closed weekday has no slots', () => {
    expect(listMondayStarts({ ...shop, hours: shop.hours.with(1, null) }, [], bayVisit)).toEqual(
      [],
    );
  });

  test('hours are reckoned in the time zone of the place of work', () => {
    const [firstStart] = listMondayStarts(shop, [], { ...vanVisit, site: EL_PASO });
    expect(firstStart).toBe(Date.parse('2027-02-01T08:00-07:00'));
  });

  test.each([
    ['spring', '2027-03-13T08:00-06:00', '2027-03-14T08:00-05:00'],
    ['fall', '2027-11-06T08:00-05:00', '2027-11-07T08:00-06:00'],
  ])('the shop opens at 8:00 on both sides of the %s clock change', (_, before, after) => {
    const days = listFreeDays(shop, [], bayVisit, Date.parse(before) - 2 * HOUR_MS);
    expect(days.slice(0, 2).map(({ slotStarts }) => slotStarts[0])).toEqual([
      Date.parse(before),
      Date.parse(after),
    ]);
  });

  test.each([
    ['2027-03-14', 46],
    ['2027-11-07', 50],
  ])('a 24-hour shop on %s has %i half-hour slots', (date, slotCount) => {
    const settings = { ...shop, hours: shop.hours.map(() => ({ openMin: 0, closeMin: 1440 })) };
    const days = listFreeDays(settings, [], { ...bayVisit, durationMin: 30 }, Date.parse(date));
    expect(days.find((day) => day.date === date).slotStarts).toHaveLength(slotCount);
  });

  test.each([
    ['between two slots', parseTime('10:10')],
    ['in the past', parseTime('10:00') - 24 * HOUR_MS],
    ['beyond the horizon', parseTime('10:00') + 28 * 24 * HOUR_MS],
  ])('a start %s is not an open slot', (_, slotStart) => {
    expect(isOpenSlot(shop, bayVisit, slotStart, parseTime('00:00'))).toBe(false);
  });
});

describe('bays and vans', () => {
  test('a bay takes jobs back to back, and none that overlap', () => {
    const starts = listMondayStarts(shop, [reserveSlot(bayVisit, '09:00')], bayVisit);
    expect(starts.slice(0, 2)).toEqual([parseTime('08:00'), parseTime('10:00')]);
  });

  test('a second bay takes a job at the same time', () => {
    const reservations = [reserveSlot(bayVisit, '09:00')];
    const unit = allocateUnit({ ...shop, bayCount: 2 }, reservations, bayVisit, parseTime('09:00'));
    expect(unit).toMatchObject({ resource: 'bay', unitIndex: 1 });
  });

  test('a busy bay leaves the van free', () => {
    const starts = listMondayStarts(shop, [reserveSlot(bayVisit, '09:00')], vanVisit);
    expect(starts).toContain(parseTime('09:00'));
  });

  test('a job in a bay that was since removed still takes capacity', () => {
    const reservations = [reserveSlot(bayVisit, '09:00', { unitIndex: 1 })];
    expect(allocateUnit(shop, reservations, bayVisit, parseTime('09:00'))).toBeNull();
  });

  test('a van needs the drive to the job after and from the job before', () => {
    const reservations = [reserveSlot({ ...vanVisit, site: ROUND_ROCK }, '11:00')];
    expect(listMondayStarts(shop, reservations, vanVisit).slice(0, 3)).toEqual(
      ['08:00', '08:30', '13:30'].map(parseTime),
    );
  });

  test('a van needs a short drive between two addresses in one ZIP', () => {
    const starts = listMondayStarts(shop, [reserveSlot(vanVisit, '08:00')], vanVisit);
    expect(starts[0]).toBe(parseTime('09:30'));
  });

  test('blocked time takes every bay', () => {
    const block = reserveSlot(bayVisit, '08:00', { resource: 'all', unitIndex: null });
    expect(listMondayStarts({ ...shop, bayCount: 3 }, [block], bayVisit)[0]).toBe(
      parseTime('09:00'),
    );
  });
});

test('after any sequence of bookings, every van can drive its route within opening hours', () => {
  const attempt = fc.record({
    site: fc.constantFrom(AUSTIN, ROUND_ROCK, { ...AUSTIN, lat: 30.35 }),
    durationMin: fc.integer({ min: 5, max: 240 }),
    slotIndex: fc.nat(47),
  });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 3 }),
      fc.array(attempt, { minLength: 20, maxLength: 30 }),
      (vanCount, attempts) => {
        const settings = { ...shop, vanCount };
        const reservations = [];
        for (const { slotIndex, ...fields } of attempts) {
          const visit = { ...vanVisit, ...fields };
          const slotStart = parseTime('00:00') + slotIndex * 30 * MINUTE_MS;
          const unit = allocateUnit(settings, reservations, visit, slotStart);
          if (!unit || !isOpenSlot(settings, visit, slotStart, parseTime('00:00'))) continue;
          expect(unit.unitIndex).toBeLessThan(vanCount);
          expect(
            fitsOpeningHours(settings, { ...visit, slotStart, timeZone: AUSTIN.timeZone }),
          ).toBe(true);
          reservations.push(unit);
        }
        reservations.sort((a, b) => a.unitIndex - b.unitIndex || a.start - b.start);
        reservations.forEach((stop, index) => {
          const nextStop = reservations[index + 1];
          if (nextStop?.unitIndex !== stop.unitIndex) return;
          const driveMs = getDrivingMinutes(stop.point, nextStop.point) * MINUTE_MS;
          expect(nextStop.start).toBeGreaterThanOrEqual(stop.end + driveMs);
        });
      },
    ),
  );
});
