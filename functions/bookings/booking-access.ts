import type { Transaction } from 'firebase-admin/firestore';
import type { BookingParty } from '@/domain/bookings/booking-changes';
import { queryLinkedJobs } from '@/domain/bookings/queries';
import { DomainError } from '@/domain/common/domain-error';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { isJobActive } from '@/domain/jobs/job-work';
import type { ServerContext } from '../core/context';
import { getReference, requireDocument, runQuery } from '../core/database';

/** Who changes a booking: a customer by uid, or a shop by its ID. */
export interface BookingActor {
  party: BookingParty;
  id: string;
}

/** Reads `actor`'s own job and the active extra work of its visit. */
export async function readOwnBooking(
  { db }: ServerContext,
  transaction: Transaction,
  actor: BookingActor,
  jobId: string,
): Promise<{ job: Job; linkedJobs: Job[] }> {
  const job = await requireDocument(getReference(db, JOBS_PATH, jobId), transaction);
  const ownerId = actor.party === 'customer' ? job.customerId : job.shopId;
  if (ownerId !== actor.id) throw new DomainError('common.errors.notFound');
  const linkedJobs = await runQuery(db, queryLinkedJobs(jobId), transaction);
  return { job, linkedJobs: linkedJobs.filter(isJobActive) };
}
