import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { MINUTE_MS } from '@/domain/common/time';
import type { Job } from '@/domain/jobs/job';
import type { TimeRange } from '@/domain/scheduling/calendar';
import { JOB_STATUS_TONES } from '@/src/constants/status-tones';
import { TONE_COLORS } from '@/src/constants/theme';
import { useNow } from '@/src/hooks/useNow';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';

interface DayTimelineProps {
  jobs: Job[];
  range: TimeRange;
  timeZone: string;
}

/** A chart of a fitter's booked time. Screen readers get the same data from the rows below. */
export function DayTimeline({ jobs, range, timeZone }: DayTimelineProps): ReactNode {
  const { formatInstant } = useFormat();
  const now = useNow(MINUTE_MS);
  const getShare = (durationMs: number): DimensionValue =>
    `${(100 * durationMs) / (range.end - range.start)}%`;
  return (
    <View aria-hidden className="gap-1">
      <View className="h-3 rounded bg-card">
        {jobs.map((job) => (
          <View
            key={job.id}
            className="absolute h-3 rounded border-x border-page"
            style={{
              start: getShare(job.slotStart - range.start),
              width: getShare(job.durationMin * MINUTE_MS),
              backgroundColor: TONE_COLORS[JOB_STATUS_TONES[job.status]],
            }}
          />
        ))}
        {now > range.start && now < range.end && (
          <View
            className="absolute -top-1 h-5 w-0.5 bg-text"
            style={{ start: getShare(now - range.start) }}
          />
        )}
      </View>
      <View className="flex-row justify-between">
        {[range.start, (range.start + range.end) / 2, range.end].map((instant) => (
          <AppText key={instant} variant="caption" tone="muted" allowFontScaling={false}>
            {formatInstant(instant, 'time', timeZone)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
