import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Instant } from '@/domain/common/time';
import { useFormat } from '@/src/i18n/useFormat';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chips';

const COLLAPSED_SLOT_COUNT = 9;

interface TimeGridProps {
  slotStarts: Instant[];
  timeZone: string;
  value: Instant | null;
  onChange: (slotStart: Instant) => unknown;
}

/** One day's times in three columns. Later ones are shown on request, or when one of them is chosen. */
export function TimeGrid({ slotStarts, timeZone, value, onChange }: TimeGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLateValue = value !== null && slotStarts.indexOf(value) >= COLLAPSED_SLOT_COUNT;
  const shownStarts =
    isExpanded || isLateValue ? slotStarts : slotStarts.slice(0, COLLAPSED_SLOT_COUNT);
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('booking.slots.time')}
        className="-m-1 flex-row flex-wrap"
      >
        {shownStarts.map((slotStart) => (
          <View key={slotStart} className="w-1/3 p-1">
            <Chip
              role="radio"
              label={formatInstant(slotStart, 'time', timeZone)}
              isSelected={slotStart === value}
              onPress={() => onChange(slotStart)}
              className="!px-1"
            />
          </View>
        ))}
      </View>
      {shownStarts.length < slotStarts.length && (
        <Button
          label={t('booking.slots.more')}
          icon="chevron-down"
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
