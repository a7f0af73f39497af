import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { useFormat } from '@/src/i18n/useFormat';
import { useQueueJobChanges } from '@/src/offline/useOutbox';
import { useNetwork } from '@/src/services/network';
import { Alert } from '../ui/Alert';
import { ChoiceCard } from '../ui/ChoiceCard';
import { ConfirmSheet } from '../ui/Confirm';
import { Loaded } from '../ui/Loaded';
import { NoGatewayAlert } from './NoGatewayAlert';
import { PayLinkSheet } from './PayLinkSheet';
import { TapSheet } from './TapSheet';
import { usePaymentOptions } from './usePaymentOptions';

const METHOD_ICONS = { tap: 'wifi', qr: 'maximize', link: 'send', cash: 'dollar-sign' } as const;
type Method = keyof typeof METHOD_ICONS;

/** The ways to collect a job's balance that work right now. */
export function PaymentMethods({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { isOnline } = useNetwork();
  const options = usePaymentOptions();
  const queueJobChanges = useQueueJobChanges();
  const [openMethod, setOpenMethod] = useState<Method | null>(null);
  const closeSheet = (): void => setOpenMethod(null);

  const renderChoice = (method: Method): ReactNode => (
    <ChoiceCard
      icon={METHOD_ICONS[method]}
      title={t(`payments.method.${method}`)}
      detail={t(`payments.take.${method}Detail`)}
      onPress={() => setOpenMethod(method)}
    />
  );

  return (
    <>
      {isOnline ? (
        <Loaded source={options}>
          {({ hasGateway, canTap }) => (
            <>
              {canTap && renderChoice('tap')}
              {hasGateway && renderChoice('qr')}
              {hasGateway && renderChoice('link')}
              <NoGatewayAlert />
            </>
          )}
        </Loaded>
      ) : (
        <Alert icon="wifi-off" message={t('payments.take.offline')} />
      )}
      {renderChoice('cash')}

      {openMethod === 'tap' && <TapSheet job={job} onClose={closeSheet} />}
      {(openMethod === 'qr' || openMethod === 'link') && (
        <PayLinkSheet job={job} method={openMethod} onClose={closeSheet} />
      )}
      {openMethod === 'cash' && (
        <ConfirmSheet
          title={t('payments.take.cashTitle', { amount: formatMoney(job.agreedPriceCents) })}
          message={t('payments.take.cashMessage')}
          confirmLabel={t('payments.take.cashConfirm')}
          isDestructive={false}
          onConfirm={() => queueJobChanges(job, [{ kind: 'cash' }])}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
