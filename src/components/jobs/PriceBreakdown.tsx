import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PriceLine } from '@/domain/bookings/job-booking';
import { useFormat } from '@/src/i18n/useFormat';
import { DetailList } from '../ui/DetailList';
import { TotalBlock } from '../ui/TotalBlock';

export function PriceBreakdown({
  lines,
  totalCents,
}: {
  lines: PriceLine[];
  totalCents: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const rows = lines.map(({ kind, label, quantity, unitCents }) => {
    const name = label || t(`common.priceLine.${kind}`);
    return {
      label:
        quantity > 1
          ? t('common.priceLine.multiple', { name, quantity, price: formatMoney(unitCents) })
          : name,
      value: formatMoney(quantity * unitCents),
    };
  });
  return (
    <>
      <DetailList rows={rows} />
      <TotalBlock label={t('common.total')} cents={totalCents} detail={t('common.totalDetail')} />
    </>
  );
}
