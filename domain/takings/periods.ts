import { addLocalDays, type LocalDate } from '../common/local-date';

export const TAKINGS_PERIODS = ['week', 'month', 'lastMonth', 'year', 'lastYear'] as const;
export type TakingsPeriod = (typeof TAKINGS_PERIODS)[number];

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

function getMonthToDate(to: LocalDate): DateRange {
  return { from: `${to.slice(0, 7)}-01`, to };
}

function getYearToDate(to: LocalDate): DateRange {
  return { from: `${to.slice(0, 4)}-01-01`, to };
}

export function getPeriodRange(period: TakingsPeriod, today: LocalDate): DateRange {
  switch (period) {
    case 'week':
      return { from: addLocalDays(today, -6), to: today };
    case 'month':
      return getMonthToDate(today);
    case 'lastMonth':
      return getMonthToDate(addLocalDays(getMonthToDate(today).from, -1));
    case 'year':
      return getYearToDate(today);
    case 'lastYear':
      return getYearToDate(addLocalDays(getYearToDate(today).from, -1));
  }
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = from; date <= to; date = addLocalDays(date, 1)) dates.push(date);
  return dates;
}
