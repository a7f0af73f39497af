import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { getPaymentState, type PaymentState } from '@/domain/payments/payment-state';
import type { Tone } from '@/src/constants/theme';
import { useFormat } from '@/src/i18n/useFormat';
import { Alert } from '../ui/Alert';

const STATE_TONES: Record<PaymentState, Tone> = {
  due: 'accent',
  cashWaiting: 'info',
  held: 'info',
  charging: 'info',
  releasing: 'neutral',
  cancelled: 'neutral',
  paid: 'success',
  refundPending: 'info',
  partlyRefunded: 'success',
  refunded: 'neutral',
};

interface PaymentStateAlertProps {
  job: Job;
  audience: 'customer' | 'shop';
}

/** Describes a job's payment state in one sentence. */
export function PaymentStateAlert({ job, audience }: PaymentStateAlertProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const state = getPaymentState(job);
  const key = state === 'due' || state === 'held' ? (`${audience}.${state}` as const) : state;
  const message = t(`payments.state.${key}`, {
    amount: formatMoney(job.agreedPriceCents),
    refunded: formatMoney(job.refundedCents),
  });
  return (
    <Alert
      tone={STATE_TONES[state]}
      icon={state === 'due' ? 'dollar-sign' : undefined}
      message={message}
    />
  );
}
