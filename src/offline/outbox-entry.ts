import type { ErrorCode, ErrorParams } from '@/domain/common/domain-error';
import type { Instant } from '@/domain/common/time';
import { foldEdits } from '@/domain/jobs/fold';
import type { Job } from '@/domain/jobs/job';
import type { EditAuthor } from '@/domain/jobs/job-change';
import type { JobEdit } from '@/domain/jobs/job-edit';
import type { PhotoStage } from '@/domain/jobs/job-work';
import type { LocalPhoto } from '@/domain/photos/photo';

export interface Refusal {
  code: ErrorCode;
  params: ErrorParams;
}

interface BaseEntry {
  id: string;
  sequence: number;
  at: Instant;
  /** Null while the entry waits. A refused entry is kept until its author discards it. */
  refusal: Refusal | null;
}

interface JobEntry extends BaseEntry {
  jobId: string;
  /** Copied from the job, which a removed fitter can no longer read. */
  jobReference: string;
}

export interface EditEntry extends JobEntry, JobEdit {
  kind: 'edit';
  taskLabel: string;
}

/** Becomes an EditEntry once it is uploaded, so that a slow upload never delays a status. */
export interface PhotoEntry extends JobEntry {
  kind: 'photo';
  photo: LocalPhoto;
  stage: PhotoStage;
}

export interface MessageEntry extends BaseEntry {
  kind: 'message';
  threadId: string;
  body: string;
}

export type OutboxEntry = EditEntry | PhotoEntry | MessageEntry;

export function isWaiting(entry: OutboxEntry): boolean {
  return entry.refusal === null;
}

export function listWaitingEdits(entries: OutboxEntry[], jobId: string): EditEntry[] {
  return entries.filter(
    (entry): entry is EditEntry =>
      entry.kind === 'edit' && entry.jobId === jobId && isWaiting(entry),
  );
}

export function listWaitingJobIds(entries: OutboxEntry[]): string[] {
  const jobEntries = entries.filter((entry) => entry.kind !== 'message').filter(isWaiting);
  return [...new Set(jobEntries.map((entry) => entry.jobId))];
}

/** Returns `job` as it will be once the server has folded what waits for it. */
export function applyWaitingEdits(job: Job, entries: OutboxEntry[], author: EditAuthor): Job {
  const edits = listWaitingEdits(entries, job.id);
  // Equal clock readings leave each edit at the device's own time.
  const latestAt = edits.reduce((latest, edit) => Math.max(latest, edit.at), 0);
  return foldEdits(job, { author, edits, sentAt: latestAt, receivedAt: latestAt }).job;
}
