import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getLocalDate, type LocalDate } from '@/domain/common/local-date';
import { SECOND_MS, type Instant } from '@/domain/common/time';
import type { Shop } from '@/domain/shops/shop';
import { JOB_STATUS_TONES } from '@/src/constants/status-tones';
import { COLUMN_CLASSES } from '@/src/constants/theme';
import { useNow } from '@/src/hooks/useNow';
import { useFormat } from '@/src/i18n/useFormat';
import type { MapMarker } from '../maps/map-content';
import { MapView } from '../maps/MapView';
import { AppText } from '../ui/AppText';
import { Loaded } from '../ui/Loaded';
import { ScreenFrame } from '../ui/ScreenFrame';
import { FitterStatusRow } from './FitterStatusRow';
import { JOB_STATUS_ICONS } from './job-status-icons';
import { JobStateLegend } from './JobStateLegend';
import { useFitterMarkerFactory } from './useFitterMarkerFactory';
import { useLiveMap, type LiveMapData } from './useLiveMap';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

function FleetMap({
  shop,
  jobs,
  fitters,
  now,
}: LiveMapData & { shop: Shop; now: Instant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useFormat();
  const createFitterMarker = useFitterMarkerFactory(now);

  const jobMarkers = jobs.map((job): MapMarker => {
    const time = formatInstant(job.slotStart, 'time', job.timeZone);
    return {
      id: job.id,
      lat: job.lat,
      lon: job.lon,
      label: [job.customer.name, time, t(`common.jobStatus.${job.status}`)].join(', '),
      caption: time,
      icon: JOB_STATUS_ICONS[job.status],
      tone: JOB_STATUS_TONES[job.status],
      onPress: () => navigation.navigate('Job', { jobId: job.id }),
    };
  });
  const fitterMarkers = fitters.flatMap(({ member, position, currentJob }) => {
    const destination = jobs.find((job) => job.id === currentJob?.id && job.status === 'en_route');
    return position ? createFitterMarker(member.name, position, destination) : [];
  });
  const { lat, lon } = shop.location;
  const shopMarker: MapMarker = {
    id: shop.id,
    lat,
    lon,
    label: shop.name,
    caption: t('common.place.shop'),
    icon: 'home',
    tone: 'neutral',
  };

  return (
    <MapView
      label={t('dispatch.map.title')}
      markers={[shopMarker, ...jobMarkers, ...fitterMarkers]}
      height="fill"
    />
  );
}

/** Fitters as they are now, and the jobs of `date` (by default today) by state. */
export function LiveMapView({ shop, date }: { shop: Shop; date?: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const liveMap = useLiveMap(shop, date ?? getLocalDate(now, shop.location.timeZone), now);
  return (
    <ScreenFrame
      heading={
        <AppText variant="heading" headingLevel={1}>
          {t('dispatch.map.title')}
        </AppText>
      }
    >
      <View className={`flex-1 gap-3 ${COLUMN_CLASSES}`}>
        <Loaded source={liveMap}>
          {({ jobs, fitters }) => (
            <>
              <View className="flex-[2]">
                <FleetMap shop={shop} jobs={jobs} fitters={fitters} now={now} />
              </View>
              {/* Focusable, so that a keyboard can scroll it when no row is a button. */}
              <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="gap-2 pb-4">
                <JobStateLegend jobs={jobs} />
                {fitters.map((fitter) => (
                  <FitterStatusRow key={fitter.member.id} {...fitter} now={now} />
                ))}
              </ScrollView>
            </>
          )}
        </Loaded>
      </View>
    </ScreenFrame>
  );
}
