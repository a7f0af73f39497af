import type { Job } from './job';
import type { JobStatus } from './job-work';
import { needsTravel } from './transitions';

type QuickMessageId = 'onTheWay' | 'late' | 'arrived' | 'cannotFind' | 'needKey' | 'ready';

const TRAVEL_MESSAGE_IDS: QuickMessageId[] = ['onTheWay', 'arrived', 'cannotFind'];
const MESSAGE_IDS_BY_STATUS: Record<JobStatus, QuickMessageId[]> = {
  booked: ['onTheWay', 'late', 'needKey'],
  en_route: ['onTheWay', 'late', 'arrived', 'cannotFind'],
  in_progress: ['needKey', 'late', 'ready'],
  paused: ['needKey', 'late', 'ready'],
  completed: ['ready'],
  cancelled: [],
};

/** Returns the one-tap messages that make sense at a job's current step. */
export function listQuickMessageIds(job: Job): QuickMessageId[] {
  return MESSAGE_IDS_BY_STATUS[job.status].filter(
    (id) => needsTravel(job) || !TRAVEL_MESSAGE_IDS.includes(id),
  );
}
