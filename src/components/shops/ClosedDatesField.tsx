import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getLocalDate, type LocalDate } from '@/domain/common/local-date';
import { HOUR_MS } from '@/domain/common/time';
import type { WorkSettingsFormValues } from '@/domain/shops/work-settings';
import { useNow } from '@/src/hooks/useNow';
import { useFormat } from '@/src/i18n/useFormat';
import { Button } from '../ui/Button';
import { Pill, PillRow } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { MonthCalendar } from './MonthCalendar';

/** The holidays in the `settings` part of the surrounding form. A change drops the past ones. */
export function ClosedDatesField({ timeZone }: { timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value, onChange },
  } = useController<{ settings: WorkSettingsFormValues }, 'settings.closedDates'>({
    name: 'settings.closedDates',
  });
  const today = getLocalDate(useNow(HOUR_MS), timeZone);
  const dates = value.filter((date) => date >= today);

  function toggleDate(date: LocalDate): void {
    onChange(
      dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date].sort(),
    );
  }

  return (
    <>
      {dates.length > 0 && (
        <PillRow>
          {dates.map((date) => (
            <Pill key={date} icon="calendar" label={formatLocalDate(date, 'day')} />
          ))}
        </PillRow>
      )}
      <Button
        label={t('office.hours.chooseClosedDates')}
        icon="calendar"
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('office.hours.closedDates')} onClose={() => setIsOpen(false)}>
          <MonthCalendar today={today} selectedDates={dates} onToggle={toggleDate} />
          <Button label={t('common.continue')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
