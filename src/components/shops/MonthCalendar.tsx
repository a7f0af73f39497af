import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addLocalDays, type LocalDate } from '@/domain/common/local-date';
import {
  getAdjacentMonthStart,
  getMonthStart,
  listMonthWeeks,
  WEEKDAY_DATES,
} from '@/domain/shops/month-grid';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

const MAX_DAYS_AHEAD = 365;

interface MonthCalendarProps {
  today: LocalDate;
  selectedDates: LocalDate[];
  onToggle: (date: LocalDate) => void;
}

/** Selects any number of days in the coming year, which the platforms' date pickers cannot. */
export function MonthCalendar({ today, selectedDates, onToggle }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormat();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const lastDate = addLocalDays(today, MAX_DAYS_AHEAD);

  function renderDay(date: LocalDate | null, index: number): ReactNode {
    if (!date) return <View key={index} className="flex-1" />;
    const isSelected = selectedDates.includes(date);
    return (
      <Touchable
        key={index}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={formatLocalDate(date, 'day')}
        disabled={date < today || date > lastDate}
        onPress={() => onToggle(date)}
        className={`min-h-11 flex-1 items-center justify-center rounded-md ${isSelected ? 'bg-accent' : ''}`}
      >
        <AppText tone={isSelected ? 'onAccent' : 'neutral'} isBold={isSelected}>
          {new Date(date).getUTCDate()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2 pb-2">
        <IconButton
          icon="chevron-left"
          label={t('office.hours.previousMonth')}
          isDisabled={monthStart <= today}
          onPress={() => setMonthStart(getAdjacentMonthStart(monthStart, -1))}
        />
        <AppText
          variant="large"
          isBold
          aria-live="polite"
          className="flex-1"
          style={{ textAlign: 'center' }}
        >
          {formatLocalDate(monthStart, 'month')}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('office.hours.nextMonth')}
          isDisabled={monthStart === getMonthStart(lastDate)}
          onPress={() => setMonthStart(getAdjacentMonthStart(monthStart, 1))}
        />
      </View>
      {/* The rows reach into the sheet's padding, so that seven 44 px days fit a 320 px phone. */}
      <View aria-hidden className="-mx-[13px] flex-row">
        {WEEKDAY_DATES.map((date) => (
          <View key={date} className="flex-1 items-center">
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {formatLocalDate(date, 'weekday')}
            </AppText>
          </View>
        ))}
      </View>
      {listMonthWeeks(monthStart).map((week, weekIndex) => (
        <View key={weekIndex} className="-mx-[13px] min-h-11 flex-row">
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
