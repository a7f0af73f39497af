import type { Instant } from '../common/time';
import type { Job } from '../jobs/job';
import { isJobActive, type JobStatus } from '../jobs/job-work';

const DEFAULT_STATUS_SEQUENCE: JobStatus[] = ['booked', 'en_route', 'in_progress', 'completed'];

interface TimelineEntry {
  status: JobStatus;
  /** Null for a step that is still to come. */
  at: Instant | null;
}

/** Lists the past statuses of `job`, then the remaining ones. Work at the shop omits `en_route`. */
export function listTimelineEntries(
  job: Pick<Job, 'status' | 'statusHistory' | 'installPlace'>,
): TimelineEntry[] {
  const currentIndex = DEFAULT_STATUS_SEQUENCE.indexOf(
    job.status === 'paused' ? 'in_progress' : job.status,
  );
  const upcomingStatuses = isJobActive(job) ? DEFAULT_STATUS_SEQUENCE.slice(currentIndex + 1) : [];
  return [...job.statusHistory, ...upcomingStatuses.map((status) => ({ status, at: null }))].filter(
    ({ status }) => status !== 'en_route' || job.installPlace !== 'shop',
  );
}
