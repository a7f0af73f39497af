import { convertKmToMiles, type GeoPoint } from './distance';

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A Web Mercator view. The world is 256 px wide at zoom 0 and doubles with each step. */
export interface MapCamera {
  center: GeoPoint;
  zoom: number;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 15;

const WORLD_PX = 256;
const MAX_LATITUDE = 85;
const EQUATOR_KM = 40_075;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Leaves room for a marker and its caption at the edge. */
const FIT_PADDING_PX = 48;
const MAX_FIT_ZOOM = 13;
/** Far enough out for a lone pin to have named places around it. */
export const SINGLE_POINT_ZOOM = 11;
const UNITED_STATES: MapCamera = { center: { lat: 39, lon: -97 }, zoom: 3 };
const SCALE_STEPS_MILES = [2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2];
const MIN_SCALE_MILES = 0.1;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function projectPoint({ lat, lon }: GeoPoint, zoom: number): Pixel {
  const worldPx = WORLD_PX * 2 ** zoom;
  const latitude = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: (lon / 360 + 0.5) * worldPx,
    y: (0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI)) * worldPx,
  };
}

export function unprojectPixel({ x, y }: Pixel, zoom: number): GeoPoint {
  const worldPx = WORLD_PX * 2 ** zoom;
  const lat = Math.atan(Math.sinh((0.5 - y / worldPx) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return {
    lat: clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE),
    lon: clampValue((x / worldPx - 0.5) * 360, -180, 180),
  };
}

/** Returns where `point` is drawn, measured from the middle of the view. */
export function getViewPixel({ center, zoom }: MapCamera, point: GeoPoint): Pixel {
  const origin = projectPoint(center, zoom);
  const { x, y } = projectPoint(point, zoom);
  return { x: x - origin.x, y: y - origin.y };
}

/** Returns the camera that shows all of `points` in a view of `size`. */
export function fitCamera(points: GeoPoint[], size: Size): MapCamera {
  if (points.length === 0) return UNITED_STATES;
  const pixels = points.map((point) => projectPoint(point, 0));
  const xs = pixels.map(({ x }) => x);
  const ys = pixels.map(({ y }) => y);
  const min = { x: Math.min(...xs), y: Math.min(...ys) };
  const max = { x: Math.max(...xs), y: Math.max(...ys) };
  const scale = Math.min(
    Math.max(1, size.width - 2 * FIT_PADDING_PX) / (max.x - min.x),
    Math.max(1, size.height - 2 * FIT_PADDING_PX) / (max.y - min.y),
  );
  return {
    center: unprojectPixel({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }, 0),
    zoom:
      scale === Infinity ? SINGLE_POINT_ZOOM : clampValue(Math.log2(scale), MIN_ZOOM, MAX_FIT_ZOOM),
  };
}

/** Moves the map with a finger that was dragged by `drag`. */
export function panCamera({ center, zoom }: MapCamera, drag: Pixel): MapCamera {
  const { x, y } = projectPoint(center, zoom);
  return { center: unprojectPixel({ x: x - drag.x, y: y - drag.y }, zoom), zoom };
}

export function zoomCamera({ center, zoom }: MapCamera, steps: number): MapCamera {
  return { center, zoom: clampValue(zoom + steps, MIN_ZOOM, MAX_ZOOM) };
}

/** Returns the longest round distance that fits in `maxWidthPx`. */
export function getScaleBar(
  { center, zoom }: MapCamera,
  maxWidthPx: number,
): { miles: number; widthPx: number } {
  const parallelKm = EQUATOR_KM * Math.cos(center.lat * RADIANS_PER_DEGREE);
  const milesPerPx = convertKmToMiles(parallelKm) / (WORLD_PX * 2 ** zoom);
  const miles =
    SCALE_STEPS_MILES.find((step) => step / milesPerPx <= maxWidthPx) ?? MIN_SCALE_MILES;
  return { miles, widthPx: miles / milesPerPx };
}
