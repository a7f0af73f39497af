import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { getCentsToCollect } from '@/domain/payments/amount-to-collect';
import { getRefundableCents } from '@/domain/payments/payment-state';
import { useProfile } from '@/src/auth/useSession';
import { ExtraWorkSection } from '../extra-work/ExtraWorkSection';
import { ReceiptButton } from '../receipts/ReceiptButton';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { PaymentProblemAlert } from './PaymentProblemAlert';
import { PaymentStateAlert } from './PaymentStateAlert';
import { RefundSheet } from './RefundSheet';

export function ShopPaymentPanel({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useProfile().role === 'admin';
  const [isRefunding, setIsRefunding] = useState(false);
  return (
    <>
      <Section title={t('payments.title')}>
        <PaymentProblemAlert job={job} />
        <PaymentStateAlert job={job} audience="shop" />
        {getCentsToCollect(job) > 0 && (
          <Button
            label={t('payments.take.title')}
            icon="credit-card"
            variant="secondary"
            onPress={() => navigation.navigate('TakePayment', { jobId: job.id })}
          />
        )}
        <ReceiptButton job={job} />
        {isAdmin && getRefundableCents(job) > 0 && (
          <Button
            label={t('payments.refund.title')}
            icon="rotate-ccw"
            variant="secondary"
            onPress={() => setIsRefunding(true)}
          />
        )}
      </Section>
      <ExtraWorkSection job={job} audience="shop" />
      {isRefunding && <RefundSheet job={job} onClose={() => setIsRefunding(false)} />}
    </>
  );
}
