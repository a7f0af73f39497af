import { z } from 'zod';
import { MAX_COVERAGE_ZIPS } from '../common/limits';
import type { GeoPoint, ZipArea } from '../geo/distance';
import { parseZipList } from '../geo/zip-list';

export const RADIUS_OPTIONS_MILES = [5, 10, 15, 25, 50];
export const DEFAULT_RADIUS_MILES = 15;

/** Pasted text in, five-digit ZIPs out. A token that is not a ZIP fails the whole list. */
export const zipListSchema = z
  .string()
  .transform(parseZipList)
  .refine(({ rejected }) => rejected.length === 0, 'office.zips.fixFlagged')
  .transform(({ zips }) => zips)
  .pipe(z.array(z.string()).max(MAX_COVERAGE_ZIPS));

export function formatZipList(zips: string[]): string {
  return zips.join(', ');
}

export interface CoveredTown extends GeoPoint {
  /** "Austin, TX" */
  name: string;
  zips: string[];
}

/** Groups areas by town, placed at the mean of their centres. The town with most ZIPs is first. */
export function groupAreasByTown(areas: ZipArea[]): CoveredTown[] {
  const townsByName = new Map<string, CoveredTown>();
  for (const area of areas) {
    const name = `${area.town}, ${area.state}`;
    const town = townsByName.get(name) ?? { name, zips: [], lat: 0, lon: 0 };
    town.zips.push(area.zip);
    town.lat += (area.lat - town.lat) / town.zips.length;
    town.lon += (area.lon - town.lon) / town.zips.length;
    townsByName.set(name, town);
  }
  return [...townsByName.values()].sort((a, b) => b.zips.length - a.zips.length);
}
