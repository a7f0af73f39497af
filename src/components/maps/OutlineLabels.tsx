import type { ReactNode } from 'react';
import { G, Text } from 'react-native-svg';
import type { MapCamera, Size } from '@/domain/geo/map-camera';
import { listVisibleLabels } from '@/domain/geo/map-labels';
import { estimateTextWidth, selectLabels, type Box } from '@/domain/geo/map-layout';
import type { MapTile } from '@/domain/geo/map-tile';
import { colors } from '@/src/constants/theme';

// US place names are always in Latin letters, so Inter serves every language.
const LABEL_STYLES = {
  city: { fontSize: 14, fontFamily: 'Inter_700Bold', fill: colors.text },
  town: { fontSize: 12, fontFamily: 'Inter_400Regular', fill: colors.text },
  zip: { fontSize: 10, fontFamily: 'Inter_400Regular', fill: colors.muted },
};
const LABEL_SPACING_PX = 12;
const MAX_SHIFTS_PX = { city: 80, town: 48, zip: 0 };
/** Farther out, moving a name clear of a marker would put it in another county. */
const MIN_SHIFT_ZOOM = 8;

interface OutlineLabelsProps {
  tile: MapTile;
  camera: MapCamera;
  view: Size;
  obstacles: Box[];
}

export function OutlineLabels({ tile, camera, view, obstacles }: OutlineLabelsProps): ReactNode {
  const canShift = camera.zoom >= MIN_SHIFT_ZOOM;
  const candidates = listVisibleLabels(tile, camera, view).map((label) => {
    const { fontSize } = LABEL_STYLES[label.kind];
    return {
      label,
      maxShiftPx: canShift ? MAX_SHIFTS_PX[label.kind] : 0,
      x: label.x,
      y: label.y,
      width: estimateTextWidth(label.text, fontSize) + LABEL_SPACING_PX,
      height: fontSize + LABEL_SPACING_PX,
    };
  });

  return selectLabels(candidates, obstacles, view).map(({ label, x, y }, index) => {
    const style = LABEL_STYLES[label.kind];
    const textProps = { ...style, x, y: y + style.fontSize / 3, textAnchor: 'middle' as const };
    return (
      <G key={index}>
        {/* A halo under the text keeps it legible across borders. */}
        <Text {...textProps} stroke={colors.surface} strokeWidth={3} strokeLinejoin="round">
          {label.text}
        </Text>
        <Text {...textProps}>{label.text}</Text>
      </G>
    );
  });
}
