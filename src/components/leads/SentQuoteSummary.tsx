import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '@/domain/requests/quote';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { DetailList } from '../ui/DetailList';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';

export function SentQuoteSummary({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatGuarantee, formatInstant, formatMoney } = useFormat();
  return (
    <Section
      title={t('leads.quote.title')}
      action={quote.source === 'rule' && <Pill icon="zap" label={t('leads.quote.automatic')} />}
    >
      <DetailList
        rows={[
          { label: t('common.total'), value: formatMoney(quote.priceCents) },
          {
            label: t('leads.quote.slot'),
            value: formatInstant(quote.slotStart, 'dayTime', quote.timeZone),
          },
          { label: t('providers.terms.duration'), value: formatDuration(quote.durationMin) },
          { label: t('providers.terms.guarantee'), value: formatGuarantee(quote.guaranteeMonths) },
        ]}
      />
      {quote.note ? <AppText tone="muted">{quote.note}</AppText> : null}
    </Section>
  );
}
