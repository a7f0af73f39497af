import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { Button } from '../ui/Button';

export function ReceiptButton({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (job.receiptNumber === null) return null;
  return (
    <Button
      label={t('payments.receipt.view')}
      icon="file-text"
      variant="secondary"
      onPress={() => navigation.navigate('Receipt', { jobId: job.id })}
    />
  );
}
