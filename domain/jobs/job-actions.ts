import type { Job } from './job';
import type { JobStatus } from './job-work';
import { needsTravel, type WorkStatus } from './transitions';

export const STATUS_BY_ACTION = {
  leave: 'en_route',
  start: 'in_progress',
  pause: 'paused',
  resume: 'in_progress',
  complete: 'completed',
} as const satisfies Record<string, WorkStatus>;
export type JobAction = keyof typeof STATUS_BY_ACTION;

const ACTIONS_BY_STATUS: Record<JobStatus, JobAction[]> = {
  booked: ['leave'],
  en_route: ['start'],
  in_progress: ['complete', 'pause'],
  paused: ['resume', 'complete'],
  completed: [],
  cancelled: [],
};

/** Returns the steps that a fitter can take next, with the usual one first. */
export function listJobActions(job: Job): JobAction[] {
  return job.status === 'booked' && !needsTravel(job) ? ['start'] : ACTIONS_BY_STATUS[job.status];
}
