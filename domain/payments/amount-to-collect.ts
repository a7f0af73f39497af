import { getVisitId, type Job } from '../jobs/job';
import { getPaymentState } from './payment-state';

/** Zero while a hold covers the job, and while recorded cash waits in the fitter's outbox. */
export function getCentsToCollect(job: Job): number {
  return getPaymentState(job) === 'due' ? job.agreedPriceCents : 0;
}

/** Returns the other jobs of `job`'s visit that have money to collect. */
export function listOtherDueJobs(job: Job, jobs: Job[]): Job[] {
  return jobs
    .filter((other) => other.id !== job.id && getVisitId(other) === getVisitId(job))
    .filter((other) => getCentsToCollect(other) > 0);
}
