import { DomainError } from '@/domain/common/domain-error';
import { DAY_MS } from '@/domain/common/time';
import { JOBS_PATH } from '@/domain/jobs/job';
import { listWeekIds } from '@/domain/scheduling/calendar';
import {
  addDriveMargin,
  BOOKING_HORIZON_DAYS,
  listFreeDays,
  removeNoticePeriod,
} from '@/domain/scheduling/slots';
import { SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import type { UserContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { findMember } from '../members/find-member';
import { resolveVisit } from './availability';
import { readReservations } from './calendar';

/** Returns the settings under which the caller may move `jobId`. Throws if the job is not theirs. */
async function getMoveSettings({ db, uid }: UserContext, shop: Shop, jobId: string): Promise<Shop> {
  const [job, member] = await Promise.all([
    requireDocument(getReference(db, JOBS_PATH, jobId)),
    findMember(db, shop.id, uid),
  ]);
  const isAdmin = member?.role === 'admin';
  if (job.shopId !== shop.id || (!isAdmin && job.customerId !== uid)) {
    throw new DomainError('common.errors.notFound');
  }
  return isAdmin ? removeNoticePeriod(shop) : shop;
}

export async function listSlots(
  context: UserContext,
  { shopId, movedJobId, ...need }: HandlerInput<'listSlots'>,
): Promise<HandlerOutput<'listSlots'>> {
  const now = context.getNow();
  const horizon = addDriveMargin({ start: now, end: now + BOOKING_HORIZON_DAYS * DAY_MS });
  const [shop, reservations] = await Promise.all([
    requireDocument(getReference(context.db, SHOPS_PATH, shopId)),
    readReservations(context, shopId, listWeekIds(horizon)),
  ]);
  const settings = movedJobId ? await getMoveSettings(context, shop, movedJobId) : shop;
  const visit = resolveVisit(shop, need);
  const otherReservations = reservations.filter(({ id }) => id !== movedJobId);
  return {
    timeZone: visit.site.timeZone,
    days: listFreeDays(settings, otherReservations, visit, now),
  };
}
