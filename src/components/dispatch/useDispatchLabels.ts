import { useTranslation } from 'react-i18next';
import type { Instant } from '@/domain/common/time';
import { getFixAgeMinutes, type Fix } from '@/domain/positions/position';
import type { TimeRange } from '@/domain/scheduling/calendar';
import { useFormat } from '@/src/i18n/useFormat';

interface DispatchLabels {
  describeFixAge: (fix: Fix, now: Instant) => string;
  describeTimeRange: (range: TimeRange, timeZone: string) => string;
}

export function useDispatchLabels(): DispatchLabels {
  const { t } = useTranslation();
  const { formatDuration, formatInstant } = useFormat();
  return {
    describeFixAge: (fix, now) => {
      const minutes = getFixAgeMinutes(fix, now);
      return minutes === 0
        ? t('dispatch.position.justNow')
        : t('dispatch.position.ago', { duration: formatDuration(minutes) });
    },
    describeTimeRange: ({ start, end }, timeZone) =>
      `${formatInstant(start, 'time', timeZone)} – ${formatInstant(end, 'time', timeZone)}`,
  };
}
