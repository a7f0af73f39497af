import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TakingsSummary } from '@/domain/takings/summarize-takings';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ChartBars } from './ChartBars';

/** One bar a day. The two buttons reach every day for screen readers, and where bars are thin. */
export function DailyChart({ days }: { days: TakingsSummary['byDay'] }): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate, formatMoney } = useFormat();
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const selectedDay = days[selectedIndex];
  const axisDays = days.filter((_, index) => index === 0 || index === days.length - 1);
  if (!selectedDay) return null;

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-left"
          label={t('payments.takings.previousDay')}
          isDisabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <View accessible aria-live="polite" className="flex-1 items-center">
          <AppText variant="detail" tone="muted">
            {formatLocalDate(selectedDay.date, 'day')}
          </AppText>
          <AppText variant="heading">{formatMoney(selectedDay.amountCents)}</AppText>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('payments.takings.nextDay')}
          isDisabled={selectedIndex === days.length - 1}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </View>
      <ChartBars
        amountsCents={days.map((day) => day.amountCents)}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <View className="flex-row justify-between">
        {axisDays.map(({ date }) => (
          <AppText key={date} variant="caption" tone="muted">
            {formatLocalDate(date, 'monthDay')}
          </AppText>
        ))}
      </View>
    </Card>
  );
}
