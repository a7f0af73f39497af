import type { QuerySpec } from '../common/collections';
import { MAX_PAY_ON_DAY_BOOKINGS } from '../common/limits';
import type { Instant } from '../common/time';
import { JOBS_PATH, type Job } from '../jobs/job';
import { ACTIVE_JOB_STATUSES, CLOSED_JOB_STATUSES } from '../jobs/job-work';
import { REQUESTS_PATH, type Request } from '../requests/request';

const HISTORY_PAGE_SIZE = 20;
/** The sweep sends the reminders of one page in parallel. */
const REMINDER_PAGE_SIZE = 30;

/** Soonest first. */
export function queryUpcomingBookings(customerId: string): QuerySpec<Job> {
  return {
    path: JOBS_PATH,
    where: [
      ['customerId', '==', customerId],
      ['status', 'in', ACTIVE_JOB_STATUSES],
    ],
    orderBy: [['slotStart', 'asc']],
    limit: 50,
  };
}

/** Newest first. */
export function queryPastBookings(customerId: string): QuerySpec<Job> {
  return {
    path: JOBS_PATH,
    where: [
      ['customerId', '==', customerId],
      ['status', 'in', CLOSED_JOB_STATUSES],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: HISTORY_PAGE_SIZE,
  };
}

/** Newest first. An accepted request is excluded, as its booking represents it. */
export function queryUnbookedRequests(customerId: string): QuerySpec<Request> {
  return {
    path: REQUESTS_PATH,
    where: [
      ['customerId', '==', customerId],
      ['status', 'in', ['cancelled', 'expired']],
    ],
    orderBy: [['sentAt', 'desc']],
    limit: HISTORY_PAGE_SIZE,
  };
}

/** The extra work booked for the same visit as `parentJobId`. */
export function queryLinkedJobs(parentJobId: string): QuerySpec<Job> {
  return { path: JOBS_PATH, where: [['parentJobId', '==', parentJobId]], limit: 50 };
}

export function queryDueReminders(now: Instant): QuerySpec<Job> {
  return { path: JOBS_PATH, where: [['remindAt', '<=', now]], limit: REMINDER_PAGE_SIZE };
}

export function queryAbandonedExtraWork(now: Instant): QuerySpec<Job> {
  return { path: JOBS_PATH, where: [['cancelAt', '<=', now]], limit: 500 };
}

/** Leaves out past slots, so that jobs which a shop never closed do not count against a customer. */
export function queryPayOnDayBookings(customerId: string, now: Instant): QuerySpec<Job> {
  return {
    path: JOBS_PATH,
    where: [
      ['customerId', '==', customerId],
      ['paymentMode', '==', 'on_day'],
      ['status', '==', 'booked'],
      ['slotStart', '>', now],
    ],
    orderBy: [['slotStart', 'asc']],
    limit: MAX_PAY_ON_DAY_BOOKINGS,
  };
}
