import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportPlan } from '@/domain/price-list/import-plan';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { PriceRow } from './PriceRow';

export const PREVIEW_GROUPS = ['added', 'changed', 'skipped'] as const;
export type PreviewGroup = (typeof PREVIEW_GROUPS)[number];
export type PreviewEntry = ImportPlan[PreviewGroup][number];

export function PreviewRow({ entry }: { entry: PreviewEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  if ('tireSize' in entry) return <PriceRow row={entry} />;
  if ('reason' in entry) {
    return (
      <Card>
        <View>
          <AppText variant="detail" tone="warning" isBold>
            {t('prices.import.rowNumber', { number: entry.rowNumber })}
          </AppText>
          <AppText isBold>{t(`prices.skipReason.${entry.reason}`)}</AppText>
          <AppText variant="detail" tone="muted" numberOfLines={3}>
            {entry.text}
          </AppText>
        </View>
      </Card>
    );
  }

  const { before, after } = entry;
  const oldValues = {
    unitPrice: formatMoney(before.unitPrice),
    fittingFee: formatMoney(before.fittingFee),
    stock: formatNumber(before.stock),
  };
  return (
    <PriceRow row={after}>
      {(['unitPrice', 'fittingFee', 'stock'] as const)
        .filter((field) => before[field] !== after[field])
        .map((field) => (
          <Pill
            key={field}
            tone="info"
            label={t(`prices.import.was.${field}`, { value: oldValues[field] })}
          />
        ))}
    </PriceRow>
  );
}
