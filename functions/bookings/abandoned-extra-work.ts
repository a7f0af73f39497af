import type { Transaction } from 'firebase-admin/firestore';
import { queryAbandonedExtraWork, queryLinkedJobs } from '@/domain/bookings/queries';
import { HOUR_MS } from '@/domain/common/time';
import { getVisitId, JOBS_PATH, type Job } from '@/domain/jobs/job';
import type { ServerContext } from '../core/context';
import { getReference, requireDocument, runQuery } from '../core/database';
import { sweepItems } from '../core/sweep-task';
import { cancelBooking } from './cancel-booking';

/** The extra work may be the remedy, or its edits may still be in the fitter's outbox. */
export const EXTRA_WORK_GRACE_PERIOD_MS = 4 * HOUR_MS;

/** Reads the extra work of a `job` that could not be done. The returned function sets its deadline. */
export async function prepareExtraWorkDeadline(
  { db, getNow }: ServerContext,
  transaction: Transaction,
  job: Job,
): Promise<() => void> {
  const linkedJobs = await runQuery(db, queryLinkedJobs(job.id), transaction);
  const cancelAt = getNow() + EXTRA_WORK_GRACE_PERIOD_MS;
  return () => {
    for (const { id } of linkedJobs)
      transaction.update(getReference(db, JOBS_PATH, id), { cancelAt });
  };
}

async function cancelIfUnstarted(context: ServerContext, job: Job): Promise<void> {
  const { db } = context;
  if (job.status === 'booked') {
    const { cancellation } = await requireDocument(getReference(db, JOBS_PATH, getVisitId(job)));
    const input = { jobId: job.id, reason: cancellation?.reason ?? '' };
    await cancelBooking(context, { party: 'shop', id: job.shopId }, input);
  }
  await getReference(db, JOBS_PATH, job.id).update({ cancelAt: null });
}

export function cancelAbandonedExtraWork(context: ServerContext): Promise<void> {
  return sweepItems(context, queryAbandonedExtraWork(context.getNow()), cancelIfUnstarted);
}
