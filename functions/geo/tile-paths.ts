import { clipPolygon, clipPolyline, type BoundingBox, type Point } from 'lineclip';
import type { GeoPoint } from '@/domain/geo/distance';
import { projectPoint, type Pixel } from '@/domain/geo/map-camera';
import {
  MAX_TILE_LEVEL,
  TILE_PITCH_PX,
  TILE_RADIUS_PX,
  TILE_UNITS_PER_PX,
  type TileKey,
} from '@/domain/geo/map-tile';

/** Geometry is projected once, to pixels at `MAX_TILE_LEVEL`, and only scaled for each tile. */
export type WorldPoint = Point;

export function getWorldPoint(point: GeoPoint): WorldPoint {
  const { x, y } = projectPoint(point, MAX_TILE_LEVEL);
  return [x, y];
}

export function getWorldBox({ level, column, row }: TileKey): BoundingBox {
  const scale = 2 ** (MAX_TILE_LEVEL - level);
  const x = column * TILE_PITCH_PX * scale;
  const y = row * TILE_PITCH_PX * scale;
  const radius = TILE_RADIUS_PX * scale;
  return [x - radius, y - radius, x + radius, y + radius];
}

export function convertToTileUnits([x, y]: WorldPoint, { level, column, row }: TileKey): Pixel {
  const scale = 2 ** (level - MAX_TILE_LEVEL);
  return {
    x: Math.round((x * scale - column * TILE_PITCH_PX) * TILE_UNITS_PER_PX),
    y: Math.round((y * scale - row * TILE_PITCH_PX) * TILE_UNITS_PER_PX),
  };
}

/** Relative coordinates make a path about a third shorter. */
function encodeLine(line: WorldPoint[], key: TileKey): string {
  const pixels = line.map((point) => convertToTileUnits(point, key));
  const commands = pixels.map(({ x, y }, index) => {
    const previous = pixels[index - 1];
    if (!previous) return `M${x} ${y}`;
    return x === previous.x && y === previous.y ? '' : `l${x - previous.x} ${y - previous.y}`;
  });
  return commands.join('');
}

/** Returns SVG path data for the parts of `lines` inside the tile. */
export function encodeLines(lines: WorldPoint[][], key: TileKey): string {
  const box = getWorldBox(key);
  return lines
    .flatMap((line) => clipPolyline(line, box))
    .map((line) => encodeLine(line, key))
    .join('');
}

/** Returns SVG path data for the parts of `rings` inside the tile. */
export function encodeRings(rings: WorldPoint[][], key: TileKey): string {
  const box = getWorldBox(key);
  return rings
    .map((ring) => clipPolygon(ring, box))
    .filter((ring) => ring.length > 2)
    .map((ring) => `${encodeLine(ring, key)}z`)
    .join('');
}
