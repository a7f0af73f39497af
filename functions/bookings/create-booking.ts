import type { Transaction } from 'firebase-admin/firestore';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import type { Card } from '@/domain/payments/card';
import type { UserContext } from '../core/context';
import { findDocument, getReference } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { deriveId } from '../core/hash';
import { sendNotice } from '../notices/send-notice';
import { holdCardForBooking, releaseBookingHold } from '../payments/booking-hold';
import { prepareBooking } from './prepare-booking';

type BookingInput = HandlerInput<'createBooking'>;

function findJob({ db }: UserContext, transaction: Transaction, id: string): Promise<Job | null> {
  return findDocument(getReference(db, JOBS_PATH, id), transaction);
}

/** Takes slot and stock and creates the job, unless an earlier call with the same key has. */
function commitBooking(context: UserContext, jobId: string, input: BookingInput): Promise<Job> {
  return context.db.runTransaction(async (transaction) => {
    const existingJob = await findJob(context, transaction, jobId);
    if (existingJob) return existingJob;
    const { job, commit } = await prepareBooking(context, transaction, jobId, input);
    commit();
    return job;
  });
}

async function commitCardBooking(
  context: UserContext,
  jobId: string,
  input: BookingInput,
  card: Card,
): Promise<Job> {
  // A dry run first, so that a booking that is bound to fail never shows on a card statement.
  const existingJob = await context.db.runTransaction(
    async (transaction) => {
      const job = await findJob(context, transaction, jobId);
      if (!job) await prepareBooking(context, transaction, jobId, input);
      return job;
    },
    { readOnly: true },
  );
  if (existingJob) return existingJob;

  const { shopId, shownTotalCents: amountCents } = input;
  await holdCardForBooking(context, { jobId, shopId, customerId: context.uid, amountCents, card });
  try {
    return await commitBooking(context, jobId, input);
  } catch (error) {
    await releaseBookingHold(context, jobId);
    throw error;
  }
}

export async function createBooking(
  context: UserContext,
  input: BookingInput,
): Promise<HandlerOutput<'createBooking'>> {
  // The ID is derived, so that no caller can choose that of another's job, thread or ledger.
  const jobId = deriveId(context, 'job', context.uid, input.key);
  const job = await (input.card
    ? commitCardBooking(context, jobId, input, input.card)
    : commitBooking(context, jobId, input));
  await sendNotice(context, { kind: 'booking_made', job });
  return { jobId };
}
