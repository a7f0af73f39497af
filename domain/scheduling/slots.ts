import { addLocalDays, getLocalDate, type LocalDate } from '../common/local-date';
import { MINUTE_MS, type Instant } from '../common/time';
import { getDrivingMinutes, type GeoPoint, type ZipArea } from '../geo/distance';
import type { InstallPlace, ShopSettings } from '../shops/shop';
import {
  getSlotRange,
  listWeekIds,
  type Reservation,
  type Resource,
  type TimeRange,
} from './calendar';
import { getOpeningRange, type OpeningSettings } from './opening-hours';

export const BOOKING_HORIZON_DAYS = 28;
const SLOT_INTERVAL_MS = 30 * MINUTE_MS;
// Drives are measured between ZIP centres, and two addresses in one ZIP are still apart.
const MIN_DRIVE_MIN = 10;
// Bounds how far around a slot the calendar is read.
const MAX_DRIVE_MIN = 6 * 60;

type SlotSettings = OpeningSettings & Pick<ShopSettings, 'noticeMin' | 'bayCount' | 'vanCount'>;

/** The work that a slot is looked for. */
export interface Visit {
  installPlace: InstallPlace;
  /** The shop's location, or the centre of the customer's ZIP. Hours are reckoned in its time zone. */
  site: ZipArea;
  durationMin: number;
}

export interface SlotDay {
  date: LocalDate;
  slotStarts: Instant[];
}

function getResource({ installPlace }: Visit): Resource {
  return installPlace === 'shop' ? 'bay' : 'van';
}

function getDriveMs(from: GeoPoint, to: GeoPoint): number {
  return Math.min(MAX_DRIVE_MIN, Math.max(MIN_DRIVE_MIN, getDrivingMinutes(from, to))) * MINUTE_MS;
}

function isWithinGap(first: TimeRange, second: TimeRange, gapMs: number): boolean {
  return first.start < second.end + gapMs && second.start < first.end + gapMs;
}

function hasConflict(reservation: Reservation, visit: Visit, range: TimeRange): boolean {
  if (reservation.resource !== 'all' && reservation.resource !== getResource(visit)) return false;
  // Most reservations are on other days, which this rules out without computing a distance.
  if (!isWithinGap(reservation, range, MAX_DRIVE_MIN * MINUTE_MS)) return false;
  const driveMs = reservation.point ? getDriveMs(reservation.point, visit.site) : 0;
  return isWithinGap(reservation, range, driveMs);
}

/** Widens `range` to hold every reservation that can conflict with work inside it. */
export function addDriveMargin({ start, end }: TimeRange): TimeRange {
  return { start: start - MAX_DRIVE_MIN * MINUTE_MS, end: end + MAX_DRIVE_MIN * MINUTE_MS };
}

export function listSlotWeekIds(slotStart: Instant, { durationMin }: Visit): string[] {
  return listWeekIds(addDriveMargin(getSlotRange({ slotStart, durationMin })));
}

/** Yields, day by day, the starts that hours, closures and notice allow, whether free or not. */
function* generateOpenDays(
  settings: SlotSettings,
  { site, durationMin }: Visit,
  now: Instant,
): Generator<SlotDay> {
  const today = getLocalDate(now, site.timeZone);
  const earliestStart = now + settings.noticeMin * MINUTE_MS;
  for (let dayIndex = 0; dayIndex < BOOKING_HORIZON_DAYS; dayIndex += 1) {
    const date = addLocalDays(today, dayIndex);
    const opening = getOpeningRange(settings, date, site.timeZone);
    if (!opening) continue;
    const latestStart = opening.end - durationMin * MINUTE_MS;
    const slotStarts = [];
    for (let start = opening.start; start <= latestStart; start += SLOT_INTERVAL_MS) {
      if (start >= earliestStart) slotStarts.push(start);
    }
    yield { date, slotStarts };
  }
}

export function isOpenSlot(
  settings: SlotSettings,
  visit: Visit,
  slotStart: Instant,
  now: Instant,
): boolean {
  const slotDate = getLocalDate(slotStart, visit.site.timeZone);
  for (const { date, slotStarts } of generateOpenDays(settings, visit, now)) {
    if (date === slotDate) return slotStarts.includes(slotStart);
  }
  return false;
}

/** Picks the bay or van for a visit at `slotStart`. Returns null if none is free. */
export function allocateUnit(
  settings: SlotSettings,
  reservations: Reservation[],
  visit: Visit,
  slotStart: Instant,
): Omit<Reservation, 'id'> | null {
  const resource = getResource(visit);
  const range = getSlotRange({ slotStart, durationMin: visit.durationMin });
  const busyIndexes = new Set(
    reservations
      .filter((reservation) => hasConflict(reservation, visit, range))
      .map(({ unitIndex }) => unitIndex),
  );
  // Comparing counts keeps room for the jobs of a bay or van that the shop has since removed.
  const unitCount = resource === 'bay' ? settings.bayCount : settings.vanCount;
  if (busyIndexes.has(null) || busyIndexes.size >= unitCount) return null;

  let unitIndex = 0;
  while (busyIndexes.has(unitIndex)) unitIndex += 1;
  const { lat, lon } = visit.site;
  return { ...range, resource, unitIndex, point: resource === 'van' ? { lat, lon } : null };
}

/** Lists the days that have a free slot. */
export function listFreeDays(
  settings: SlotSettings,
  reservations: Reservation[],
  visit: Visit,
  now: Instant,
): SlotDay[] {
  return [...generateOpenDays(settings, visit, now)]
    .map(({ date, slotStarts }) => ({
      date,
      slotStarts: slotStarts.filter((start) => allocateUnit(settings, reservations, visit, start)),
    }))
    .filter(({ slotStarts }) => slotStarts.length > 0);
}

/** Finds the earliest free slot, or stops at the first slot that needs a week not yet loaded. */
export function scanForEarliestSlot(
  settings: SlotSettings,
  reservationsByWeek: Map<string, Reservation[]>,
  visit: Visit,
  now: Instant,
): { slotStart: Instant | null; missingWeekIds: string[] } {
  const reservations = [...reservationsByWeek.values()].flat();
  for (const { slotStarts } of generateOpenDays(settings, visit, now)) {
    for (const slotStart of slotStarts) {
      const weekIds = listSlotWeekIds(slotStart, visit);
      const missingWeekIds = weekIds.filter((weekId) => !reservationsByWeek.has(weekId));
      if (missingWeekIds.length > 0) return { slotStart: null, missingWeekIds };
      if (allocateUnit(settings, reservations, visit, slotStart)) {
        return { slotStart, missingWeekIds };
      }
    }
  }
  return { slotStart: null, missingWeekIds: [] };
}

/** Notice protects a shop from customers' choices, so a time that the shop chose needs none. */
export function removeNoticePeriod<Settings extends SlotSettings>(settings: Settings): Settings {
  return { ...settings, noticeMin: 0 };
}
