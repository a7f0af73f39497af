import type { Transaction } from 'firebase-admin/firestore';
import type { Instant } from '@/domain/common/time';
import type { Reservation } from '@/domain/scheduling/calendar';
import {
  allocateUnit,
  isOpenSlot,
  listSlotWeekIds,
  scanForEarliestSlot,
  type Visit,
} from '@/domain/scheduling/slots';
import type { InstallPlace, ShopListing } from '@/domain/shops/shop';
import type { ServerContext } from '../core/context';
import { requireZipArea } from '../geo/zip-table';
import { readReservations, readWeeks } from './calendar';

interface SlotNeed {
  installPlace: InstallPlace;
  /** The customer's ZIP. Ignored for work at the shop. */
  zip: string;
  durationMin: number;
}

interface SlotChoice extends SlotNeed {
  slotStart: Instant;
  /** The booking being rescheduled, whose own time counts as free. */
  movedJobId?: string;
}

export function resolveVisit(
  shop: ShopListing,
  { installPlace, zip, durationMin }: SlotNeed,
): Visit {
  const site = installPlace === 'shop' ? shop.location : requireZipArea(zip);
  return { installPlace, site, durationMin };
}

/**
 * Finds the earliest slot for each of `searches`. Each round reads the next weeks that any of them needs
 * in one round trip. The shops share `maxReadCount` calendar reads, so a full shop can use those that
 * the others did not need. One that is unresolved when they run out gets null.
 */
export async function findEarliestSlots(
  context: ServerContext,
  searches: { shop: ShopListing; need: SlotNeed }[],
  maxReadCount: number = Infinity,
): Promise<(Instant | null)[]> {
  const now = context.getNow();
  const calendars = searches.map((search) => ({
    ...search,
    weeks: new Map<string, Reservation[]>(),
  }));
  let remainingReadCount = maxReadCount;
  while (true) {
    const scans = calendars.map(({ shop, need, weeks }) => ({
      shopId: shop.id,
      weeks,
      ...scanForEarliestSlot(shop, weeks, resolveVisit(shop, need), now),
    }));
    const reads = scans
      .flatMap((scan) => scan.missingWeekIds.map((weekId) => ({ ...scan, weekId })))
      .slice(0, remainingReadCount);
    remainingReadCount -= reads.length;
    if (reads.length === 0) return scans.map(({ slotStart }) => slotStart);
    const results = await readWeeks(context, reads);
    reads.forEach(({ weeks, weekId }, index) => weeks.set(weekId, results[index] ?? []));
  }
}

/** The free-slot check. Returns what to pass to `addReservation`, or null if the slot is closed or taken. */
export async function findFreeUnit(
  context: ServerContext,
  shop: ShopListing,
  { slotStart, movedJobId, ...need }: SlotChoice,
  transaction?: Transaction,
): Promise<Omit<Reservation, 'id'> | null> {
  const visit = resolveVisit(shop, need);
  if (!isOpenSlot(shop, visit, slotStart, context.getNow())) return null;
  const weekIds = listSlotWeekIds(slotStart, visit);
  const reservations = await readReservations(context, shop.id, weekIds, transaction);
  const otherReservations = reservations.filter(({ id }) => id !== movedJobId);
  return allocateUnit(shop, otherReservations, visit, slotStart);
}
