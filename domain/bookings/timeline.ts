import type { Instant } from '../common/time';
import type { Job } from '../jobs/job';
import { isJobActive, type JobStatus } from '../jobs/job-work';

const USUAL_STATUSES: JobStatus[] = ['booked', 'en_route', 'in_progress', 'completed'];

interface TimelineEntry {
  status: JobStatus;
  /** Null for a step that is still to come. */
  at: Instant | null;
}

/** Lists what has happened to `job`, then what is still to come. Nobody drives to work at the shop. */
export function listTimelineEntries(
  job: Pick<Job, 'status' | 'statusHistory' | 'installPlace'>,
): TimelineEntry[] {
  const currentIndex = USUAL_STATUSES.indexOf(job.status === 'paused' ? 'in_progress' : job.status);
  const upcomingStatuses = isJobActive(job) ? USUAL_STATUSES.slice(currentIndex + 1) : [];
  return [...job.statusHistory, ...upcomingStatuses.map((status) => ({ status, at: null }))].filter(
    ({ status }) => status !== 'en_route' || job.installPlace !== 'shop',
  );
}
