import type { Transaction } from 'firebase-admin/firestore';
import { queryLinkedJobs } from '@/domain/bookings/queries';
import { DomainError } from '@/domain/common/domain-error';
import { getVisitId, JOBS_PATH, type Job } from '@/domain/jobs/job';
import { isJobActive } from '@/domain/jobs/job-work';
import type { MemberContext } from '../core/context';
import { getReference, requireDocument, runQuery } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireShopJob } from '../jobs/job-access';
import { findMember } from '../members/find-member';
import { runTransactionWithNotices } from '../notices/pending-notices';
import { deleteJobPosition } from './job-position';

async function readFitterName(
  { db, shopId }: MemberContext,
  transaction: Transaction,
  fitterId: string | null,
): Promise<string> {
  if (fitterId === null) return '';
  const member = await findMember(db, shopId, fitterId, transaction);
  if (!member) throw new DomainError('dispatch.errors.notMember');
  return member.name;
}

/** Reads the booking that `jobId` belongs to, followed by its extra work. */
async function readVisitJobs(
  context: MemberContext,
  transaction: Transaction,
  jobId: string,
): Promise<Job[]> {
  const { db } = context;
  const job = await requireShopJob(context, jobId, transaction);
  if (!isJobActive(job)) throw new DomainError('dispatch.errors.jobClosed');
  const booking = job.parentJobId
    ? await requireDocument(getReference(db, JOBS_PATH, job.parentJobId), transaction)
    : job;
  return [booking, ...(await runQuery(db, queryLinkedJobs(getVisitId(job)), transaction))];
}

export async function assignJob(
  context: MemberContext,
  { jobId, fitterId }: HandlerInput<'assignJob'>,
): Promise<HandlerOutput<'assignJob'>> {
  const { db } = context;
  await runTransactionWithNotices(context, async (transaction, addNotice) => {
    const visitJobs = await readVisitJobs(context, transaction, jobId);
    const fitterName = await readFitterName(context, transaction, fitterId);
    const changes = { fitterId, fitterName, updatedAt: context.getNow() };
    const movedJobs = visitJobs.filter((job) => isJobActive(job) && job.fitterId !== fitterId);
    for (const job of movedJobs) {
      transaction.update(getReference(db, JOBS_PATH, job.id), changes);
      deleteJobPosition(db, transaction, job);
    }
    const [assignedJob] = movedJobs;
    if (assignedJob) addNotice({ kind: 'job_assigned', job: { ...assignedJob, ...changes } });
  });
  return {};
}
