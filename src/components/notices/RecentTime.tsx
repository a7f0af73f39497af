import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import type { Instant } from '@/domain/common/time';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';

/** The time of something that happened today, or else its date. */
export function RecentTime({ at }: { at: Instant }): ReactNode {
  const { formatInstant } = useFormat();
  return (
    <AppText variant="caption" tone="muted">
      {formatInstant(at, isToday(at) ? 'time' : 'monthDay')}
    </AppText>
  );
}
