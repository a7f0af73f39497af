import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { needsTravel } from '@/domain/jobs/transitions';
import { JOB_STATUS_TONES } from '@/src/constants/status-tones';
import { useFormat } from '@/src/i18n/useFormat';
import { Section } from '../../ui/Section';
import { Timeline } from '../../ui/Timeline';

export function TimelineSection({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const steps = job.statusHistory
    .filter(({ status }) => status !== 'en_route' || needsTravel(job))
    .map(({ status, at }) => ({
      label: t(`common.jobStatus.${status}`),
      detail: formatInstant(at, 'dayTime', job.timeZone),
      tone: JOB_STATUS_TONES[status],
      isReached: true,
    }));
  return (
    <Section title={t('fitter.job.timeline')}>
      <Timeline steps={steps} />
    </Section>
  );
}
