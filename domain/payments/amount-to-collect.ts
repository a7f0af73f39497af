import type { Job } from '../jobs/job';
import { getPaymentState } from './payment-state';

/** Zero while a hold covers the job, and while recorded cash waits in the fitter's outbox. */
export function getCentsToCollect(job: Job): number {
  return getPaymentState(job) === 'due' ? job.agreedPriceCents : 0;
}
