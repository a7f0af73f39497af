import type { BoundingBox } from 'lineclip';
import type { ZipArea } from '@/domain/geo/distance';
import { unprojectPixel } from '@/domain/geo/map-camera';
import { MAX_TILE_LEVEL, type MapLabel, type MapTile, type TileKey } from '@/domain/geo/map-tile';
import type { UserContext } from '../core/context';
import type { HandlerInput } from '../core/handlers';
import { getBorders } from './borders';
import {
  convertToTileUnits,
  encodeLines,
  encodeRings,
  getWorldBox,
  getWorldPoint,
} from './tile-paths';
import { createZipCells, type ZipCell } from './zip-cells';
import { listTowns, listZipAreasInBounds, type GeoBounds } from './zip-table';

/** Past this many, ZIP areas are specks that would only make the tile heavy. */
const MAX_DRAWN_ZIPS = 3000;
const NEIGHBOR_MARGIN_DEGREES = 1.5;
const MAX_TOWNS = 300;
const MIN_COUNTY_LEVEL = 7;
/** A town with at least this share of the largest town's ZIPs is labelled as a city. */
const CITY_ZIP_SHARE = 0.4;
const MIN_CITY_ZIPS = 4;
/** The smallest ZIP spacing in each density band, from rural to downtown. */
const BAND_MIN_SPACINGS_KM = [14, 9, 6, 3.5, 0];

function getGeoBounds([left, top, right, bottom]: BoundingBox): GeoBounds {
  const northWest = unprojectPixel({ x: left, y: top }, MAX_TILE_LEVEL);
  const southEast = unprojectPixel({ x: right, y: bottom }, MAX_TILE_LEVEL);
  return { north: northWest.lat, west: northWest.lon, south: southEast.lat, east: southEast.lon };
}

function listTownLabels(bounds: GeoBounds, key: TileKey): MapLabel[] {
  const towns = listTowns(bounds, MAX_TOWNS);
  const cityZipCount = Math.max(MIN_CITY_ZIPS, (towns[0]?.zipCount ?? 0) * CITY_ZIP_SHARE);
  return towns.map((town) => ({
    kind: town.zipCount >= cityZipCount ? 'city' : 'town',
    text: town.name,
    ...convertToTileUnits(getWorldPoint(town), key),
  }));
}

// Inside a city every ZIP has the same town, so the numbers are the only landmarks.
function listZipLabels(cells: ZipCell[], key: TileKey): MapLabel[] {
  if (key.level < MAX_TILE_LEVEL) return [];
  return cells.flatMap(({ zips: [zip, ...otherZips], town, center }) =>
    zip && otherZips.length === 0
      ? { kind: 'zip' as const, text: zip, town, ...convertToTileUnits(center, key) }
      : [],
  );
}

function getBandIndex({ spacingKm }: ZipCell): number {
  return BAND_MIN_SPACINGS_KM.findIndex((minSpacingKm) => spacingKm >= minSpacingKm);
}

function encodeCells(cells: ZipCell[], key: TileKey): string {
  const rings = cells.map((cell) => cell.ring);
  return encodeRings(rings, key);
}

/** Keeps the areas that shape the cells of `zips`, since dividing the whole country costs 40 MB. */
function selectAreasAround(areas: ZipArea[], zips: Set<string>): ZipArea[] {
  const chosenAreas = areas.filter(({ zip }) => zips.has(zip));
  const lats = chosenAreas.map(({ lat }) => lat);
  const lons = chosenAreas.map(({ lon }) => lon);
  return listZipAreasInBounds({
    north: Math.max(...lats) + NEIGHBOR_MARGIN_DEGREES,
    south: Math.min(...lats) - NEIGHBOR_MARGIN_DEGREES,
    east: Math.max(...lons) + NEIGHBOR_MARGIN_DEGREES,
    west: Math.min(...lons) - NEIGHBOR_MARGIN_DEGREES,
  });
}

export async function getMapTile(
  _context: UserContext,
  { key, highlightedZips }: HandlerInput<'getMapTile'>,
): Promise<MapTile> {
  const box = getWorldBox(key);
  const bounds = getGeoBounds(box);
  const areas = listZipAreasInBounds(bounds);
  const drawsZips = areas.length <= MAX_DRAWN_ZIPS;
  const highlighted = new Set(highlightedZips);
  const cells = createZipCells(drawsZips ? areas : selectAreasAround(areas, highlighted), box);
  const drawnCells = drawsZips ? cells : [];
  const highlightedCells = cells.filter(({ zips }) => zips.some((zip) => highlighted.has(zip)));
  const bands = BAND_MIN_SPACINGS_KM.map((_, index) =>
    drawnCells.filter((cell) => getBandIndex(cell) === index),
  );
  const { coastRings, stateLines, countyLines } = getBorders();

  return {
    key,
    land: encodeRings(coastRings, key),
    stateBorders: encodeLines(stateLines, key),
    countyBorders: key.level >= MIN_COUNTY_LEVEL ? encodeLines(countyLines, key) : '',
    zipAreaBands: bands.map((band) => encodeCells(band, key)),
    highlightedAreas: encodeCells(highlightedCells, key),
    labels: [...listTownLabels(bounds, key), ...listZipLabels(drawnCells, key)],
  };
}
