import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Line } from 'react-native-svg';
import { getViewPixel, type MapCamera, type Pixel, type Size } from '@/domain/geo/map-camera';
import { isInView, spreadBoxes, type Box } from '@/domain/geo/map-layout';
import { colors, TEXT_COLORS } from '@/src/constants/theme';
import type { MapMarker } from './map-content';
import { MarkerBadge, measureMarker } from './MarkerBadge';

interface PlacedMarker extends Box {
  marker: MapMarker;
  truePixel: Pixel;
  badgePixel: Pixel;
}

export function placeMarkers(markers: MapMarker[], camera: MapCamera, view: Size): PlacedMarker[] {
  const boxes = markers.flatMap((marker) => {
    const truePixel = getViewPixel(camera, marker);
    if (!isInView(truePixel, view)) return [];
    const size = measureMarker(marker);
    return { marker, truePixel, ...size, x: truePixel.x, y: truePixel.y + size.overhangPx / 2 };
  });
  return spreadBoxes(boxes, view).map((box) => ({
    ...box,
    badgePixel: { x: box.x, y: box.y - box.overhangPx / 2 },
  }));
}

function getLineEnds(from: Pixel, to: Pixel): Record<'x1' | 'y1' | 'x2' | 'y2', number> {
  return { x1: from.x, y1: from.y, x2: to.x, y2: to.y };
}

export function DestinationLines({
  markers,
  camera,
}: {
  markers: MapMarker[];
  camera: MapCamera;
}): ReactNode {
  return markers.map(
    (marker) =>
      marker.destination && (
        <Line
          key={marker.id}
          {...getLineEnds(getViewPixel(camera, marker), getViewPixel(camera, marker.destination))}
          stroke={colors.accent}
          strokeWidth={3}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
      ),
  );
}

/** Ties each displaced badge to its true position. A badge that was not displaced hides its own. */
export function LeaderLines({ placedMarkers }: { placedMarkers: PlacedMarker[] }): ReactNode {
  return placedMarkers.map(({ marker, truePixel, badgePixel }) => (
    <G key={marker.id} stroke={TEXT_COLORS[marker.tone]} fill={TEXT_COLORS[marker.tone]}>
      <Line {...getLineEnds(truePixel, badgePixel)} strokeWidth={1.5} />
      <Circle cx={truePixel.x} cy={truePixel.y} r={2.5} />
    </G>
  ));
}

/** Offsets are transforms from the parent's centre, which a right-to-left layout does not mirror. */
export function MarkerBadges({ placedMarkers }: { placedMarkers: PlacedMarker[] }): ReactNode {
  return placedMarkers.map(({ marker, badgePixel }) => (
    <View
      key={marker.id}
      className="absolute"
      style={{ transform: [{ translateX: badgePixel.x }, { translateY: badgePixel.y }] }}
    >
      <MarkerBadge marker={marker} />
    </View>
  ));
}
