import { z } from 'zod';
import type { CollectionPath } from '../common/collections';
import { MAX_NAME_LENGTH } from '../common/limits';
import { instantSchema } from '../common/schemas';
import { DAY_MS, MINUTE_MS, type Instant } from '../common/time';
import type { TimeRange } from '../scheduling/calendar';
import type { ShopSettings } from '../shops/shop';

const BLOCK_RESOURCES = ['bay', 'van', 'all'] as const;
export type BlockResource = (typeof BLOCK_RESOURCES)[number];

const START_INTERVAL_MS = 30 * MINUTE_MS;

/** Time that the office keeps from being booked. The calendar holds a reservation for it. */
export interface BlockedTime extends TimeRange {
  id: string;
  resource: BlockResource;
  note: string;
  /** Read by Firestore's TTL policy. */
  deleteAt: Date;
}

export const MAX_BLOCK_MIN = DAY_MS / MINUTE_MS;

export const blockTermsSchema = z.object({
  resource: z.enum(BLOCK_RESOURCES),
  slotStart: instantSchema,
  durationMin: z.number().int().min(1).max(MAX_BLOCK_MIN),
  note: z.string().trim().max(MAX_NAME_LENGTH),
});

export function getBlockedTimesPath(shopId: string): CollectionPath<BlockedTime> {
  return `shops/${shopId}/office/dispatch/blockedTimes`;
}

export function listBlockResources({ bayCount, vanCount }: ShopSettings): BlockResource[] {
  const isOffered = { bay: bayCount > 0, van: vanCount > 0, all: true };
  return BLOCK_RESOURCES.filter((resource) => isOffered[resource]);
}

/** Includes the half hour under way, for the walk-in who is standing at the counter. */
export function listBlockStarts(opening: TimeRange, now: Instant): Instant[] {
  const starts = [];
  for (let start = opening.start; start < opening.end; start += START_INTERVAL_MS) {
    if (Math.min(start + START_INTERVAL_MS, opening.end) > now) starts.push(start);
  }
  return starts;
}
