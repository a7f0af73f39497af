import { DomainError } from '@/domain/common/domain-error';
import { getStraightLineKm, type GeoPoint, type ZipArea } from '@/domain/geo/distance';

import table from './zip-table.generated.json';

export interface GeoBounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

interface Town extends GeoPoint {
  name: string;
  zipCount: number;
}

let areasByZip: Map<string, ZipArea> | undefined;

function parseRow(row: string): ZipArea {
  const [zip, town, state, lat, lon, timeZoneIndex] = row.split('|');
  const timeZone = table.timeZones[Number(timeZoneIndex)];
  if (!zip || !town || !state || !timeZone) throw new Error(`Malformed ZIP table row: "${row}"`);
  return { zip, town, state, lat: Number(lat), lon: Number(lon), timeZone };
}

/** Parsed on first use, so that a function that needs no ZIP does not pay for it at cold start. */
function getAreasByZip(): Map<string, ZipArea> {
  areasByZip ??= new Map(table.rows.map(parseRow).map((area) => [area.zip, area]));
  return areasByZip;
}

function isWithinBounds({ lat, lon }: GeoPoint, { north, south, east, west }: GeoBounds): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

/** Looks up a five-digit ZIP, as returned by `parseZip`. */
export function findZipArea(zip: string): ZipArea | null {
  return getAreasByZip().get(zip) ?? null;
}

export function requireZipArea(zip: string): ZipArea {
  const area = findZipArea(zip);
  if (!area) throw new DomainError('office.errors.zipUnknown', { zip });
  return area;
}

/** Lists the areas whose centre is within `radiusKm` in a straight line, nearest first. */
export function listZipAreasWithin(center: GeoPoint, radiusKm: number): ZipArea[] {
  return [...getAreasByZip().values()]
    .map((area) => ({ area, distanceKm: getStraightLineKm(center, area) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .map(({ area }) => area);
}

/** Returns the area whose centre is nearest to `point`, however far away that is. */
export function findNearestZipArea(point: GeoPoint): ZipArea {
  return [...getAreasByZip().values()].reduce((nearest, area) =>
    getStraightLineKm(point, area) < getStraightLineKm(point, nearest) ? area : nearest,
  );
}

export function listZipAreasInBounds(bounds: GeoBounds): ZipArea[] {
  return [...getAreasByZip().values()].filter((area) => isWithinBounds(area, bounds));
}

/** Lists towns for map labels. The number of ZIPs within `bounds` approximates population. */
export function listTowns(bounds: GeoBounds, maxCount: number): Town[] {
  const coordinateSums = new Map<string, Town>();
  for (const area of listZipAreasInBounds(bounds)) {
    const key = `${area.town}|${area.state}`;
    const sum = coordinateSums.get(key) ?? { lat: 0, lon: 0, zipCount: 0 };
    coordinateSums.set(key, {
      name: area.town,
      lat: sum.lat + area.lat,
      lon: sum.lon + area.lon,
      zipCount: sum.zipCount + 1,
    });
  }
  return [...coordinateSums.values()]
    .sort((a, b) => b.zipCount - a.zipCount)
    .slice(0, maxCount)
    .map((sum) => ({ ...sum, lat: sum.lat / sum.zipCount, lon: sum.lon / sum.zipCount }));
}
