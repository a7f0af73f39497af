import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColumnOption } from '@/domain/price-list/import-choices';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';

export function useColumnName(): (column: ColumnOption) => string {
  const { t } = useTranslation();
  return ({ header, index }) => header || t('prices.import.columnNumber', { number: index + 1 });
}

interface ColumnOptionsProps {
  options: ColumnOption[];
  selectedIndex?: number | null;
  /** The label of the option that reads the field from no column. Without it, there is none. */
  noColumnLabel?: string;
  onSelect: (index: number | null) => void;
}

/** A file's columns to choose from, each with its first values. */
export function ColumnOptions({
  options,
  selectedIndex,
  noColumnLabel,
  onSelect,
}: ColumnOptionsProps): ReactNode {
  const { t } = useTranslation();
  const getColumnName = useColumnName();
  return (
    <View className="gap-2">
      {options.map((column) => (
        <Card
          key={column.index}
          isSelected={column.index === selectedIndex}
          onPress={() => onSelect(column.index)}
          className="flex-row items-center py-2.5"
        >
          <View className="flex-1">
            <AppText isBold>{getColumnName(column)}</AppText>
            <AppText variant="detail" tone="muted" numberOfLines={1}>
              {column.examples.join(' · ')}
            </AppText>
          </View>
          {column.isCost && <Pill tone="warning" label={t('prices.import.cost')} />}
        </Card>
      ))}
      {noColumnLabel ? (
        <Card isSelected={selectedIndex === null} onPress={() => onSelect(null)}>
          <AppText isBold>{noColumnLabel}</AppText>
        </Card>
      ) : null}
    </View>
  );
}
