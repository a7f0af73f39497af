import type { CollectionPath } from '../common/collections';
import { DAY_MS, MINUTE_MS, type Instant } from '../common/time';
import type { GeoPoint } from '../geo/distance';

/** `end` is exclusive. */
export interface TimeRange {
  start: Instant;
  end: Instant;
}

export type Resource = 'bay' | 'van';

/** Time taken by a job or blocked by the office. */
export interface Reservation extends TimeRange {
  /** The job's ID, or one derived from the blocked time's. */
  id: string;
  resource: Resource | 'all';
  /** Which bay or van, from 0. Null takes every one. */
  unitIndex: number | null;
  /** The van's location. Null where no drive is needed. */
  point: GeoPoint | null;
}

/** A reservation is stored in each week that it overlaps. */
interface CalendarWeek {
  id: string;
  reservations: Record<string, Reservation>;
  /** Read by Firestore's TTL policy. */
  deleteAt: Date;
}

const WEEK_MS = 7 * DAY_MS;
const FIRST_MONDAY = Date.UTC(1970, 0, 5);

export function getCalendarsPath(shopId: string): CollectionPath<CalendarWeek> {
  return `shops/${shopId}/calendars`;
}

/** A week's ID is its Monday's date in UTC, so it holds when a shop serves several time zones. */
export function listWeekIds({ start, end }: TimeRange): string[] {
  const weekIds = [];
  for (let monday = start - ((start - FIRST_MONDAY) % WEEK_MS); monday < end; monday += WEEK_MS) {
    weekIds.push(new Date(monday).toISOString().slice(0, 10));
  }
  return weekIds;
}

export function getSlotRange(slot: { slotStart: Instant; durationMin: number }): TimeRange {
  return { start: slot.slotStart, end: slot.slotStart + slot.durationMin * MINUTE_MS };
}
