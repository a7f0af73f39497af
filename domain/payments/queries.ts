import type { QuerySpec } from '../common/collections';
import type { Instant } from '../common/time';
import { JOBS_PATH, type Job } from '../jobs/job';
import { LEDGERS_PATH, type Ledger } from './ledger';

const SWEEP_BATCH_SIZE = 500;

export function queryDueLedgers(now: Instant): QuerySpec<Ledger> {
  return {
    path: LEDGERS_PATH,
    where: [['reconcileAt', '<=', now]],
    orderBy: [['reconcileAt', 'asc']],
    limit: SWEEP_BATCH_SIZE,
  };
}

export function queryJobsNeedingSettlement(): QuerySpec<Job> {
  return { path: JOBS_PATH, where: [['needsSettlement', '==', true]], limit: SWEEP_BATCH_SIZE };
}
