import type { Instant } from '../common/time';
import type { JobWork } from './job-work';

/** Returns the time spent in progress, which leaves out travel and pauses. */
export function getTimeWorkedMs({ statusHistory }: JobWork, now: Instant): number {
  return statusHistory.reduce((totalMs, { status, at }, index) => {
    const end = statusHistory[index + 1]?.at ?? now;
    return status === 'in_progress' ? totalMs + Math.max(0, end - at) : totalMs;
  }, 0);
}
