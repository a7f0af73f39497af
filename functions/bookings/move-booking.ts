import type { Transaction } from 'firebase-admin/firestore';
import { findMoveRefusal, getReminderTime } from '@/domain/bookings/booking-changes';
import { DomainError } from '@/domain/common/domain-error';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { getSlotRange } from '@/domain/scheduling/calendar';
import { removeNoticePeriod } from '@/domain/scheduling/slots';
import { SHOPS_PATH } from '@/domain/shops/shop';
import type { ServerContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { runTransactionWithNotices } from '../notices/pending-notices';
import { findFreeUnit } from '../scheduling/availability';
import { addReservation, removeReservation } from '../scheduling/calendar';
import { readOwnBooking, type BookingActor } from './booking-access';

/** Returns the moved job, or null if it already has that slot, as after a repeated call. */
async function moveVisit(
  context: ServerContext,
  transaction: Transaction,
  actor: BookingActor,
  { jobId, slotStart }: HandlerInput<'moveBooking'>,
): Promise<Job | null> {
  const now = context.getNow();
  const { job, linkedJobs } = await readOwnBooking(context, transaction, actor, jobId);
  if (job.slotStart === slotStart) return null;
  const refusal = findMoveRefusal(job, actor.party, now);
  if (refusal) throw new DomainError(refusal);

  const shop = await requireDocument(getReference(context.db, SHOPS_PATH, job.shopId), transaction);
  const settings = actor.party === 'shop' ? removeNoticePeriod(shop) : shop;
  const choice = { ...job, slotStart, movedJobId: jobId };
  const unit = await findFreeUnit(context, settings, choice, transaction);
  if (!unit) throw new DomainError('booking.errors.slotTaken');

  removeReservation(context, transaction, shop.id, { id: jobId, ...getSlotRange(job) });
  addReservation(context, transaction, shop.id, { id: jobId, ...unit });
  const changes = { slotStart, updatedAt: now };
  for (const { id } of linkedJobs) {
    transaction.update(getReference(context.db, JOBS_PATH, id), changes);
  }
  transaction.update(getReference(context.db, JOBS_PATH, jobId), {
    ...changes,
    remindAt: getReminderTime(slotStart, now),
  });
  return { ...job, ...changes };
}

/** Moves a booking and its extra work to another slot. Price, stock and card hold stay as they are. */
export async function moveBooking(
  context: ServerContext,
  actor: BookingActor,
  input: HandlerInput<'moveBooking'>,
): Promise<HandlerOutput<'moveBooking'>> {
  await runTransactionWithNotices(context, async (transaction, addNotice) => {
    const job = await moveVisit(context, transaction, actor, input);
    if (job) addNotice({ kind: 'booking_moved', job });
  });
  return {};
}
