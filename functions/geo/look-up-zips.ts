import { MAX_COVERAGE_ZIPS } from '@/domain/common/limits';
import { getStraightLineKm } from '@/domain/geo/distance';
import type { UserContext } from '../core/context';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { findNearestZipArea, findZipArea, listZipAreasWithin } from './zip-table';

/** A point farther than this from every ZIP's centre is taken to be abroad. */
const MAX_NEAREST_ZIP_KM = 100;

export async function findZips(
  _context: UserContext,
  { zips }: HandlerInput<'findZips'>,
): Promise<HandlerOutput<'findZips'>> {
  return {
    areas: zips.flatMap((zip) => findZipArea(zip) ?? []),
    unknownZips: zips.filter((zip) => !findZipArea(zip)),
  };
}

export async function listZipsWithin(
  _context: UserContext,
  { zip, radiusKm }: HandlerInput<'listZipsWithin'>,
): Promise<HandlerOutput<'listZipsWithin'>> {
  const center = findZipArea(zip);
  const areas = center ? listZipAreasWithin(center, radiusKm) : [];
  return { areas: areas.slice(0, MAX_COVERAGE_ZIPS), totalCount: areas.length };
}

export async function findNearestZip(
  _context: UserContext,
  point: HandlerInput<'findNearestZip'>,
): Promise<HandlerOutput<'findNearestZip'>> {
  const area = findNearestZipArea(point);
  return { area: getStraightLineKm(point, area) <= MAX_NEAREST_ZIP_KM ? area : null };
}
