import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DomainError } from '@/domain/common/domain-error';
import type { ExtraQuote } from '@/domain/extra-work/extra-quote';
import type { Job } from '@/domain/jobs/job';
import type { Card } from '@/domain/payments/card';
import { SHOPS_PATH } from '@/domain/shops/shop';
import { callServer } from '@/src/api/call-server';
import { useAction } from '@/src/hooks/useAction';
import { useLiveDocument } from '@/src/hooks/useLive';
import { CardPaymentField } from '../payments/CardPaymentField';
import { usePaymentOptions } from '../payments/usePaymentOptions';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { RadioChips } from '../ui/Chips';
import { FormSheet } from '../ui/FormSheet';
import { Loaded } from '../ui/Loaded';
import { TotalBlock } from '../ui/TotalBlock';

interface AcceptExtraWorkSheetProps {
  job: Job;
  quote: ExtraQuote;
  onClose: () => void;
}

export function AcceptExtraWorkSheet({
  job,
  quote,
  onClose,
}: AcceptExtraWorkSheetProps): ReactNode {
  const { t } = useTranslation();
  const shop = useLiveDocument(SHOPS_PATH, job.shopId);
  const canEnterCard = usePaymentOptions().data?.canEnterCard ?? false;
  const canPayOnDay = shop.data?.payOnDayAllowed ?? false;
  const [chosenMode, setChosenMode] = useState(job.paymentMode);
  const [card, setCard] = useState<Card | null>(null);
  const isPaidOnDay = canPayOnDay && (chosenMode === 'on_day' || !canEnterCard);

  const accept = useAction(async () => {
    if (!isPaidOnDay && !card) throw new DomainError('payments.errors.cardRequired');
    const input = { jobId: job.id, quoteId: quote.id, card: isPaidOnDay ? null : card };
    await callServer('acceptExtraWork', input);
    onClose();
  });

  return (
    <FormSheet title={t('payments.extra.title')} onClose={onClose} isDirty={card !== null}>
      <AppText tone="muted">{t('payments.extra.acceptDetail')}</AppText>
      <TotalBlock label={quote.title} cents={quote.priceCents} detail={t('common.totalDetail')} />
      <Loaded source={shop} skeletonRows={1}>
        {() => (
          <>
            {canPayOnDay && canEnterCard && (
              <RadioChips
                label={t('payments.title')}
                isStretched
                options={[
                  { value: 'in_app', label: t('payments.method.card') },
                  { value: 'on_day', label: t('common.payOnDay') },
                ]}
                value={chosenMode}
                onChange={setChosenMode}
              />
            )}
            {!isPaidOnDay && <CardPaymentField value={card} onChange={setCard} />}
            <ActionButton label={t('payments.extra.confirm')} icon="check" action={accept} />
          </>
        )}
      </Loaded>
    </FormSheet>
  );
}
