import { getInstant, getLocalDate, getWeekdayIndex, type LocalDate } from '../common/local-date';
import type { Instant } from '../common/time';
import type { ShopSettings } from '../shops/shop';
import { getSlotRange, type TimeRange } from './calendar';

export type OpeningSettings = Pick<ShopSettings, 'hours' | 'closedDates'>;

/** Returns when the shop opens and closes on `date` in `timeZone`, or null if it is closed. */
export function getOpeningRange(
  { hours, closedDates }: OpeningSettings,
  date: LocalDate,
  timeZone: string,
): TimeRange | null {
  const dayHours = hours[getWeekdayIndex(date)];
  if (!dayHours || closedDates.includes(date)) return null;
  return {
    start: getInstant(date, dayHours.openMin, timeZone),
    end: getInstant(date, dayHours.closeMin, timeZone),
  };
}

export function fitsOpeningHours(
  settings: OpeningSettings,
  job: { slotStart: Instant; durationMin: number; timeZone: string },
): boolean {
  const { start, end } = getSlotRange(job);
  const opening = getOpeningRange(settings, getLocalDate(start, job.timeZone), job.timeZone);
  return opening !== null && start >= opening.start && end <= opening.end;
}

/** A slot never spans two days, so no work longer than this can be booked. */
export function getLongestOpeningMin({ hours }: Pick<OpeningSettings, 'hours'>): number {
  return Math.max(...hours.map((day) => (day ? day.closeMin - day.openMin : 0)));
}
