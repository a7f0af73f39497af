import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import type { GeoPoint } from '@/domain/geo/distance';
import { getViewPixel, type MapCamera } from '@/domain/geo/map-camera';
import { colors } from '@/src/constants/theme';
import { AppText } from '../ui/AppText';
import type { MapCanvasProps } from './map-content';
import { MapDrawing } from './MapDrawing';
import { OutlineLabels } from './OutlineLabels';
import { DestinationLines, LeaderLines, MarkerBadges, placeMarkers } from './MarkerLayers';
import { OutlineTerrain } from './OutlineTerrain';
import { useMapGestures } from './useMapGestures';
import { useMapTile } from './useMapTile';

/** One path of round-capped stubs, since 2,000 Circle elements would be slow on a phone. */
function Dots({ points, camera }: { points: GeoPoint[]; camera: MapCamera }): ReactNode {
  const pixels = points.map((point) => getViewPixel(camera, point));
  return (
    <Path
      d={pixels.map(({ x, y }) => `M${Math.round(x)} ${Math.round(y)}h0.1`).join('')}
      stroke={colors.accent}
      strokeWidth={6}
      strokeLinecap="round"
    />
  );
}

function Footnote({ text }: { text: string }): ReactNode {
  return (
    <View className="pointer-events-none absolute bottom-0 bg-surface px-2" style={{ end: 0 }}>
      <AppText variant="caption" tone="muted" allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
}

/** A map that needs no map service. */
export function OutlineMap({
  markers,
  highlightedAreas = [],
  view,
  camera,
  onCameraChange,
  isEmbedded,
}: MapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const gestureHandlers = useMapGestures(camera, onCameraChange, isEmbedded);
  const highlightedZips = highlightedAreas.map(({ zip }) => zip);
  const { tile, hasFailed } = useMapTile(camera, highlightedZips);
  const placedMarkers = placeMarkers(markers, camera, view);

  return (
    <View
      className={`flex-1 items-center justify-center overflow-hidden web:cursor-grab web:select-none ${isEmbedded ? 'web:touch-pan-y' : 'web:touch-none'}`}
      {...gestureHandlers}
    >
      <MapDrawing view={view}>
        {tile && <OutlineTerrain tile={tile} camera={camera} />}
        {!tile?.highlightedAreas && <Dots points={highlightedAreas} camera={camera} />}
        <DestinationLines markers={markers} camera={camera} />
        {tile && (
          <OutlineLabels tile={tile} camera={camera} view={view} obstacles={placedMarkers} />
        )}
        <LeaderLines placedMarkers={placedMarkers} />
      </MapDrawing>
      {tile?.highlightedAreas ? <Footnote text={t('maps.approximateAreas')} /> : null}
      {!tile && <Footnote text={t(hasFailed ? 'maps.noDetail' : 'common.loading')} />}
      <MarkerBadges placedMarkers={placedMarkers} />
    </View>
  );
}
