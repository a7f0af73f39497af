import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { callServer } from '@/src/api/call-server';
import { useAction } from '@/src/hooks/useAction';
import { getAdapters } from '@/src/services/adapters';
import { ErrorAlert } from '../ui/Alert';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { TotalBlock } from '../ui/TotalBlock';

export function TapSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { TapReader } = getAdapters();
  const [readerToken, setReaderToken] = useState<string | null>(null);
  const confirm = useAction(async () => {
    setReaderToken(null);
    await callServer('confirmTapPayment', { jobId: job.id });
    onClose();
  });
  const start = useAction(async () => {
    confirm.clearError();
    setReaderToken((await callServer('startTapPayment', { jobId: job.id })).readerToken);
  });
  const startOnOpen = useEffectEvent(start.run);
  useEffect(() => void startOnOpen(), []);
  const error = start.error ?? confirm.error;

  return (
    <Sheet title={t('payments.method.tap')} onClose={onClose}>
      <TotalBlock label={job.shopName} cents={job.agreedPriceCents} />
      <ErrorAlert error={error} onRetry={start.run} />
      {readerToken && TapReader && <TapReader readerToken={readerToken} onRead={confirm.run} />}
      {!readerToken && !error && <Skeleton rowCount={1} />}
    </Sheet>
  );
}
