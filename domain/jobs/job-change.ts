import { DomainError, type ErrorParams } from '../common/domain-error';
import type { Instant } from '../common/time';
import { JOBS_PATH, type Job } from './job';
import type { JobChange } from './job-edit';
import type { JobStatus, RefusalReason } from './job-work';
import { canTransition, meetsCompletionRule } from './transitions';

/** Keeps a job with the longest notes under Firestore's 1 MiB. */
export const MAX_JOB_NOTES = 100;

export interface EditAuthor {
  id: string;
  name: string;
  role: 'fitter' | 'admin' | 'removed';
}

interface FieldValues {
  current: string | boolean;
  next: string | boolean;
}

/** Returns the value that `change` replaces and the one that it writes, or null if it appends. */
export function getFieldValues(job: Job, change: JobChange): FieldValues | null {
  switch (change.kind) {
    case 'status':
      return { current: job.status, next: change.status };
    case 'couldNotComplete':
      return { current: job.status, next: 'cancelled' };
    case 'task':
      return {
        current: job.tasks.some((task) => task.id === change.taskId && task.done),
        next: change.done,
      };
    case 'answer':
      return { current: job.formAnswers[change.key] ?? '', next: change.value };
    default:
      return null;
  }
}

/** True if the job already says all that `change` says. */
export function isRedundant(job: Job, change: JobChange, author: EditAuthor): boolean {
  if (change.kind === 'photo') return job.photoUrls.includes(change.path);
  if (change.kind === 'cash') return job.cashReport?.fitterId === author.id;
  if (change.kind === 'couldNotComplete') return job.cancellation?.reason === change.reason;
  const values = getFieldValues(job, change);
  return values !== null && values.current === values.next;
}

function findStatusRefusal(job: Job, status: JobStatus): RefusalReason | null {
  if (!canTransition(job.status, status)) return 'illegalTransition';
  return status === 'completed' && !meetsCompletionRule(job) ? 'tasksOpen' : null;
}

export function canWorkOnJob(job: Job, author: EditAuthor): boolean {
  return author.role === 'admin' || job.fitterId === author.id;
}

export function findRefusal(job: Job, change: JobChange, author: EditAuthor): RefusalReason | null {
  if (author.role === 'removed') return 'removed';

  // Notes and photos reach the office even after a reassignment or a cancellation.
  if (change.kind === 'note') return job.notes.length < MAX_JOB_NOTES ? null : 'noteLimit';
  if (change.kind === 'photo') {
    return change.path.startsWith(`${JOBS_PATH}/${job.id}/`) ? null : 'invalid';
  }

  if (!canWorkOnJob(job, author)) return 'notAssigned';
  if (job.status === 'cancelled') return 'jobCancelled';

  // A customer often pays and signs after the work is complete.
  if (change.kind === 'cash') return job.cashReport ? 'cashRecorded' : null;
  if (change.kind === 'answer') return null;

  if (job.status === 'completed') return 'jobCompleted';
  if (change.kind === 'task') {
    return job.tasks.some((task) => task.id === change.taskId) ? null : 'invalid';
  }
  return findStatusRefusal(job, change.kind === 'status' ? change.status : 'cancelled');
}

export function createRefusalError(reason: RefusalReason): DomainError {
  const params: ErrorParams = reason === 'noteLimit' ? { limit: MAX_JOB_NOTES } : {};
  return new DomainError(`fitter.errors.${reason}`, params);
}

function setStatus(job: Job, status: JobStatus, at: Instant): Job {
  // A late edit cannot predate the status that it follows.
  const orderedAt = Math.max(at, job.statusHistory.at(-1)?.at ?? at);
  return { ...job, status, statusHistory: [...job.statusHistory, { status, at: orderedAt }] };
}

interface ChangeSource {
  editId: string;
  author: EditAuthor;
  at: Instant;
}

/** Applies a change that `findRefusal` has passed. */
export function applyChange(job: Job, change: JobChange, source: ChangeSource): Job {
  const { editId, author, at } = source;
  switch (change.kind) {
    case 'status':
      return setStatus(job, change.status, at);
    case 'couldNotComplete':
      return {
        ...setStatus(job, 'cancelled', at),
        cancellation: { by: 'shop', couldNotComplete: true, reason: change.reason },
      };
    case 'task':
      return {
        ...job,
        tasks: job.tasks.map((task) =>
          task.id === change.taskId ? { ...task, done: change.done } : task,
        ),
      };
    case 'answer':
      return { ...job, formAnswers: { ...job.formAnswers, [change.key]: change.value } };
    case 'note':
      return {
        ...job,
        notes: [
          ...job.notes,
          { id: editId, authorId: author.id, authorName: author.name, text: change.text, at },
        ],
      };
    case 'photo':
      return {
        ...job,
        photoUrls: [...job.photoUrls, change.path],
        beforePhotoUrls:
          change.stage === 'before' ? [...job.beforePhotoUrls, change.path] : job.beforePhotoUrls,
      };
    case 'cash':
      return { ...job, cashReport: { fitterId: author.id, at } };
  }
}
