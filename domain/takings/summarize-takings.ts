import type { LocalDate } from '../common/local-date';
import { sumCents } from '../payments/balance';
import { PAYMENT_METHODS, type PaymentMethod } from '../payments/ledger';
import { listDates, type DateRange } from './periods';
import type { FitterTakings, TakingsDay } from './takings';

export interface TakingsSummary {
  amountCents: number;
  refundedCents: number;
  paymentCount: number;
  /** Every date of the range, with zero where nothing was taken. */
  byDay: { date: LocalDate; amountCents: number }[];
  /** Largest first, as is `byFitter`. */
  byMethod: { method: PaymentMethod; amountCents: number }[];
  byFitter: FitterTakings[];
}

function sumDays(days: TakingsDay[], getValue: (day: TakingsDay) => number | undefined): number {
  return days.reduce((total, day) => total + (getValue(day) ?? 0), 0);
}

function compareLargestFirst(a: { amountCents: number }, b: { amountCents: number }): number {
  return b.amountCents - a.amountCents;
}

export function summarizeTakings(days: TakingsDay[], range: DateRange): TakingsSummary {
  const centsByDate = new Map(days.map((day) => [day.id, day.amountCents]));
  const methods = PAYMENT_METHODS.filter((method) => days.some((day) => method in day.byMethod));
  const fitters = new Map(days.flatMap((day) => Object.entries(day.byFitter)));
  return {
    amountCents: sumCents(days),
    refundedCents: sumDays(days, (day) => day.refundedCents),
    paymentCount: sumDays(days, (day) => day.paymentCount),
    byDay: listDates(range).map((date) => ({ date, amountCents: centsByDate.get(date) ?? 0 })),
    byMethod: methods
      .map((method) => ({ method, amountCents: sumDays(days, (day) => day.byMethod[method]) }))
      .sort(compareLargestFirst),
    byFitter: [...fitters]
      .map(([id, { name }]) => ({
        name,
        amountCents: sumDays(days, (day) => day.byFitter[id]?.amountCents),
      }))
      .sort(compareLargestFirst),
  };
}
