import type { Instant } from '../common/time';

export const JOB_STATUSES = [
  'booked',
  'en_route',
  'in_progress',
  'paused',
  'completed',
  'cancelled',
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const ACTIVE_JOB_STATUSES: JobStatus[] = ['booked', 'en_route', 'in_progress', 'paused'];
export const CLOSED_JOB_STATUSES: JobStatus[] = ['completed', 'cancelled'];

export interface JobTask {
  id: string;
  /** A shop's own words, or empty for a standard task, which is translated by its `id`. */
  label: string;
  done: boolean;
}

export interface JobNote {
  id: string;
  authorId: string;
  authorName: string;
  text: string;
  at: Instant;
}

export interface StatusChange {
  status: JobStatus;
  at: Instant;
}

export interface Cancellation {
  by: 'customer' | 'shop';
  /** True where the shop attended or tried and could not do the work. */
  couldNotComplete: boolean;
  reason: string;
}

export const PHOTO_STAGES = ['before', 'after'] as const;
export type PhotoStage = (typeof PHOTO_STAGES)[number];

export type RefusalReason =
  | 'invalid'
  | 'removed'
  | 'notAssigned'
  | 'jobCancelled'
  | 'jobCompleted'
  | 'illegalTransition'
  | 'tasksOpen'
  | 'noteLimit'
  | 'cashRecorded';

/** How far one outbox stream has been folded. It makes a resend harmless and tells the app the result. */
export interface EditCursor {
  sequence: number;
  refusals: { sequence: number; reason: RefusalReason }[];
}

/** The part of a job that job edits change. */
export interface JobWork {
  status: JobStatus;
  statusHistory: StatusChange[];
  cancellation: Cancellation | null;
  tasks: JobTask[];
  notes: JobNote[];
  photoUrls: string[];
  /** The subset of `photoUrls` that was taken before the work. */
  beforePhotoUrls: string[];
  formAnswers: Record<string, string>;
  /** A fitter's report of cash taken, which the server enters in the ledger. */
  cashReport: { fitterId: string; at: Instant } | null;
  editCursors: Record<string, EditCursor>;
}

export function createJobWork(tasks: JobTask[], bookedAt: Instant): JobWork {
  return {
    status: 'booked',
    statusHistory: [{ status: 'booked', at: bookedAt }],
    cancellation: null,
    tasks,
    notes: [],
    photoUrls: [],
    beforePhotoUrls: [],
    formAnswers: {},
    cashReport: null,
    editCursors: {},
  };
}

export function isJobActive(job: Pick<JobWork, 'status'>): boolean {
  return ACTIVE_JOB_STATUSES.includes(job.status);
}

export function hasWorkStarted(job: JobWork): boolean {
  return job.statusHistory.some(({ status }) => status === 'in_progress');
}

export function listPhotoPaths(job: JobWork, stage: PhotoStage): string[] {
  if (stage === 'before') return job.beforePhotoUrls;
  return job.photoUrls.filter((path) => !job.beforePhotoUrls.includes(path));
}
