import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PriceListRow } from '@/domain/price-list/price-list-row';
import { getTireName } from '@/domain/tires/tire-set';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill, PillRow } from '../ui/Pill';

interface PriceRowProps extends PropsWithChildren {
  row: PriceListRow;
  onPress?: () => void;
}

/** One tire of a price list or of an import's preview. Its children are further pills. */
export function PriceRow({ row, onPress, children }: PriceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatCode, formatMoney } = useFormat();
  const sidewallText = `${row.tireSize} ${row.loadIndex ?? ''}${row.speedRating ?? ''}`.trim();
  return (
    <Card onPress={onPress}>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="detail" tone="accent" isBold>
            {formatCode(sidewallText)}
          </AppText>
          <AppText variant="subheading">{formatMoney(row.unitPrice)}</AppText>
        </View>
        <AppText isBold>{getTireName(row)}</AppText>
        <AppText variant="detail" tone="muted">
          {t('prices.plusFitting', { fee: formatMoney(row.fittingFee ?? 0) })}
        </AppText>
      </View>
      <PillRow>
        <Pill icon="package" label={t('prices.stockCount', { number: row.stock })} />
        {children}
        {row.season && <Pill label={t(`tires.seasons.${row.season}`)} />}
        {row.runFlat && <Pill label={t('tires.runFlat')} />}
      </PillRow>
    </Card>
  );
}
