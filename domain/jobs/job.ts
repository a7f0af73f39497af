import type { JobBooking } from '../bookings/job-booking';
import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';
import type { JobPayment } from '../payments/job-payment';
import type { JobWork } from './job-work';

/** A booking and the work on it. Only the server writes it. */
export interface Job extends JobBooking, JobWork, JobPayment {
  id: string;
  fitterId: string | null;
  fitterName: string;
  createdAt: Instant;
  updatedAt: Instant;
}

export const JOBS_PATH: CollectionPath<Job> = 'jobs';

/** A booking and its extra work are one visit, which one fitter makes. */
export function getVisitId(job: Job): string {
  return job.parentJobId ?? job.id;
}
