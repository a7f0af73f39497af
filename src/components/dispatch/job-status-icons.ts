import type { JobStatus } from '@/domain/jobs/job-work';
import type { IconName } from '../ui/Icon';

/** Tells states apart on the map without relying on colour. */
export const JOB_STATUS_ICONS: Record<JobStatus, IconName> = {
  booked: 'calendar',
  en_route: 'navigation',
  in_progress: 'tool',
  paused: 'pause',
  completed: 'check',
  cancelled: 'x',
};
