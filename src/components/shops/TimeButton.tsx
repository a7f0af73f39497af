import { useState, type ReactNode } from 'react';
import { MINUTE_MS } from '@/domain/common/time';
import { useFormat } from '@/src/i18n/useFormat';
import { Button } from '../ui/Button';
import { RadioChips } from '../ui/Chips';
import { Sheet } from '../ui/Sheet';

export const TIME_STEP_MIN = 30;

/** Times are minutes after midnight. */
interface TimeButtonProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function TimeButton({ label, value, min, max, onChange }: TimeButtonProps): ReactNode {
  const { formatInstant } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const formatTime = (minuteOfDay: number): string =>
    formatInstant(minuteOfDay * MINUTE_MS, 'time', 'UTC');
  const times = Array.from(
    { length: (max - min) / TIME_STEP_MIN + 1 },
    (_, index) => min + index * TIME_STEP_MIN,
  );

  function selectTime(minuteOfDay: number): void {
    onChange(minuteOfDay);
    setIsOpen(false);
  }

  return (
    <>
      <Button
        label={formatTime(value)}
        accessibilityLabel={`${label}, ${formatTime(value)}`}
        variant="secondary"
        size="small"
        className="min-w-[98px] grow"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RadioChips
            label={label}
            isLabelHidden
            options={times.map((time) => ({ value: time, label: formatTime(time) }))}
            value={value}
            onChange={selectTime}
            chipClassName="grow basis-[30%]"
          />
        </Sheet>
      )}
    </>
  );
}
