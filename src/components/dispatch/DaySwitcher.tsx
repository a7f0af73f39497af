import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addLocalDays, type LocalDate } from '@/domain/common/local-date';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface DaySwitcherProps {
  date: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DaySwitcher({ date, today, onChange }: DaySwitcherProps): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormat();
  return (
    <View className="flex-row items-center gap-2">
      <View aria-live="polite" className="flex-1">
        <AppText variant="caption" tone={date === today ? 'accent' : 'muted'} isBold>
          {date === today ? t('dispatch.day.today') : formatLocalDate(date, 'longWeekday')}
        </AppText>
        <AppText variant="heading">{formatLocalDate(date, 'monthDay')}</AppText>
      </View>
      {date !== today && (
        <IconButton
          icon="rotate-ccw"
          label={t('dispatch.day.backToToday')}
          tone="accent"
          onPress={() => onChange(today)}
        />
      )}
      <IconButton
        icon="chevron-left"
        label={t('dispatch.day.previous')}
        onPress={() => onChange(addLocalDays(date, -1))}
      />
      <IconButton
        icon="chevron-right"
        label={t('dispatch.day.next')}
        onPress={() => onChange(addLocalDays(date, 1))}
      />
    </View>
  );
}
