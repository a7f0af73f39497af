import type { QuerySpec } from '../common/collections';
import type { Instant } from '../common/time';
import { getConflictNotesPath, type ConflictNote } from './conflict-note';
import { JOBS_PATH, type Job } from './job';
import { EDITS_COLLECTION_ID, getEditsPath, type EditBatch } from './job-edit';
import { ACTIVE_JOB_STATUSES, CLOSED_JOB_STATUSES } from './job-work';

/** A shop's jobs whose slot starts at or after `from` and before `to`. */
export function queryShopJobsInRange(shopId: string, from: Instant, to: Instant): QuerySpec<Job> {
  return {
    path: JOBS_PATH,
    where: [
      ['shopId', '==', shopId],
      ['slotStart', '>=', from],
      ['slotStart', '<', to],
    ],
    orderBy: [['slotStart', 'asc']],
    limit: 500,
  };
}

export function queryShopActiveJobs(shopId: string): QuerySpec<Job> {
  return {
    path: JOBS_PATH,
    where: [
      ['shopId', '==', shopId],
      ['status', 'in', ACTIVE_JOB_STATUSES],
    ],
    orderBy: [['slotStart', 'asc']],
    limit: 500,
  };
}

/** A null `fitterId` gives the jobs that await dispatch. */
export function queryFitterActiveJobs(shopId: string, fitterId: string | null): QuerySpec<Job> {
  return {
    path: JOBS_PATH,
    where: [
      ['shopId', '==', shopId],
      ['fitterId', '==', fitterId],
      ['status', 'in', ACTIVE_JOB_STATUSES],
    ],
    orderBy: [['slotStart', 'asc']],
    limit: 200,
  };
}

export function queryFitterRecentJobs(
  shopId: string,
  fitterId: string,
  updatedSince: Instant,
): QuerySpec<Job> {
  return {
    path: JOBS_PATH,
    where: [
      ['shopId', '==', shopId],
      ['fitterId', '==', fitterId],
      ['updatedAt', '>=', updatedSince],
    ],
    orderBy: [['updatedAt', 'desc']],
    limit: 100,
  };
}

export function queryFitterClosedJobs(shopId: string, fitterId: string): QuerySpec<Job> {
  return {
    path: JOBS_PATH,
    where: [
      ['shopId', '==', shopId],
      ['fitterId', '==', fitterId],
      ['status', 'in', CLOSED_JOB_STATUSES],
    ],
    orderBy: [['slotStart', 'desc']],
    limit: 25,
  };
}

export function queryConflictNotes(shopId: string): QuerySpec<ConflictNote> {
  return { path: getConflictNotesPath(shopId), orderBy: [['createdAt', 'desc']], limit: 50 };
}

export function queryUnfoldedBatches(jobId: string): QuerySpec<EditBatch> {
  return {
    path: getEditsPath(jobId),
    where: [['isFolded', '==', false]],
    orderBy: [['receivedAt', 'asc']],
    limit: 5,
  };
}

export function queryAllUnfoldedBatches(): QuerySpec<EditBatch> {
  return {
    path: EDITS_COLLECTION_ID,
    isCollectionGroup: true,
    where: [['isFolded', '==', false]],
    orderBy: [['receivedAt', 'asc']],
    limit: 200,
  };
}
