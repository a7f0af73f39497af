import type { QuerySpec } from '../common/collections';
import type { Instant } from '../common/time';
import { JOBS_PATH, type Job } from '../jobs/job';
import { getBlockedTimesPath, type BlockedTime } from './blocked-time';
import { UNDER_WAY_STATUSES } from './day-board';

export function queryBlockedTimes(
  shopId: string,
  from: Instant,
  to: Instant,
): QuerySpec<BlockedTime> {
  return {
    path: getBlockedTimesPath(shopId),
    where: [
      ['start', '>=', from],
      ['start', '<', to],
    ],
    orderBy: [['start', 'asc']],
    limit: 200,
  };
}

/** The jobs that a fitter has set off for or started, whatever day they were booked for. */
export function queryJobsUnderWay(shopId: string): QuerySpec<Job> {
  return {
    path: JOBS_PATH,
    where: [
      ['shopId', '==', shopId],
      ['status', 'in', UNDER_WAY_STATUSES],
    ],
    orderBy: [['slotStart', 'asc']],
    limit: 200,
  };
}
