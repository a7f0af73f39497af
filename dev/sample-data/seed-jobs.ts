import { randomUUID } from 'node:crypto';
import type { Profile } from '@/domain/account/profile';
import { createBookingLines, type BookingItem } from '@/domain/bookings/bookable-work';
import { sumPriceLines } from '@/domain/bookings/price-lines';
import { DAY_MS, MINUTE_MS, type Instant } from '@/domain/common/time';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { prepareJobClosure } from '@/functions/bookings/job-closure';
import type { ServerContext } from '@/functions/core/context';
import { getReference, requireDocument } from '@/functions/core/database';
import { settleJobPayment } from '@/functions/payments/settle-job-payment';
import { callAs } from '../call-as';
import { buildTestCard } from '../payments/test-cards';
import type { SampleCustomer } from './seed-customers';
import type { SampleShop } from './seed-shops';

interface SampleBooking extends SampleShop, SampleCustomer {
  /** A service page's ID, or "tires" for two new tires. */
  work: string;
  slotStart: Instant;
  fitter: Profile | null;
  isPaidByCard: boolean;
}

function setClock(context: ServerContext, now: Instant): ServerContext {
  return { ...context, getNow: () => now };
}

async function getBookingItem(
  context: ServerContext,
  { shop, customer, vehicle, work }: SampleBooking,
): Promise<BookingItem> {
  if (work !== 'tires') return { kind: 'service', servicePageId: work };
  const tires = [{ tireSize: vehicle.tireSize, quantity: 2 }];
  const { offers } = await callAs(context, customer, 'searchTires', {
    tires,
    zip: shop.location.zip,
    installPlace: 'home',
    shopId: shop.id,
  });
  return { kind: 'tires', tires: offers[0]?.tires ?? [] };
}

/** Books through the real call, as of two days before the slot. */
export async function bookSampleJob(context: ServerContext, booking: SampleBooking): Promise<Job> {
  const { shop, admin, customer, vehicle, slotStart, fitter } = booking;
  const bookingContext = setClock(context, Math.min(slotStart, context.getNow()) - 2 * DAY_MS);
  const choice = { shopId: shop.id, item: await getBookingItem(bookingContext, booking) };
  const installPlace = shop.mobile ? 'home' : 'shop';
  const preview = await callAs(bookingContext, customer, 'previewBooking', choice);
  const { jobId } = await callAs(bookingContext, customer, 'createBooking', {
    ...choice,
    key: randomUUID(),
    installPlace,
    address: shop.mobile ? customer.addresses.home : null,
    point: null,
    slotStart,
    vehicleId: vehicle.id,
    plate: null,
    wheelLockKey: 'has_key',
    accessNotes: '',
    card: booking.isPaidByCard ? buildTestCard() : null,
    shownTotalCents: sumPriceLines(createBookingLines(preview.work, installPlace)),
  });
  if (fitter) await callAs(bookingContext, admin, 'assignJob', { jobId, fitterId: fitter.id });
  return requireDocument(getReference(context.db, JOBS_PATH, jobId));
}

/** Completes `job` and settles it, by card or cash, as of the end of its slot. */
export async function completeSampleJob(context: ServerContext, job: Job): Promise<void> {
  const completedAt = job.slotStart + job.durationMin * MINUTE_MS;
  const completionContext = setClock(context, completedAt);
  await context.db.runTransaction(async (transaction) => {
    const commitClosure = await prepareJobClosure(completionContext, transaction, job, 'completed');
    commitClosure();
    transaction.update(getReference(context.db, JOBS_PATH, job.id), {
      status: 'completed',
      statusHistory: [
        ...job.statusHistory,
        { status: 'en_route', at: job.slotStart - 20 * MINUTE_MS },
        { status: 'in_progress', at: job.slotStart },
        { status: 'completed', at: completedAt },
      ],
      tasks: job.tasks.map((task) => ({ ...task, done: true })),
      cashReport:
        job.paymentMode === 'on_day' && job.fitterId
          ? { fitterId: job.fitterId, at: completedAt }
          : null,
      needsSettlement: true,
    });
  });
  await settleJobPayment(completionContext, job.id);
}

export async function startSampleDrive({ db, getNow }: ServerContext, job: Job): Promise<void> {
  await getReference(db, JOBS_PATH, job.id).update({
    status: 'en_route',
    statusHistory: [...job.statusHistory, { status: 'en_route', at: getNow() }],
  });
}
