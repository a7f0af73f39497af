import { convertKmToMiles } from '../geo/distance';
import { isRightToLeft, type Language } from './languages';
import type { LocalDate } from './local-date';
import type { Instant } from './time';

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  month: { year: 'numeric', month: 'long' },
  monthDay: { month: 'short', day: 'numeric' },
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  dayTime: { weekday: 'short', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  formatMoney: (cents: number) => string;
  formatNumber: (value: number) => string;
  /** Always has one decimal, so that "5.0" is not read as a count. */
  formatRating: (rating: number) => string;
  /** Returns the number of miles alone; the unit belongs to the translated string. */
  formatMiles: (km: number) => string;
  /** Omit `timeZone` only for times that belong to the reader, such as a chat message's. */
  formatInstant: (instant: Instant, style: DateStyle, timeZone?: string) => string;
  formatLocalDate: (date: LocalDate, style: DateStyle) => string;
}

function createFormatter(language: Language): Formatter {
  // Latin digits match what is printed on tires, plates and US receipts.
  const locale = `${language}-US-u-nu-latn`;
  // Arabic's own pattern for dollars mixes directions, which reorders a minus sign.
  const moneyFormat = new Intl.NumberFormat(isRightToLeft(language) ? 'en-US' : locale, {
    style: 'currency',
    currency: 'USD',
  });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const ratingFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatInstant(instant: Instant, style: DateStyle, timeZone?: string): string {
    const key = `${style} ${timeZone}`;
    const dateFormat =
      dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone });
    dateFormats.set(key, dateFormat);
    return dateFormat.format(instant);
  }

  return {
    formatMoney: (cents) => isolateLeftToRight(moneyFormat.format(cents / 100), language),
    formatNumber: (value) => numberFormat.format(value),
    formatRating: (rating) => ratingFormat.format(rating),
    formatMiles: (km) => numberFormat.format(convertKmToMiles(km)),
    formatInstant,
    formatLocalDate: (date, style) => formatInstant(Date.parse(date), style, 'UTC'),
  };
}

// Constructing an Intl format costs far more than using one.
const formatters: Partial<Record<Language, Formatter>> = {};

export function getFormatter(language: Language): Formatter {
  return (formatters[language] ??= createFormatter(language));
}

/** Keeps a size, plate or phone number in its own order inside right-to-left text. */
export function isolateLeftToRight(text: string, language: Language): string {
  return isRightToLeft(language) ? `\u2066${text}\u2069` : text;
}

const PART_SEPARATOR = ' · ';
const ARABIC_LETTER = /[\u0621-\u064a]/;

/**
 * Orders the dot-separated parts of an Arabic line from right to left, each in its own direction.
 * Otherwise a Latin name sets the whole line's direction, and a number after it leaves its unit.
 */
export function isolateLineParts(line: string): string {
  if (!line.includes(PART_SEPARATOR) || !ARABIC_LETTER.test(line)) return line;
  const parts = line.split(PART_SEPARATOR).map((part) => `\u2068${part}\u2069`);
  return `\u200f${parts.join(PART_SEPARATOR)}`;
}
