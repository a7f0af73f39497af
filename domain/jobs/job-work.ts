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

/** The part of a job that job edits change. */
export interface JobWork {
  status: JobStatus;
  statusHistory: StatusChange[];
  cancellation: Cancellation | null;
  tasks: JobTask[];
  notes: JobNote[];
  photoUrls: string[];
  formAnswers: Record<string, string>;
  /** A fitter's report of cash taken, which the server enters in the ledger. */
  cashReport: { fitterId: string; at: Instant } | null;
}

export function createJobWork(tasks: JobTask[], bookedAt: Instant): JobWork {
  return {
    status: 'booked',
    statusHistory: [{ status: 'booked', at: bookedAt }],
    cancellation: null,
    tasks,
    notes: [],
    photoUrls: [],
    formAnswers: {},
    cashReport: null,
  };
}

export function isJobActive(job: Pick<JobWork, 'status'>): boolean {
  return ACTIVE_JOB_STATUSES.includes(job.status);
}
