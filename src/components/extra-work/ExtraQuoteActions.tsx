import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExtraQuote } from '@/domain/extra-work/extra-quote';
import type { Job } from '@/domain/jobs/job';
import { callServer } from '@/src/api/call-server';
import { useFormat } from '@/src/i18n/useFormat';
import { Button } from '../ui/Button';
import { ConfirmButton } from '../ui/Confirm';
import { AcceptExtraWorkSheet } from './AcceptExtraWorkSheet';

export function CustomerQuoteActions({ job, quote }: { job: Job; quote: ExtraQuote }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [isAccepting, setIsAccepting] = useState(false);
  return (
    <>
      <Button
        label={t('payments.extra.accept', { amount: formatMoney(quote.priceCents) })}
        icon="check"
        onPress={() => setIsAccepting(true)}
      />
      <ConfirmButton
        label={t('payments.extra.decline')}
        variant="secondary"
        title={quote.title}
        message={t('payments.extra.declineMessage')}
        onConfirm={() => callServer('declineExtraWork', { jobId: job.id, quoteId: quote.id })}
      />
      {isAccepting && (
        <AcceptExtraWorkSheet job={job} quote={quote} onClose={() => setIsAccepting(false)} />
      )}
    </>
  );
}

export function ShopQuoteActions({ quote }: { quote: ExtraQuote }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t('payments.extra.withdraw')}
      variant="secondary"
      size="small"
      title={quote.title}
      message={t('payments.extra.withdrawMessage')}
      onConfirm={() => callServer('withdrawExtraWork', { jobId: quote.jobId, quoteId: quote.id })}
    />
  );
}
