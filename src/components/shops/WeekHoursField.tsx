import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { MINUTES_PER_DAY } from '@/domain/common/time';
import { WEEKDAY_DATES } from '@/domain/shops/month-grid';
import type { OpeningHours } from '@/domain/shops/shop';
import { DEFAULT_OPENING_HOURS, type WorkSettingsFormValues } from '@/domain/shops/work-settings';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CheckboxRow } from '../ui/ToggleRows';
import { TIME_STEP_MIN, TimeButton } from './TimeButton';

const MIN_DAY_WIDTH = 132;

interface DayRowProps {
  day: string;
  hours: OpeningHours | null;
  onChange: (hours: OpeningHours | null) => void;
}

function DayRow({ day, hours, onChange }: DayRowProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <View className="flex-1" style={{ minWidth: MIN_DAY_WIDTH * fontScale }}>
        <CheckboxRow
          label={day}
          value={hours !== null}
          onChange={(isOpen) => onChange(isOpen ? DEFAULT_OPENING_HOURS : null)}
        />
      </View>
      {hours ? (
        <View className="max-w-full grow flex-row flex-wrap gap-2">
          <TimeButton
            label={t('office.hours.opens', { day })}
            value={hours.openMin}
            min={0}
            max={hours.closeMin - TIME_STEP_MIN}
            onChange={(openMin) => onChange({ ...hours, openMin })}
          />
          <TimeButton
            label={t('office.hours.closes', { day })}
            value={hours.closeMin}
            min={hours.openMin + TIME_STEP_MIN}
            max={MINUTES_PER_DAY}
            onChange={(closeMin) => onChange({ ...hours, closeMin })}
          />
        </View>
      ) : (
        <AppText tone="muted">{t('office.hours.closed')}</AppText>
      )}
    </View>
  );
}

/** The opening hours in the `settings` part of the surrounding form. */
export function WeekHoursField(): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormat();
  const {
    field: { value: week, onChange },
  } = useController<{ settings: WorkSettingsFormValues }, 'settings.hours'>({
    name: 'settings.hours',
  });
  const dayNames = WEEKDAY_DATES.map((date) => formatLocalDate(date, 'longWeekday'));
  const firstOpenIndex = week.findIndex(Boolean);
  const firstHours = week[firstOpenIndex];
  const hasMixedHours = week.some(
    (hours) =>
      hours && (hours.openMin !== firstHours?.openMin || hours.closeMin !== firstHours.closeMin),
  );

  return (
    <View className="gap-1">
      {dayNames.map((day, dayIndex) => (
        <DayRow
          key={day}
          day={day}
          hours={week[dayIndex] ?? null}
          onChange={(changed) =>
            onChange(week.map((hours, index) => (index === dayIndex ? changed : hours)))
          }
        />
      ))}
      {hasMixedHours && (
        <Button
          label={t('office.hours.copy', { day: dayNames[firstOpenIndex] })}
          icon="copy"
          variant="text"
          size="small"
          onPress={() => onChange(week.map((hours) => hours && firstHours))}
        />
      )}
    </View>
  );
}
