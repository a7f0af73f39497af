import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSizeMismatch, listExpectedSizes, type FormAnswers } from '@/domain/jobs/forms';
import type { Job } from '@/domain/jobs/job';
import { useFormat } from '@/src/i18n/useFormat';
import { Alert } from '../../ui/Alert';

export function SizeMismatchAlert({ job, answers }: { job: Job; answers: FormAnswers }): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  if (!hasSizeMismatch(job, answers)) return null;
  const size = formatCode(listExpectedSizes(job).join(' + '));
  return <Alert tone="warning" message={t('fitter.forms.sizeMismatch', { size })} />;
}
