import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { isRightToLeft } from '@/domain/common/languages';
import type { LocalDate } from '@/domain/common/local-date';
import { useLanguage } from '@/src/i18n/language';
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
  const scrollRef = useRef<ScrollView>(null);
  const isRtl = isRightToLeft(useLanguage());
  const [viewportWidth, setViewportWidth] = useState(0);
  const [tileCenter, setTileCenter] = useState(0);

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, tileCenter - viewportWidth / 2),
      animated: false,
    });
  }, [tileCenter, viewportWidth]);

  function centerTile({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setTileCenter(layout.x + layout.width / 2);
  }

  return (
    // Each platform counts a right-to-left scroll offset differently, so only the row is reversed.
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      style={{ direction: 'ltr' }}
      contentContainerClassName="grow"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
    >
      <View
        role="radiogroup"
        aria-label={t('booking.slots.day')}
        className={`grow gap-2 pb-2 ${isRtl ? 'flex-row-reverse' : 'flex-row'}`}
      >
        {dates.map((date) => {
          const isSelected = date === value;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(date)}
              onLayout={(event) => isSelected && centerTile(event)}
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
