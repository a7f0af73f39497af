import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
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
  const completionDay = parseISO(getLocalDate(completedAt, job.timeZone));
  return lightFormat(addMonths(completionDay, job.guaranteeMonths), 'yyyy-MM-dd');
}
