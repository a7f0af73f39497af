import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { TakingsSummary } from '@/domain/takings/summarize-takings';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

const CHART_HEIGHT = 140;
const MIN_BAR_HEIGHT = 2;

function getBarColorClass(amountCents: number, isSelected: boolean): string {
  if (isSelected) return 'bg-text';
  if (amountCents === 0) return 'bg-border';
  return amountCents < 0 ? 'bg-danger' : 'bg-accent';
}

/** One bar a day. The two buttons reach every day for screen readers, and where bars are thin. */
export function DailyChart({ days }: { days: TakingsSummary['byDay'] }): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate, formatMoney } = useFormat();
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const selectedDay = days[selectedIndex];
  const amounts = days.map((day) => day.amountCents);
  const lowestCents = Math.min(0, ...amounts);
  const pixelsPerCent = CHART_HEIGHT / (Math.max(1, ...amounts) - lowestCents);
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
      <View aria-hidden className="flex-row" style={{ height: CHART_HEIGHT + MIN_BAR_HEIGHT }}>
        {days.map(({ date, amountCents }, index) => (
          <Pressable
            key={date}
            tabIndex={-1}
            onPress={() => setSelectedIndex(index)}
            className="flex-1 items-center justify-end"
          >
            <View
              className={`w-3/4 max-w-12 rounded-sm ${getBarColorClass(amountCents, index === selectedIndex)}`}
              style={{
                height: Math.max(MIN_BAR_HEIGHT, Math.abs(amountCents) * pixelsPerCent),
                marginBottom: (Math.min(0, amountCents) - lowestCents) * pixelsPerCent,
              }}
            />
          </Pressable>
        ))}
      </View>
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
