import { useTranslation } from 'react-i18next';
import { DomainError } from '@/domain/common/domain-error';
import { getLocalDate } from '@/domain/common/local-date';
import { getDrivingMinutes } from '@/domain/geo/distance';
import { findNextJob } from '@/domain/jobs/day-plan';
import type { Job } from '@/domain/jobs/job';
import { UNREACHABLE_CODE } from '@/src/api/errors';
import { useFormat } from '@/src/i18n/useFormat';
import { useFitterJobs } from '@/src/offline/useFitterJobs';

/** Returns a function that describes the fitter's job after `currentJob`, and the drive to it. */
export function useNextJobSummary(currentJob: Job): () => string {
  const { t } = useTranslation();
  const { formatInstant, formatWorkTitle } = useFormat();
  const jobs = useFitterJobs().data;

  function describeDrive(nextJob: Job): string {
    if (nextJob.address === currentJob.address) return t('voice.next.samePlace');
    const count = getDrivingMinutes(currentJob, nextJob);
    // Two addresses that were not geocoded share their ZIP's center.
    return count > 0 ? t('voice.next.drive', { count }) : t('voice.next.sameArea');
  }

  return () => {
    if (!jobs) throw new DomainError(UNREACHABLE_CODE);
    const now = Date.now();
    const otherJobs = jobs.filter(({ id }) => id !== currentJob.id);
    const nextJob = findNextJob(otherJobs, now);
    if (!nextJob) return t('voice.next.none');
    const { slotStart, timeZone } = nextJob;
    const isToday = getLocalDate(slotStart, timeZone) === getLocalDate(now, timeZone);
    const summary = t('voice.next.job', {
      work: formatWorkTitle(nextJob),
      name: nextJob.customer.name,
      time: formatInstant(slotStart, isToday ? 'time' : 'dayTime', timeZone),
      address: nextJob.address,
    });
    return `${summary} ${describeDrive(nextJob)}`;
  };
}
