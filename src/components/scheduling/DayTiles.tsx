import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { LocalDate } from '@/domain/common/local-date';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface DayTilesProps {
  dates: LocalDate[];
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** A sideways row of days, of which one is chosen. */
export function DayTiles({ dates, value, onChange }: DayTilesProps): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormat();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      <View role="radiogroup" aria-label={t('booking.slots.day')} className="flex-row gap-2 pb-2">
        {dates.map((date) => {
          const isSelected = date === value;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(date)}
              className={`min-w-[76px] items-center rounded-lg border px-3 py-2 ${isSelected ? 'border-accent bg-accent/12' : 'border-border bg-card'}`}
            >
              <AppText variant="detail" tone={isSelected ? 'accent' : 'muted'} isBold>
                {formatLocalDate(date, 'weekday')}
              </AppText>
              <AppText variant="subheading" tone={isSelected ? 'accent' : 'neutral'}>
                {formatLocalDate(date, 'monthDay')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
