import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import type { PayLink } from '@/domain/payments/pay-link';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { useFormat } from '@/src/i18n/useFormat';
import { createId } from '@/src/services/create-id';
import { CopyButton } from '../CopyButton';
import { QrCode } from '../QrCode';
import { Alert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Loaded } from '../ui/Loaded';
import { Sheet } from '../ui/Sheet';
import { PaymentProblemAlert } from './PaymentProblemAlert';

interface PayLinkSheetProps {
  job: Job;
  method: PayLink['method'];
  onClose: () => void;
}

export function PayLinkSheet({ job, method, onClose }: PayLinkSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatMoney } = useFormat();
  // With one key for the sheet's lifetime, a refetch returns the same link and sends nothing more.
  const [key] = useState(createId);
  const link = useCallQuery('createPayLink', { jobId: job.id, key, method });
  const title = t(`payments.method.${method}`);

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText variant="total" tone="accent" className="self-center">
        {formatMoney(job.agreedPriceCents)}
      </AppText>
      <Loaded source={link} skeletonRows={2}>
        {({ url, expiresAt, isSent }) => (
          <>
            {method === 'qr' ? (
              <QrCode value={url} label={title} />
            ) : (
              <Alert
                tone={isSent ? 'success' : 'warning'}
                message={t(isSent ? 'payments.take.linkSent' : 'payments.take.linkNotSent', {
                  name: job.customer.name,
                })}
              />
            )}
            <PaymentProblemAlert job={job} />
            <AppText tone="muted">
              {t('payments.take.linkWaiting', {
                time: formatInstant(expiresAt, 'dayTime', job.timeZone),
              })}
            </AppText>
            <CopyButton
              text={url}
              label={t('payments.take.copyLink')}
              copiedLabel={t('payments.take.linkCopied')}
            />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
