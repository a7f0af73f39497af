import type { ErrorCode } from '../common/domain-error';
import { DAY_MS, HOUR_MS, type Instant } from '../common/time';
import type { Job } from '../jobs/job';
import { isJobActive, type Cancellation } from '../jobs/job-work';

export type BookingParty = Cancellation['by'];
type ChangedJob = Pick<Job, 'status' | 'slotStart' | 'parentJobId'>;

const CUSTOMER_CUTOFF_MS = 2 * HOUR_MS;

/** The last instant at which a customer may move or cancel. */
export function getChangeDeadline(slotStart: Instant): Instant {
  return slotStart - CUSTOMER_CUTOFF_MS;
}

/** Returns why `party` cannot cancel `job`, or null if they can. */
export function findCancelRefusal(
  job: ChangedJob,
  party: BookingParty,
  now: Instant,
): ErrorCode | null {
  if (!isJobActive(job)) return 'booking.errors.closed';
  const isTooLate = job.status !== 'booked' || now > getChangeDeadline(job.slotStart);
  return party === 'customer' && isTooLate ? 'booking.errors.tooLate' : null;
}

/** A paused job can go on another day. Extra work moves only with its main booking. */
export function isMovable({ status, parentJobId }: ChangedJob): boolean {
  return parentJobId === null && (status === 'booked' || status === 'paused');
}

/** Returns why `party` cannot move `job`, or null if they can. */
export function findMoveRefusal(
  job: ChangedJob,
  party: BookingParty,
  now: Instant,
): ErrorCode | null {
  const cancelRefusal = findCancelRefusal(job, party, now);
  if (cancelRefusal || isMovable(job)) return cancelRefusal;
  return job.parentJobId ? 'booking.errors.linkedJob' : 'booking.errors.underway';
}

export function getReminderTime(slotStart: Instant, now: Instant): Instant | null {
  return slotStart - DAY_MS > now ? slotStart - DAY_MS : null;
}
