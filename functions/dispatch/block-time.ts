import type { Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@/domain/common/domain-error';
import { getLocalDate } from '@/domain/common/local-date';
import { DAY_MS, MINUTE_MS } from '@/domain/common/time';
import { getBlockedTimesPath, type BlockResource } from '@/domain/dispatch/blocked-time';
import {
  getSlotRange,
  listWeekIds,
  type Reservation,
  type TimeRange,
} from '@/domain/scheduling/calendar';
import { getOpeningRange } from '@/domain/scheduling/opening-hours';
import { addDriveMargin, allocateUnit, type Visit } from '@/domain/scheduling/slots';
import { SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import type { MemberContext } from '../core/context';
import { findDocument, getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { addReservation, readReservations, removeReservation } from '../scheduling/calendar';

const BLOCK_RETENTION_MS = 30 * DAY_MS;

/** No job's ID has a colon, so an ID that the caller chose cannot replace a job's reservation. */
function getReservationId(blockId: string): string {
  return `block:${blockId}`;
}

function clampToClosingTime(shop: Shop, { start, end }: TimeRange): TimeRange {
  const { timeZone } = shop.location;
  const opening = getOpeningRange(shop, getLocalDate(start, timeZone), timeZone);
  return { start, end: opening && opening.end > start ? Math.min(end, opening.end) : end };
}

/** One bay or van is taken as a booking would take it. Blocking everything needs none to be free. */
async function planReservation(
  context: MemberContext,
  transaction: Transaction,
  shop: Shop,
  { resource, ...range }: TimeRange & { resource: BlockResource },
): Promise<Omit<Reservation, 'id'>> {
  if (resource === 'all') return { ...range, resource, unitIndex: null, point: null };
  const visit: Visit = {
    installPlace: resource === 'bay' ? 'shop' : 'home',
    site: shop.location,
    durationMin: (range.end - range.start) / MINUTE_MS,
  };
  const weekIds = listWeekIds(addDriveMargin(range));
  const reservations = await readReservations(context, shop.id, weekIds, transaction);
  const unit = allocateUnit(shop, reservations, visit, range.start);
  if (!unit) throw new DomainError(`dispatch.errors.noFreeUnit.${resource}`);
  return unit;
}

export async function blockTime(
  context: MemberContext,
  { blockId: id, resource, note, ...slot }: HandlerInput<'blockTime'>,
): Promise<HandlerOutput<'blockTime'>> {
  const { db, shopId } = context;
  const shop = await requireDocument(getReference(db, SHOPS_PATH, shopId));
  const range = clampToClosingTime(shop, getSlotRange(slot));
  const reference = getReference(db, getBlockedTimesPath(shopId), id);
  await db.runTransaction(async (transaction) => {
    if (await findDocument(reference, transaction)) return;
    if (range.end <= context.getNow()) throw new DomainError('dispatch.errors.blockInPast');
    const reservation = await planReservation(context, transaction, shop, { ...range, resource });
    addReservation(context, transaction, shopId, { ...reservation, id: getReservationId(id) });
    const deleteAt = new Date(range.end + BLOCK_RETENTION_MS);
    transaction.create(reference, { id, ...range, resource, note, deleteAt });
  });
  return {};
}

export async function unblockTime(
  context: MemberContext,
  { blockId }: HandlerInput<'unblockTime'>,
): Promise<HandlerOutput<'unblockTime'>> {
  const { db, shopId } = context;
  const reference = getReference(db, getBlockedTimesPath(shopId), blockId);
  await db.runTransaction(async (transaction) => {
    const block = await findDocument(reference, transaction);
    if (!block) return;
    removeReservation(context, transaction, shopId, { ...block, id: getReservationId(blockId) });
    transaction.delete(reference);
  });
  return {};
}
