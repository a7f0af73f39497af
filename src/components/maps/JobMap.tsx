import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Job } from '@/domain/jobs/job';
import { AppText } from '../ui/AppText';
import type { MapMarker } from './map-content';
import { MapView } from './MapView';

const PLACE_ICONS = { home: 'home', work: 'briefcase', shop: 'map-pin' } as const;

/** The place of work, and the fitter's position where there is one to show. */
export function JobMap({ job, fitterMarker }: { job: Job; fitterMarker?: MapMarker }): ReactNode {
  const { t } = useTranslation();
  const jobMarker: MapMarker = {
    id: job.id,
    lat: job.lat,
    lon: job.lon,
    label: job.address,
    icon: PLACE_ICONS[job.installPlace],
    tone: 'accent',
  };
  return (
    <View className="gap-1.5">
      <MapView
        label={t('maps.jobMap')}
        markers={fitterMarker ? [jobMarker, fitterMarker] : [jobMarker]}
      />
      {job.isLocationApproximate && (
        <AppText variant="detail" tone="muted">
          {t('maps.approximate', { zip: job.zip })}
        </AppText>
      )}
    </View>
  );
}
