import { addLocalDays, getWeekdayIndex, type LocalDate } from '../common/local-date';

const MAX_WEEKS_PER_MONTH = 6;

/** Any Sunday to Saturday, for formatting the weekdays' names. */
export const WEEKDAY_DATES = Array.from({ length: 7 }, (_, index) =>
  addLocalDays('2023-01-01', index),
);

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

export function getAdjacentMonthStart(monthStart: LocalDate, direction: -1 | 1): LocalDate {
  return getMonthStart(addLocalDays(monthStart, direction === 1 ? 31 : -1));
}

/** Lists six weeks from Sunday, so that every month is as tall, with null for the days of other months. */
export function listMonthWeeks(monthStart: LocalDate): (LocalDate | null)[][] {
  const firstSunday = addLocalDays(monthStart, -getWeekdayIndex(monthStart));
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, weekdayIndex) => {
      const date = addLocalDays(firstSunday, weekIndex * 7 + weekdayIndex);
      return getMonthStart(date) === monthStart ? date : null;
    }),
  );
}
