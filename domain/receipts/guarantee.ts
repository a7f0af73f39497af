import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { getLocalDate, type LocalDate } from '../common/local-date';
import type { Instant } from '../common/time';
import type { Job } from '../jobs/job';

export function findCompletionTime({ statusHistory }: Job): Instant | null {
  return statusHistory.find(({ status }) => status === 'completed')?.at ?? null;
}

/** The guarantee runs in calendar months from completion. Null if there is none. */
export function findGuaranteeEndDate(job: Job): LocalDate | null {
  const completedAt = findCompletionTime(job);
  if (completedAt === null || job.guaranteeMonths === 0) return null;
  const end = addMonths(new TZDate(completedAt, job.timeZone), job.guaranteeMonths);
  return getLocalDate(end.getTime(), job.timeZone);
}
