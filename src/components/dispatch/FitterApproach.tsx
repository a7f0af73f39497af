import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFirstName } from '@/domain/account/profile';
import { SECOND_MS } from '@/domain/common/time';
import type { Job } from '@/domain/jobs/job';
import {
  convertToPosition,
  estimateArrival,
  getJobPositionsPath,
} from '@/domain/positions/position';
import { useLiveDocument } from '@/src/hooks/useLive';
import { useNow } from '@/src/hooks/useNow';
import { useFormat } from '@/src/i18n/useFormat';
import { JobMap } from '../maps/JobMap';
import { ErrorAlert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill, PillRow } from '../ui/Pill';
import { useDispatchLabels } from './useDispatchLabels';
import { useFitterMarkerFactory } from './useFitterMarkerFactory';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

function ApproachCard({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatInstant } = useFormat();
  const { describeFixAge } = useDispatchLabels();
  const now = useNow(CLOCK_INTERVAL_MS);
  const createFitterMarker = useFitterMarkerFactory(now);
  const live = useLiveDocument(getJobPositionsPath(job.id), job.fitterId);
  const position = live.data && convertToPosition(live.data);
  const arrival = position && estimateArrival(position, job, now);

  return (
    <View className="gap-2">
      <Card tone="accent">
        <View>
          <AppText isBold headingLevel={2}>
            {t('dispatch.approach.title', { name: getFirstName(job.fitterName) })}
          </AppText>
          {arrival && (
            <AppText variant="heading" tone="accent">
              {t('dispatch.approach.away', { duration: formatDuration(arrival.minutes) })}
            </AppText>
          )}
          {!arrival && position !== undefined && (
            <AppText tone="muted">{t('dispatch.approach.noEstimate')}</AppText>
          )}
        </View>
        {position && (
          <PillRow>
            {arrival && (
              <Pill
                icon="clock"
                label={t('dispatch.approach.arrival', {
                  time: formatInstant(arrival.arrivesAt, 'time', job.timeZone),
                })}
              />
            )}
            {arrival && <Pill icon="navigation" label={formatDistance(arrival.distanceKm)} />}
            <Pill
              icon="radio"
              tone={arrival ? 'neutral' : 'warning'}
              label={describeFixAge(position, now)}
            />
          </PillRow>
        )}
        <ErrorAlert error={live.error} onRetry={live.retry} />
      </Card>
      {position && (
        <JobMap job={job} fitterMarker={createFitterMarker(job.fitterName, position, job)} />
      )}
    </View>
  );
}

/** Shows a driver the fitter approaching. It shows nothing, and listens to nothing, at other times. */
export function FitterApproach({ job }: { job: Job }): ReactNode {
  const isApproaching = job.status === 'en_route' && job.installPlace !== 'shop';
  return isApproaching && job.fitterId ? <ApproachCard job={job} /> : null;
}
