import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '@/domain/common/time';
import { findNextJob } from '@/domain/jobs/day-plan';
import { useNow } from '@/src/hooks/useNow';
import { useFitterJobs } from '@/src/offline/useFitterJobs';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';

export function NextJobButton({ onOpenJob }: { onOpenJob: (jobId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const nextJob = findNextJob(useFitterJobs().data ?? [], useNow(MINUTE_MS));
  if (!nextJob) return <AppText tone="muted">{t('fitter.job.noOpenJobs')}</AppText>;
  return (
    <Button
      label={t('fitter.today.nextJob')}
      icon="arrow-right"
      size="large"
      onPress={() => onOpenJob(nextJob.id)}
    />
  );
}
