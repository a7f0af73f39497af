import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { isJobActive } from '@/domain/jobs/job-work';
import { getPaymentState } from '@/domain/payments/payment-state';
import { ExtraWorkSection } from '../extra-work/ExtraWorkSection';
import { ReceiptButton } from '../receipts/ReceiptButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { PayByCardSheet } from './PayByCardSheet';
import { PaymentProblemAlert } from './PaymentProblemAlert';
import { PaymentStateAlert } from './PaymentStateAlert';
import { usePaymentOptions } from './usePaymentOptions';

export function CustomerPaymentPanel({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const [isPaying, setIsPaying] = useState(false);
  const canEnterCard = usePaymentOptions().data?.canEnterCard;
  const state = getPaymentState(job);
  const hasProblem = job.paymentProblem !== null;
  const isDueOnDay = state === 'due' && job.paymentMode === 'on_day' && isJobActive(job);
  return (
    <>
      <ExtraWorkSection job={job} audience="customer" />
      <Section title={t('payments.title')}>
        <PaymentProblemAlert job={job} />
        <PaymentStateAlert job={job} audience="customer" />
        {isDueOnDay && (
          <AppText variant="detail" tone="muted">
            {t('booking.checkout.paymentDetails.on_day')}
          </AppText>
        )}
        {canEnterCard && (state === 'due' || state === 'held') && (
          <Button
            label={t(hasProblem || state === 'held' ? 'payments.card.change' : 'payments.card.add')}
            icon="credit-card"
            variant={hasProblem || job.status === 'completed' ? 'primary' : 'secondary'}
            onPress={() => setIsPaying(true)}
          />
        )}
        <ReceiptButton job={job} />
      </Section>
      {isPaying && <PayByCardSheet job={job} onClose={() => setIsPaying(false)} />}
    </>
  );
}
