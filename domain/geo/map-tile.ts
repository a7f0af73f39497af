import { z } from 'zod';
import { MIN_ZOOM, projectPoint, type MapCamera, type Pixel } from './map-camera';

/** Tiles are centred on a grid of this pitch and overlap, so that one tile fills any view. */
export const TILE_PITCH_PX = 256;
export const TILE_RADIUS_PX = 768;
/** Paths use whole numbers of these units, measured from the tile's centre. */
export const TILE_UNITS_PER_PX = 4;
/** The data has no more detail than this level shows; a closer view enlarges it. */
export const MAX_TILE_LEVEL = 11;

const gridIndexSchema = z
  .number()
  .int()
  .min(0)
  .max(2 ** MAX_TILE_LEVEL);

export const tileKeySchema = z.object({
  level: z.number().int().min(MIN_ZOOM).max(MAX_TILE_LEVEL),
  column: gridIndexSchema,
  row: gridIndexSchema,
});
export type TileKey = z.output<typeof tileKeySchema>;

export interface MapLabel extends Pixel {
  kind: 'city' | 'town' | 'zip';
  text: string;
  /** The town that a ZIP belongs to. */
  town?: string;
}

/** The outline map's background. Each string is SVG path data. */
export interface MapTile {
  key: TileKey;
  land: string;
  stateBorders: string;
  countyBorders: string;
  /** Approximate ZIP areas in bands of density, from rural to downtown. */
  zipAreaBands: string[];
  highlightedAreas: string;
  /** The most important first. */
  labels: MapLabel[];
}

export function getTileKey({ center, zoom }: MapCamera): TileKey {
  const level = Math.min(MAX_TILE_LEVEL, Math.floor(zoom));
  const { x, y } = projectPoint(center, level);
  return { level, column: Math.round(x / TILE_PITCH_PX), row: Math.round(y / TILE_PITCH_PX) };
}

export function isSameTile(first: TileKey, second: TileKey): boolean {
  return first.level === second.level && first.column === second.column && first.row === second.row;
}

/** Returns the view pixel of the tile's centre, and the view pixels in one tile unit. */
export function getTilePlacement(key: TileKey, camera: MapCamera): Pixel & { scale: number } {
  const magnification = 2 ** (camera.zoom - key.level);
  const origin = projectPoint(camera.center, camera.zoom);
  return {
    x: key.column * TILE_PITCH_PX * magnification - origin.x,
    y: key.row * TILE_PITCH_PX * magnification - origin.y,
    scale: magnification / TILE_UNITS_PER_PX,
  };
}

function containsTileCenter(outer: TileKey, inner: TileKey): boolean {
  const ratio = 2 ** (outer.level - inner.level);
  const gridDistance = Math.max(
    Math.abs(inner.column * ratio - outer.column),
    Math.abs(inner.row * ratio - outer.row),
  );
  return gridDistance * TILE_PITCH_PX < TILE_RADIUS_PX;
}

/** Picks the best fallback tile for `key`: one that covers its centre, nearest in level. */
export function findClosestTile(tiles: MapTile[], key: TileKey): MapTile | null {
  const getLevelGap = (tile: MapTile): number => Math.abs(tile.key.level - key.level);
  const coveringTiles = tiles
    .filter((tile) => containsTileCenter(tile.key, key))
    .sort((first, second) => getLevelGap(first) - getLevelGap(second));
  return tiles.find((tile) => isSameTile(tile.key, key)) ?? coveringTiles[0] ?? null;
}
