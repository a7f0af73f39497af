import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import type { MapCamera } from '@/domain/geo/map-camera';
import {
  getTilePlacement,
  TILE_RADIUS_PX,
  TILE_UNITS_PER_PX,
  type MapTile,
} from '@/domain/geo/map-tile';
import { colors } from '@/src/constants/theme';

const RADIUS_UNITS = TILE_RADIUS_PX * TILE_UNITS_PER_PX;
const TILE_SQUARE = {
  x: -RADIUS_UNITS,
  y: -RADIUS_UNITS,
  width: 2 * RADIUS_UNITS,
  height: 2 * RADIUS_UNITS,
};
/** The opacity added for each denser band, which highlights cities. */
const BAND_OPACITY_STEP = 0.034;

/** Water, land, ZIP areas and borders. */
export function OutlineTerrain({ tile, camera }: { tile: MapTile; camera: MapCamera }): ReactNode {
  const landClipId = `land${useId().replace(/\W/g, '')}`;
  const { x, y, scale } = getTilePlacement(tile.key, camera);
  const unitsPerPx = 1 / scale;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill="none" strokeLinejoin="round">
      <Defs>
        <ClipPath id={landClipId}>
          <Path d={tile.land} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <Rect {...TILE_SQUARE} fill={colors.info} fillOpacity={0.11} />
      <Path
        d={tile.land}
        fill={colors.surface}
        fillRule="evenodd"
        stroke={colors.info}
        strokeOpacity={0.45}
        strokeWidth={unitsPerPx}
      />
      <G clipPath={`url(#${landClipId})`} strokeWidth={unitsPerPx}>
        {tile.zipAreaBands.map((band, index) => (
          <Path
            key={index}
            d={band}
            fill={colors.text}
            fillOpacity={index * BAND_OPACITY_STEP}
            stroke={colors.outline}
            strokeOpacity={0.28}
          />
        ))}
        <Path
          d={tile.highlightedAreas}
          fill={colors.accent}
          fillOpacity={0.2}
          stroke={colors.accent}
          strokeOpacity={0.28}
        />
      </G>
      <Path
        d={tile.countyBorders}
        stroke={colors.outline}
        strokeOpacity={0.65}
        strokeWidth={unitsPerPx}
        strokeDasharray={[5 * unitsPerPx, 3 * unitsPerPx]}
      />
      <Path d={tile.stateBorders} stroke={colors.outline} strokeWidth={1.75 * unitsPerPx} />
    </G>
  );
}
