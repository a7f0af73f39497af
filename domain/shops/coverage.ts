import { z } from 'zod';
import { MAX_COVERAGE_ZIPS } from '../common/limits';
import type { ZipArea } from '../geo/distance';
import { parseZipList } from '../geo/zip-list';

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

/** Rewrites `text` without `zips`. Flagged entries stay, for the admin to fix. */
export function removeZips(text: string, zips: string[]): string {
  const list = parseZipList(text);
  const keptZips = list.zips.filter((zip) => !zips.includes(zip));
  return formatZipList([...keptZips, ...list.rejected.map((entry) => entry.text)]);
}

/** The town with most ZIPs is first. */
export function groupAreasByTown(areas: ZipArea[]): { name: string; zips: string[] }[] {
  const zipsByTown = new Map<string, string[]>();
  for (const { town, state, zip } of areas) {
    const name = `${town}, ${state}`;
    zipsByTown.set(name, [...(zipsByTown.get(name) ?? []), zip]);
  }
  return [...zipsByTown]
    .map(([name, zips]) => ({ name, zips }))
    .sort((a, b) => b.zips.length - a.zips.length);
}
