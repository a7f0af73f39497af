import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { Alert } from '../ui/Alert';

export function PaymentProblemAlert({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  if (!job.paymentProblem || job.cashReport) return null;
  return <Alert tone="danger" message={t(`payments.errors.${job.paymentProblem}`)} />;
}
