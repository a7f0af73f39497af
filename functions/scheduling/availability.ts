import type { Transaction } from 'firebase-admin/firestore';
import type { Instant } from '@/domain/common/time';
import { getSlotRange, listWeekIds, type Reservation } from '@/domain/scheduling/calendar';
import {
  addDriveMargin,
  allocateUnit,
  generateOpenDays,
  isOpenSlot,
  type Visit,
} from '@/domain/scheduling/slots';
import type { InstallPlace, Shop } from '@/domain/shops/shop';
import type { ServerContext } from '../core/context';
import { requireZipArea } from '../shops/shop-location';
import { readReservations } from './calendar';

export interface SlotNeed {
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

export function resolveVisit(shop: Shop, { installPlace, zip, durationMin }: SlotNeed): Visit {
  const site = installPlace === 'shop' ? shop.location : requireZipArea(zip);
  return { installPlace, site, durationMin };
}

function listSlotWeekIds(slotStart: Instant, { durationMin }: Visit): string[] {
  return listWeekIds(addDriveMargin(getSlotRange({ slotStart, durationMin })));
}

/** Reads calendar weeks only as it reaches them, and returns null rather than exceed `maxWeekCount`. */
export async function findEarliestSlot(
  context: ServerContext,
  shop: Shop,
  need: SlotNeed,
  maxWeekCount: number = Infinity,
): Promise<Instant | null> {
  const visit = resolveVisit(shop, need);
  const loadedWeekIds: string[] = [];
  const reservations: Reservation[] = [];
  for (const { slotStarts } of generateOpenDays(shop, visit, context.getNow())) {
    for (const slotStart of slotStarts) {
      const weekIds = listSlotWeekIds(slotStart, visit).filter((id) => !loadedWeekIds.includes(id));
      loadedWeekIds.push(...weekIds);
      if (loadedWeekIds.length > maxWeekCount) return null;
      reservations.push(...(await readReservations(context, shop.id, weekIds)));
      if (allocateUnit(shop, reservations, visit, slotStart)) return slotStart;
    }
  }
  return null;
}

/** The free-slot check. Returns what to pass to `addReservation`, or null if the slot is closed or taken. */
export async function findFreeUnit(
  context: ServerContext,
  shop: Shop,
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
