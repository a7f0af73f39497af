import type { CollectionPath } from '../common/collections';
import { MINUTE_MS, SECOND_MS, type Instant } from '../common/time';
import { getDrivingKm, getDrivingMinutes, getStraightLineKm, type GeoPoint } from '../geo/distance';

/** One reading of the device's location. */
export interface Fix extends GeoPoint {
  at: Instant;
}

export interface FitterPosition extends Fix {
  fitterId: string;
}

/** Its ID is `fitterId`. */
export interface PositionDocument extends Omit<FitterPosition, 'at'> {
  /** A server timestamp, so that a position's age does not depend on the fitter's clock. */
  at: { toMillis: () => Instant };
}

export const MIN_PUBLISH_INTERVAL_MS = 15 * SECOND_MS;
const MIN_PUBLISH_DISTANCE_KM = 0.1;
/** A parked van still reports, so that the office can distinguish it from an offline phone. */
const HEARTBEAT_INTERVAL_MS = 3 * MINUTE_MS;
const STALE_AFTER_MIN = 7;

/** Read by the shop's admins. */
export function getShopPositionsPath(shopId: string): CollectionPath<PositionDocument> {
  return `shops/${shopId}/positions`;
}

/** Read by the job's customer, only while the job is en route. */
export function getJobPositionsPath(jobId: string): CollectionPath<PositionDocument> {
  return `jobs/${jobId}/positions`;
}

export function convertToPosition(document: PositionDocument): FitterPosition {
  return { ...document, at: document.at.toMillis() };
}

export function shouldPublishFix(fix: Fix, publishedFix: Fix | null): boolean {
  if (!publishedFix) return true;
  // The absolute value keeps a clock that was set back from silencing the phone.
  const elapsedMs = Math.abs(fix.at - publishedFix.at);
  if (elapsedMs < MIN_PUBLISH_INTERVAL_MS) return false;
  return (
    elapsedMs >= HEARTBEAT_INTERVAL_MS ||
    getStraightLineKm(publishedFix, fix) >= MIN_PUBLISH_DISTANCE_KM
  );
}

export function getFixAgeMinutes(fix: Fix, now: Instant): number {
  return Math.max(0, Math.floor((now - fix.at) / MINUTE_MS));
}

export function isFixStale(fix: Fix, now: Instant): boolean {
  return getFixAgeMinutes(fix, now) >= STALE_AFTER_MIN;
}

interface ArrivalEstimate {
  minutes: number;
  arrivesAt: Instant;
  distanceKm: number;
}

/** Returns null for a stale fix, from which an estimate would mislead. */
export function estimateArrival(
  fix: Fix,
  destination: GeoPoint,
  now: Instant,
): ArrivalEstimate | null {
  if (isFixStale(fix, now)) return null;
  const minutes = Math.max(1, getDrivingMinutes(fix, destination));
  return {
    minutes,
    arrivesAt: now + minutes * MINUTE_MS,
    distanceKm: getDrivingKm(fix, destination),
  };
}
