import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RuleTestResult } from '@/domain/auto-quotes/rule-test';
import { formatRequestedTire } from '@/domain/requests/requested-tires';
import { useFormat } from '@/src/i18n/useFormat';
import { Alert } from '../ui/Alert';
import { DetailList } from '../ui/DetailList';
import { TotalBlock } from '../ui/TotalBlock';

/** The price that a rule would quote for the sample, or why it would not quote. */
export function RuleTestOutcome({
  result,
  timeZone,
}: {
  result: RuleTestResult;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatCode, formatDistance, formatInstant, formatMoney } = useFormat();
  const { subject, outcome } = result;
  const distance = formatDistance(subject.distanceKm);

  if ('mismatch' in outcome) {
    const message = t(`leads.test.mismatch.${outcome.mismatch}`, {
      category: t(`shared.category.${subject.category}`),
      sizes: subject.vehicleTireSizes.map(formatCode).join(' + '),
      zip: subject.zip,
      distance,
    });
    return <Alert tone="warning" message={message} />;
  }
  const { priceCents, travelCents, slotStart } = outcome;
  return (
    <>
      <DetailList
        rows={[
          {
            label: t('common.workKind.tire'),
            value: subject.tires.map(formatRequestedTire).map(formatCode).join(' + '),
          },
          { label: t('leads.test.base'), value: formatMoney(priceCents - travelCents) },
          {
            label: t('leads.test.travel', { distance }),
            value: travelCents > 0 ? formatMoney(travelCents) : null,
          },
          { label: t('leads.quote.slot'), value: formatInstant(slotStart, 'dayTime', timeZone) },
        ]}
      />
      <TotalBlock label={t('leads.test.price')} cents={priceCents} />
    </>
  );
}
