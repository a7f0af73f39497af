import type { ReactNode } from 'react';
import { G, Text } from 'react-native-svg';
import type { MapCamera, Size } from '@/domain/geo/map-camera';
import { estimateTextWidth, selectLabels, type Box } from '@/domain/geo/map-layout';
import { getTilePlacement, type MapTile } from '@/domain/geo/map-tile';
import { colors } from '@/src/constants/theme';

// US place names are always in Latin letters, so Inter serves every language.
const LABEL_STYLES = {
  city: { fontSize: 14, fontFamily: 'Inter_700Bold', fill: colors.text },
  town: { fontSize: 12, fontFamily: 'Inter_400Regular', fill: colors.text },
  zip: { fontSize: 10, fontFamily: 'Inter_400Regular', fill: colors.muted },
};
const LABEL_SPACING_PX = 16;

interface OutlineLabelsProps {
  tile: MapTile;
  camera: MapCamera;
  view: Size;
  obstacles: Box[];
}

export function OutlineLabels({ tile, camera, view, obstacles }: OutlineLabelsProps): ReactNode {
  const placement = getTilePlacement(tile.key, camera);
  const candidates = tile.labels.map((label) => {
    const { fontSize } = LABEL_STYLES[label.kind];
    return {
      label,
      x: placement.x + label.x * placement.scale,
      y: placement.y + label.y * placement.scale,
      width: estimateTextWidth(label.text, fontSize) + LABEL_SPACING_PX,
      height: fontSize + LABEL_SPACING_PX,
    };
  });

  return selectLabels(candidates, obstacles, view).map(({ label, x, y }) => {
    const style = LABEL_STYLES[label.kind];
    const textProps = { ...style, x, y: y + style.fontSize / 3, textAnchor: 'middle' as const };
    return (
      <G key={`${label.text} ${label.x} ${label.y}`}>
        {/* A halo under the text keeps it legible across borders. */}
        <Text {...textProps} stroke={colors.surface} strokeWidth={3} strokeLinejoin="round">
          {label.text}
        </Text>
        <Text {...textProps}>{label.text}</Text>
      </G>
    );
  });
}
