import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { CancelBookingButton } from '../../bookings/CancelBookingButton';
import { RescheduleButton } from '../../bookings/RescheduleButton';
import { AssignFitterButton } from '../../dispatch/AssignFitterButton';
import { DetailList } from '../../ui/DetailList';
import { Section } from '../../ui/Section';

/** What only an admin can do with a job. */
export function OfficeSection({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const fitterName = job.fitterName || t('fitter.job.unassigned');
  return (
    <Section title={t('fitter.job.office')}>
      <DetailList rows={[{ label: t('fitter.job.fitter'), value: fitterName }]} />
      <AssignFitterButton job={job} />
      <RescheduleButton job={job} />
      <CancelBookingButton job={job} audience="shop" />
    </Section>
  );
}
