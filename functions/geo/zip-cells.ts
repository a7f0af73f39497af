import { Delaunay } from 'd3-delaunay';
import type { BoundingBox } from 'lineclip';
import { getStraightLineKm, type ZipArea } from '@/domain/geo/distance';
import { getWorldPoint, type WorldPoint } from './tile-paths';

/** The land nearer to one ZIP's centre than to any other, which approximates that ZIP's area. */
export interface ZipCell {
  /** Post office boxes share a centre with the street ZIP around them. */
  zips: string[];
  town: string;
  center: WorldPoint;
  ring: WorldPoint[];
  /** The median distance to the neighbouring centres. ZIPs lie closer where more people live. */
  spacingKm: number;
}

function groupByCenter(areas: ZipArea[]): { area: ZipArea; zips: string[] }[] {
  const sites = new Map<string, { area: ZipArea; zips: string[] }>();
  for (const area of areas) {
    const key = `${area.lat} ${area.lon}`;
    sites.set(key, { area, zips: [...(sites.get(key)?.zips ?? []), area.zip] });
  }
  return [...sites.values()];
}

function getMedian(values: number[]): number {
  return (
    [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? Infinity
  );
}

/** Divides `box` among `areas` as a Voronoi diagram. */
export function createZipCells(areas: ZipArea[], box: BoundingBox): ZipCell[] {
  if (areas.length === 0) return [];
  const sites = groupByCenter(areas);
  const delaunay = Delaunay.from(sites.map(({ area }) => getWorldPoint(area)));
  const voronoi = delaunay.voronoi(box);
  return sites.map(({ area, zips }, index) => {
    const neighbors = [...delaunay.neighbors(index)].flatMap((other) => sites[other] ?? []);
    return {
      zips,
      town: area.town,
      center: getWorldPoint(area),
      // The last vertex repeats the first.
      ring: voronoi.cellPolygon(index)?.slice(0, -1) ?? [],
      spacingKm: getMedian(neighbors.map((neighbor) => getStraightLineKm(area, neighbor.area))),
    };
  });
}
