import type { Transaction } from 'firebase-admin/firestore';
import { createBookingLines, listPaymentModes } from '@/domain/bookings/bookable-work';
import { getReminderTime } from '@/domain/bookings/booking-changes';
import { sumPriceLines } from '@/domain/bookings/price-lines';
import { getRequestThreadId } from '@/domain/chat/thread';
import { DomainError } from '@/domain/common/domain-error';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { createJobWork } from '@/domain/jobs/job-work';
import { createJobTasks } from '@/domain/jobs/tasks';
import { queryMembers } from '@/domain/members/queries';
import { createJobPayment } from '@/domain/payments/job-payment';
import { removeNoticePeriod } from '@/domain/scheduling/slots';
import { openJobThread } from '../chat/job-thread';
import type { UserContext } from '../core/context';
import { getReference, runQuery } from '../core/database';
import type { HandlerInput } from '../core/handlers';
import { requireNotBlocked } from '../moderation/block-check';
import { findFreeUnit } from '../scheduling/availability';
import { addReservation } from '../scheduling/calendar';
import { readCustomerRecords, resolveJobVehicle, updateCustomerRecords } from './customer-records';
import { resolveJobPlace } from './job-place';
import { createJobReference } from './job-reference';
import { loadWork } from './load-work';
import { checkPayOnDayLimit } from './pay-on-day-limit';

/** Reads and checks everything that a booking depends on. `commit` then writes all of it. */
export async function prepareBooking(
  context: UserContext,
  transaction: Transaction,
  jobId: string,
  input: HandlerInput<'createBooking'>,
): Promise<{ job: Job; commit: () => void }> {
  const { shopId, installPlace, slotStart, wheelLockKey, accessNotes } = input;
  const [{ shop, work, commit: commitWork }, records, members] = await Promise.all([
    loadWork(context, input, transaction),
    readCustomerRecords(context, transaction),
    // Two are enough to tell a one-person shop from a larger one.
    runQuery(context.db, queryMembers(shopId, 2), transaction),
    requireNotBlocked(context, context.uid, shopId),
  ]);
  const { category, durationMin, requestId, tires } = work.terms;

  const place = resolveJobPlace(shop, work, input);
  const priceLines = createBookingLines(work, installPlace);
  const agreedPriceCents = sumPriceLines(priceLines);
  if (agreedPriceCents !== input.shownTotalCents) {
    throw new DomainError('booking.errors.priceChanged');
  }
  const paymentMode = input.card ? 'in_app' : 'on_day';
  if (!listPaymentModes(shop, context.gateway !== null).includes(paymentMode)) {
    throw new DomainError('booking.errors.paymentUnavailable');
  }
  // The count needs no lock of its own: the transaction already holds the customer's cars.
  if (paymentMode === 'on_day') await checkPayOnDayLimit(context);
  const settings = slotStart === work.quotedSlot ? removeNoticePeriod(shop) : shop;
  const slot = { installPlace, zip: place.zip, durationMin, slotStart };
  const unit = await findFreeUnit(context, settings, slot, transaction);
  if (!unit) throw new DomainError('booking.errors.slotTaken');
  const reservation = { ...unit, id: jobId };

  const now = context.getNow();
  const { name, phone, email } = records.profile;
  const soleMember = members.length === 1 ? members[0] : undefined;
  const tasks = createJobTasks({ category, hasTires: tires.length > 0, included: work.included });
  const job: Job = {
    ...work.terms,
    ...place,
    ...resolveJobVehicle(context, records.vehicles, work, input),
    ...createJobWork(tasks, now),
    ...createJobPayment(paymentMode),
    id: jobId,
    reference: createJobReference(context, jobId),
    parentJobId: null,
    threadId: requestId ? getRequestThreadId(requestId, shopId) : jobId,
    shopId,
    shopName: shop.name,
    fitterId: soleMember?.id ?? null,
    fitterName: soleMember?.name ?? '',
    customerId: context.uid,
    customer: { name, phone, email },
    installPlace,
    accessNotes,
    wheelLockKey,
    slotStart,
    remindAt: getReminderTime(slotStart, now),
    agreedPriceCents,
    priceLines,
    createdAt: now,
    updatedAt: now,
  };

  function commit(): void {
    transaction.create(getReference(context.db, JOBS_PATH, jobId), job);
    addReservation(context, transaction, shopId, reservation);
    commitWork?.(jobId);
    updateCustomerRecords(context, transaction, records, job, input.address);
    openJobThread(context, transaction, job);
  }

  return { job, commit };
}
