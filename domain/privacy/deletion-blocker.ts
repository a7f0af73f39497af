import { DomainError } from '../common/domain-error';
import { DAY_MS, type Instant } from '../common/time';
import type { Job } from '../jobs/job';
import { isJobActive } from '../jobs/job-work';
import type { Member } from '../members/member';
import { getCentsToCollect } from '../payments/amount-to-collect';

/** Limited, or a shop that never records a cash payment could keep an account open indefinitely. */
export const UNPAID_BLOCK_DAYS = 30;

export interface AccountSnapshot {
  uid: string;
  bookings: Job[];
  /** The members of the user's shop; empty without one. */
  members: Member[];
  /** An active job that is assigned to the user or, if they are the only member, the shop's. */
  dependentJob: Job | undefined;
}

/** Returns why the account cannot be deleted yet, or null if it can. */
export function findDeletionBlocker(
  { uid, bookings, members, dependentJob }: AccountSnapshot,
  now: Instant,
): DomainError | null {
  const activeBooking = bookings.find(isJobActive);
  if (activeBooking) {
    return new DomainError('privacy.errors.activeBooking', { reference: activeBooking.reference });
  }
  const unpaidBooking = bookings.find(
    (job) => getCentsToCollect(job) > 0 && now - job.slotStart < UNPAID_BLOCK_DAYS * DAY_MS,
  );
  if (unpaidBooking) {
    return new DomainError('privacy.errors.unpaidBooking', { reference: unpaidBooking.reference });
  }
  if (dependentJob) {
    return new DomainError('privacy.errors.activeJob', { reference: dependentJob.reference });
  }
  const otherMembers = members.filter(({ id }) => id !== uid);
  if (otherMembers.length > 0 && !otherMembers.some(({ role }) => role === 'admin')) {
    return new DomainError('privacy.errors.onlyAdmin');
  }
  return null;
}
