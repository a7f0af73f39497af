import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { DAY_MS, type Instant } from './time';

/** A calendar day without a time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  return lightFormat(new TZDate(instant, timeZone), 'yyyy-MM-dd');
}

/** Returns the instant at which clocks in `timeZone` show `minuteOfDay` on `date`. */
export function getInstant(date: LocalDate, minuteOfDay: number, timeZone: string): Instant {
  const day = new Date(date);
  return new TZDate(
    day.getUTCFullYear(),
    day.getUTCMonth(),
    day.getUTCDate(),
    0,
    minuteOfDay,
    timeZone,
  ).getTime();
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}
