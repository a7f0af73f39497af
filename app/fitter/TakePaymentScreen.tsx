import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { getPaymentState } from '@/domain/payments/payment-state';
import { useJobLabels } from '@/src/components/jobs/useJobLabels';
import { OtherVisitBalances } from '@/src/components/payments/OtherVisitBalances';
import { PaidCard } from '@/src/components/payments/PaidCard';
import { PaymentMethods } from '@/src/components/payments/PaymentMethods';
import { PaymentProblemAlert } from '@/src/components/payments/PaymentProblemAlert';
import { PaymentStateAlert } from '@/src/components/payments/PaymentStateAlert';
import { ReceiptButton } from '@/src/components/receipts/ReceiptButton';
import { Button } from '@/src/components/ui/Button';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { TotalBlock } from '@/src/components/ui/TotalBlock';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useFitterJob } from '@/src/offline/useFitterJobs';

function Balance({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const state = getPaymentState(job);
  if (state === 'paid') return <PaidCard cents={job.agreedPriceCents} />;
  if (state !== 'due') return <PaymentStateAlert job={job} audience="shop" />;
  return (
    <>
      <TotalBlock
        label={t('payments.take.amount')}
        cents={job.agreedPriceCents}
        detail={t('payments.take.agreedPrice')}
      />
      <PaymentProblemAlert job={job} />
      <PaymentMethods job={job} />
    </>
  );
}

export function TakePaymentScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactNode {
  const { t } = useTranslation();
  const { getReferenceLabel } = useJobLabels();
  const goBack = useGoBack();
  const source = useFitterJob(route.params.jobId);
  return (
    <LoadedScreen source={source} title={t('payments.take.title')}>
      {(job) => (
        <Screen
          eyebrow={getReferenceLabel(job)}
          title={t('payments.take.title')}
          detail={job.customer.name}
          footer={
            getPaymentState(job) !== 'due' && (
              <Button label={t('payments.take.done')} icon="check" size="large" onPress={goBack} />
            )
          }
        >
          <OtherVisitBalances job={job} />
          <Balance key={job.id} job={job} />
          <ReceiptButton job={job} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
