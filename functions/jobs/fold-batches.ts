import { GrpcStatus } from 'firebase-admin/firestore';
import { DAY_MS } from '@/domain/common/time';
import { getConflictNotesPath } from '@/domain/jobs/conflict-note';
import { foldEdits, type FoldResult } from '@/domain/jobs/fold';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import type { EditAuthor } from '@/domain/jobs/job-change';
import { getEditsPath, type EditBatch } from '@/domain/jobs/job-edit';
import { queryUnfoldedBatches } from '@/domain/jobs/queries';
import { needsTravel } from '@/domain/jobs/transitions';
import type { NoticeEvent } from '@/domain/notices/notice-event';
import { prepareExtraWorkDeadline } from '../bookings/abandoned-extra-work';
import { prepareJobClosure } from '../bookings/job-closure';
import type { ServerContext } from '../core/context';
import { getReference, hasGrpcStatus, runQuery } from '../core/database';
import { deleteJobPosition } from '../dispatch/job-position';
import { findMember, findRemoval } from '../members/find-member';
import { runTransactionWithNotices } from '../notices/pending-notices';

const FOLDED_BATCH_RETENTION_MS = 7 * DAY_MS;

export interface FoldCommit {
  /** True if the commit closed the job or reported cash. */
  changesBalance: boolean;
  hasMoreBatches: boolean;
}

async function findAuthor({ db }: ServerContext, shopId: string, id: string): Promise<EditAuthor> {
  const member = await findMember(db, shopId, id);
  if (member) return member;
  const removal = await findRemoval(db, shopId, id);
  return { id, name: removal?.name ?? '', role: 'removed' };
}

async function foldBatches(
  context: ServerContext,
  job: Job,
  batches: EditBatch[],
): Promise<FoldResult> {
  const total: FoldResult = { job, conflictNotes: [] };
  for (const { authorId, edits, sentAt, receivedAt } of batches) {
    const author = await findAuthor(context, job.shopId, authorId);
    const result = foldEdits(total.job, {
      author,
      edits,
      sentAt,
      receivedAt: receivedAt.toMillis(),
    });
    total.job = result.job;
    total.conflictNotes.push(...result.conflictNotes);
  }
  return total;
}

function getClosure(before: Job, { status }: Job): 'completed' | 'cancelled' | null {
  if (status === before.status) return null;
  return status === 'completed' || status === 'cancelled' ? status : null;
}

function findNoticeEvent(before: Job, job: Job): NoticeEvent | null {
  if (job.status === before.status) return null;
  if (job.status === 'completed') return { kind: 'job_completed', job };
  if (job.status === 'cancelled') return { kind: 'booking_cancelled', job };
  return job.status === 'en_route' && needsTravel(job) ? { kind: 'fitter_on_the_way', job } : null;
}

export function isStaleJobError(error: unknown): boolean {
  return hasGrpcStatus(error, GrpcStatus.FAILED_PRECONDITION);
}

/**
 * Folds a job's oldest unfolded batches, or returns null if there are none. Quick taps start
 * overlapping triggers, which would deadlock on read locks. So it reads without locks, and the
 * commit fails with a stale job error if the job has changed since.
 */
export async function commitNextBatches(
  context: ServerContext,
  jobId: string,
): Promise<FoldCommit | null> {
  const { db } = context;
  const jobReference = getReference(db, JOBS_PATH, jobId);
  const query = queryUnfoldedBatches(jobId);
  const [jobSnapshot, batches] = await Promise.all([jobReference.get(), runQuery(db, query)]);
  const before = jobSnapshot.data();
  if (!before || batches.length === 0) return null;

  const { job, conflictNotes } = await foldBatches(context, before, batches);
  const closure = getClosure(before, job);
  const changesBalance = closure !== null || job.cashReport !== before.cashReport;
  const after: Job = {
    ...job,
    needsSettlement: job.needsSettlement || changesBalance,
    // The app tells the newer of two copies by this.
    updatedAt: Math.max(context.getNow(), before.updatedAt + 1),
  };

  const foldedFields = {
    isFolded: true,
    deleteAt: new Date(context.getNow() + FOLDED_BATCH_RETENTION_MS),
  };

  const noticeEvent = findNoticeEvent(before, after);
  await runTransactionWithNotices(context, async (transaction, addNotice) => {
    const closeJob = closure && (await prepareJobClosure(context, transaction, before, closure));
    const setExtraWorkDeadline =
      closure === 'cancelled' ? await prepareExtraWorkDeadline(context, transaction, before) : null;
    transaction.update(jobReference, { ...after }, { lastUpdateTime: jobSnapshot.updateTime });
    closeJob?.();
    setExtraWorkDeadline?.();
    if (after.status !== before.status) deleteJobPosition(db, transaction, before);
    for (const note of conflictNotes) {
      transaction.set(getReference(db, getConflictNotesPath(job.shopId), note.id), note);
    }
    for (const batch of batches) {
      transaction.update(getReference(db, getEditsPath(jobId), batch.id), foldedFields);
    }
    if (noticeEvent) addNotice(noticeEvent);
  });
  return { changesBalance, hasMoreBatches: batches.length === query.limit };
}
