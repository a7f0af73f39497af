import type { QuerySpec } from '../common/collections';
import { JOBS_PATH, type Job } from '../jobs/job';

const HISTORY_PAGE_SIZE = 10;

export function queryServiceHistory(customerId: string, vehicleId: string): QuerySpec<Job> {
  return {
    path: JOBS_PATH,
    where: [
      ['customerId', '==', customerId],
      ['vehicleId', '==', vehicleId],
      ['status', '==', 'completed'],
    ],
    orderBy: [['slotStart', 'desc']],
    limit: HISTORY_PAGE_SIZE,
  };
}
