import { DAY_MS, MINUTE_MS, type Instant } from './time';
import { getZoneOffsetMs } from './zone-offset';

/** A calendar day without a time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

function getUtcDate(instant: Instant): LocalDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  return getUtcDate(instant + getZoneOffsetMs(instant, timeZone));
}

/**
 * Returns the instant at which clocks in `timeZone` show `minuteOfDay` on `date`. A time that a
 * clock change repeats or skips is read with the offset from before that change.
 */
export function getInstant(date: LocalDate, minuteOfDay: number, timeZone: string): Instant {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const previousOffsetMs = getZoneOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetMs = getZoneOffsetMs(wallClockMs - previousOffsetMs, timeZone);
  if (offsetMs === previousOffsetMs) return wallClockMs - offsetMs;
  return wallClockMs - getZoneOffsetMs(wallClockMs - offsetMs, timeZone);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}
