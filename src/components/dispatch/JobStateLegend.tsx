import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { JOB_STATUSES } from '@/domain/jobs/job-work';
import { JOB_STATUS_TONES } from '@/src/constants/status-tones';
import { Pill, PillRow } from '../ui/Pill';
import { JOB_STATUS_ICONS } from './job-status-icons';

/** The map's key, with how many of `jobs` are in each state. */
export function JobStateLegend({ jobs }: { jobs: Job[] }): ReactNode {
  const { t } = useTranslation();
  const states = JOB_STATUSES.map((status) => ({
    status,
    number: jobs.filter((job) => job.status === status).length,
  })).filter(({ number }) => number > 0);
  return (
    <PillRow>
      {jobs.length === 0 && <Pill icon="calendar" label={t('dispatch.day.free')} />}
      {states.map(({ status, number }) => (
        <Pill
          key={status}
          icon={JOB_STATUS_ICONS[status]}
          tone={JOB_STATUS_TONES[status]}
          label={t('dispatch.map.stateCount', { state: t(`common.jobStatus.${status}`), number })}
        />
      ))}
    </PillRow>
  );
}
