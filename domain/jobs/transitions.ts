import type { Job } from './job';
import type { JobStatus, JobWork } from './job-work';

/** The statuses that a fitter sets with one tap. */
export const WORK_STATUSES = ['en_route', 'in_progress', 'paused', 'completed'] as const;
export type WorkStatus = (typeof WORK_STATUSES)[number];

const TRANSITIONS: Record<JobStatus, JobStatus[]> = {
  booked: ['en_route', 'cancelled'],
  en_route: ['in_progress', 'cancelled'],
  in_progress: ['paused', 'completed', 'cancelled'],
  paused: ['in_progress', 'completed', 'cancelled'],
  completed: [],
  cancelled: [],
};

export function canTransition(from: JobStatus, to: JobStatus): boolean {
  return TRANSITIONS[from].includes(to);
}

export function meetsCompletionRule({ tasks, notes }: JobWork): boolean {
  return tasks.every((task) => task.done) || notes.length > 0;
}

/** False for work at the shop, and for extra work, which shares its parent's visit. */
export function needsTravel(job: Job): boolean {
  return job.installPlace !== 'shop' && job.parentJobId === null;
}

/** Returns the changes that move `job` to `status`. Starting a booked job passes through `en_route`. */
export function createStatusChanges(
  job: JobWork,
  status: WorkStatus,
): { kind: 'status'; status: WorkStatus }[] {
  const steps: WorkStatus[] =
    job.status === 'booked' && status === 'in_progress' ? ['en_route', status] : [status];
  return steps.map((step) => ({ kind: 'status', status: step }));
}
