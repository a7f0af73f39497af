import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DomainError } from '@/domain/common/domain-error';
import type { Job } from '@/domain/jobs/job';
import type { Card } from '@/domain/payments/card';
import { callServer } from '@/src/api/call-server';
import { useAction } from '@/src/hooks/useAction';
import { useFormat } from '@/src/i18n/useFormat';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FormSheet } from '../ui/FormSheet';
import { CardPaymentField } from './CardPaymentField';

export function PayByCardSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const amount = useFormat().formatMoney(job.agreedPriceCents);
  const [card, setCard] = useState<Card | null>(null);
  const isChargedNow = job.status === 'completed';
  const pay = useAction(async () => {
    if (!card) throw new DomainError('payments.errors.cardRequired');
    await callServer('payByCard', { jobId: job.id, card });
    onClose();
  });
  return (
    <FormSheet title={t('payments.card.add')} onClose={onClose} isDirty={card !== null}>
      {!isChargedNow && <AppText tone="muted">{t('payments.card.holdDetail')}</AppText>}
      <CardPaymentField value={card} onChange={setCard} isChargedNow={isChargedNow} />
      <ActionButton
        label={t(isChargedNow ? 'payments.card.pay' : 'payments.card.hold', { amount })}
        icon="lock"
        action={pay}
      />
    </FormSheet>
  );
}
