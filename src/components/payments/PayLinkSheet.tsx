import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import type { PayLink } from '@/domain/payments/pay-link';
import { useAction } from '@/src/hooks/useAction';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { useFormat } from '@/src/i18n/useFormat';
import { createId } from '@/src/services/create-id';
import { QrCode } from '../QrCode';
import { Alert, ErrorAlert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { Sheet } from '../ui/Sheet';
import { PaymentProblemAlert } from './PaymentStateAlert';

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
  // On a phone a toast would appear behind the sheet, so the button itself confirms.
  const [isCopied, setIsCopied] = useState(false);
  const copy = useAction(async (url: string) => setIsCopied(await setStringAsync(url)));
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
            <ErrorAlert error={copy.error} />
            <Button
              label={t(isCopied ? 'payments.take.linkCopied' : 'payments.take.copyLink')}
              icon={isCopied ? 'check' : 'copy'}
              variant="secondary"
              onPress={() => copy.run(url)}
            />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
