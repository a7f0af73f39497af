import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '@/domain/takings/periods';
import { summarizeTakings } from '@/domain/takings/summarize-takings';
import type { TakingsDay } from '@/domain/takings/takings';
import { useFormat } from '@/src/i18n/useFormat';
import { DetailList } from '../ui/DetailList';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { TotalBlock } from '../ui/TotalBlock';
import { DailyChart } from './DailyChart';

export function TakingsReport({
  days,
  range,
}: {
  days: TakingsDay[];
  range: DateRange;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (days.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-2"
        title={t('payments.takings.empty')}
        detail={t('payments.takings.emptyDetail')}
      />
    );
  }

  const summary = summarizeTakings(days, range);
  const methodRows = summary.byMethod.map(({ method, amountCents }) => ({
    label: t(`payments.method.${method}`),
    value: formatMoney(amountCents),
  }));
  const fitterRows = summary.byFitter.map(({ name, amountCents }) => ({
    label: name || t('payments.takings.noFitter'),
    value: formatMoney(amountCents),
  }));
  return (
    <>
      <TotalBlock
        label={t('payments.takings.total')}
        cents={summary.amountCents}
        detail={t('payments.takings.totalDetail', {
          count: summary.paymentCount,
          refunded: formatMoney(summary.refundedCents),
        })}
      />
      <Section title={t('payments.takings.byDay')}>
        <DailyChart key={`${range.from} ${range.to}`} days={summary.byDay} />
      </Section>
      <Section title={t('payments.takings.byMethod')}>
        <DetailList rows={methodRows} />
      </Section>
      <Section title={t('payments.takings.byFitter')}>
        <DetailList rows={fitterRows} />
      </Section>
    </>
  );
}
