import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallOutput } from '@/domain/calls';
import { getLocalDate, type LocalDate } from '@/domain/common/local-date';
import type { Instant } from '@/domain/common/time';
import { useFormat } from '@/src/i18n/useFormat';
import { Alert } from '../ui/Alert';
import { Field } from '../ui/Field';
import { DayTiles } from './DayTiles';
import { TimeGrid } from './TimeGrid';

export interface SlotChoiceProps {
  value: Instant | null;
  onChange: (slotStart: Instant) => unknown;
  error?: string;
}

/** Days and times to choose from. SlotPicker also loads them. */
export function SlotChoices({
  days,
  timeZone,
  value,
  onChange,
  error,
}: SlotChoiceProps & CallOutput<'listSlots'>): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const shownDate = value === null ? selectedDate : getLocalDate(value, timeZone);
  const day = days.find(({ date }) => date === shownDate) ?? days[0];
  if (!day) return <Alert tone="warning" message={t('booking.slots.none')} />;

  // A chosen time follows the day, so that the day on screen is always the one that gets booked.
  function changeDate(date: LocalDate): void {
    const firstStart = days.find((other) => other.date === date)?.slotStarts[0];
    setSelectedDate(date);
    if (value !== null && date !== shownDate && firstStart) onChange(firstStart);
  }

  const isInOtherZone = day.slotStarts.some(
    (start) => formatInstant(start, 'time', timeZone) !== formatInstant(start, 'time'),
  );
  return (
    <Field
      label={t('booking.slots.time')}
      isLabelHidden
      hint={isInOtherZone ? t('booking.slots.otherZone') : undefined}
      error={error}
    >
      <DayTiles dates={days.map(({ date }) => date)} value={day.date} onChange={changeDate} />
      <TimeGrid slotStarts={day.slotStarts} timeZone={timeZone} value={value} onChange={onChange} />
    </Field>
  );
}
