import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmountInput } from '@/domain/common/amount';
import type { Job } from '@/domain/jobs/job';
import { getRefundableCents } from '@/domain/payments/payment-state';
import { refundFormSchema } from '@/domain/payments/refund-form';
import { callServer } from '@/src/api/call-server';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { useFormat } from '@/src/i18n/useFormat';
import { createId } from '@/src/services/create-id';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FormTextField } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';
import { showToast } from '../ui/Toast';

export function RefundSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const refundableCents = getRefundableCents(job);
  const [key] = useState(createId);
  const form = useZodForm(refundFormSchema, {
    amountCents: formatAmountInput(refundableCents),
    reason: '',
  });
  const refund = useFormAction(form, async (values) => {
    await callServer('refundPayment', { ...values, jobId: job.id, key });
    showToast(t('payments.refund.recorded'));
    onClose();
  });
  return (
    <FormSheet
      title={t('payments.refund.title')}
      onClose={onClose}
      isDirty={form.formState.isDirty}
    >
      <AppText tone="muted">
        {t(job.cashReport ? 'payments.refund.cashDetail' : 'payments.refund.cardDetail')}
      </AppText>
      <FormTextField
        control={form.control}
        name="amountCents"
        label={t('payments.refund.amount')}
        hint={t('payments.refund.amountHint', { amount: formatMoney(refundableCents) })}
        inputMode="decimal"
      />
      <FormTextField control={form.control} name="reason" label={t('payments.refund.reason')} />
      <ActionButton label={t('payments.refund.confirm')} variant="danger" action={refund} />
    </FormSheet>
  );
}
