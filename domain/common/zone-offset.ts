import { SECOND_MS, type Instant } from './time';

// Constructing an Intl format costs far more than using one.
const formatsByTimeZone: Record<string, Intl.DateTimeFormat> = {};

function getFormat(timeZone: string): Intl.DateTimeFormat {
  return (formatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  }));
}

/**
 * Returns how far clocks in `timeZone` are ahead of UTC at `instant`. It reads the wall-clock time,
 * because @date-fns/tz needs an Intl polyfill with the whole time zone database on Hermes.
 */
export function getZoneOffsetMs(instant: Instant, timeZone: string): number {
  const text = getFormat(timeZone).format(instant);
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = text.split(/\D+/).map(Number);
  // Some engines write the hour after midnight as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallClockMs - Math.floor(instant / SECOND_MS) * SECOND_MS;
}
