export interface GeoPoint {
  lat: number;
  lon: number;
}

export interface ZipArea extends GeoPoint {
  zip: string;
  town: string;
  state: string;
  timeZone: string;
}

const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_MILE = 1.609344;
/** The US road-to-straight-line ratio (Boscoe, Henry and Zdeb, 2012). */
const DETOUR_RATIO = 1.417;
const AVERAGE_SPEED_KM_PER_HOUR = 45;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getStraightLineKm(from: GeoPoint, to: GeoPoint): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getDrivingKm(from: GeoPoint, to: GeoPoint): number {
  return getStraightLineKm(from, to) * DETOUR_RATIO;
}

export function getDrivingMinutes(from: GeoPoint, to: GeoPoint): number {
  return Math.ceil((getDrivingKm(from, to) / AVERAGE_SPEED_KM_PER_HOUR) * 60);
}

export function convertKmToMiles(km: number): number {
  return km / KM_PER_MILE;
}

export function convertMilesToKm(miles: number): number {
  return miles * KM_PER_MILE;
}
