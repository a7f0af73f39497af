import type { Transaction } from 'firebase-admin/firestore';
import { findCancelRefusal } from '@/domain/bookings/booking-changes';
import { DomainError } from '@/domain/common/domain-error';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import type { ServerContext } from '../core/context';
import { getReference } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { deleteJobPosition } from '../dispatch/job-position';
import { runTransactionWithNotices } from '../notices/pending-notices';
import { settleJobPayment } from '../payments/settle-job-payment';
import { readOwnBooking, type BookingActor } from './booking-access';
import { prepareJobClosure } from './job-closure';

/** Returns the cancelled job, followed by its extra work. Empty after a repeated call. */
async function cancelVisit(
  context: ServerContext,
  transaction: Transaction,
  actor: BookingActor,
  { jobId, reason }: HandlerInput<'cancelBooking'>,
): Promise<Job[]> {
  const now = context.getNow();
  const { job, linkedJobs } = await readOwnBooking(context, transaction, actor, jobId);
  if (job.status === 'cancelled') return [];
  const refusal = findCancelRefusal(job, actor.party, now);
  if (refusal) throw new DomainError(refusal);

  const cancelledJobs = [job, ...linkedJobs].map((visitJob): Job => ({
    ...visitJob,
    status: 'cancelled',
    statusHistory: [...visitJob.statusHistory, { status: 'cancelled', at: now }],
    cancellation: { by: actor.party, couldNotComplete: false, reason },
    remindAt: null,
    needsSettlement: true,
    updatedAt: now,
  }));
  const closures = await Promise.all(
    cancelledJobs.map((visitJob) => prepareJobClosure(context, transaction, visitJob, 'cancelled')),
  );
  for (const commitClosure of closures) commitClosure();
  deleteJobPosition(context.db, transaction, job);
  for (const visitJob of cancelledJobs) {
    transaction.set(getReference(context.db, JOBS_PATH, visitJob.id), visitJob);
  }
  return cancelledJobs;
}

/** Cancels a booking and its extra work, and releases their slot, stock and card holds. */
export async function cancelBooking(
  context: ServerContext,
  actor: BookingActor,
  input: HandlerInput<'cancelBooking'>,
): Promise<HandlerOutput<'cancelBooking'>> {
  const jobs = await runTransactionWithNotices(context, async (transaction, addNotice) => {
    const cancelledJobs = await cancelVisit(context, transaction, actor, input);
    const [job] = cancelledJobs;
    if (job) addNotice({ kind: 'booking_cancelled', job });
    return cancelledJobs;
  });
  await Promise.all(jobs.map(({ id }) => settleJobPayment(context, id)));
  return {};
}
