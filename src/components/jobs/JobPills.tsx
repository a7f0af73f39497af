import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { isJobActive, type JobStatus } from '@/domain/jobs/job-work';
import { JOB_STATUS_TONES, PAYMENT_STATUS_TONES } from '@/src/constants/status-tones';
import { Pill } from '../ui/Pill';

export function JobStatusPill({ status }: { status: JobStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`common.jobStatus.${status}`)} tone={JOB_STATUS_TONES[status]} />;
}

/** The one rendering of a job's payment state, for customer, fitter and office alike. */
export function PaymentPill({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const isUnpaid = job.paymentStatus === 'unpaid';
  if (isUnpaid && job.status === 'cancelled') return null;
  const isDueOnDay = isUnpaid && job.paymentMode === 'on_day' && isJobActive(job);
  return (
    <Pill
      icon="credit-card"
      label={isDueOnDay ? t('common.payOnDay') : t(`common.paymentStatus.${job.paymentStatus}`)}
      tone={PAYMENT_STATUS_TONES[job.paymentStatus]}
    />
  );
}
