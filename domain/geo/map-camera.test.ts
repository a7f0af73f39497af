import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertKmToMiles, getStraightLineKm } from './distance';
import {
  fitCamera,
  getScaleBar,
  getViewPixel,
  MAX_ZOOM,
  panCamera,
  projectPoint,
  unprojectPixel,
  zoomCamera,
} from './map-camera';

const AUSTIN = { lat: 30.2672, lon: -97.7431 };
const usPoint = fc.record({
  lat: fc.double({ min: 18, max: 65, noNaN: true }),
  lon: fc.double({ min: -160, max: -66, noNaN: true }),
});
const zoom = fc.double({ min: 6, max: MAX_ZOOM, noNaN: true });

test('projects Austin into its standard Web Mercator tile', () => {
  const { x, y } = projectPoint(AUSTIN, 10);
  expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([233, 421]);
});

test('unprojecting inverts projecting', () => {
  fc.assert(
    fc.property(usPoint, zoom, (point, level) => {
      const result = unprojectPixel(projectPoint(point, level), level);
      expect(getStraightLineKm(point, result)).toBeLessThan(0.001);
    }),
  );
});

test('a fitted camera shows every point with room for its marker', () => {
  const view = { width: 280, height: 220 };
  fc.assert(
    fc.property(fc.array(usPoint, { minLength: 1, maxLength: 30 }), (points) => {
      const camera = fitCamera(points, view);
      for (const point of points) {
        const { x, y } = getViewPixel(camera, point);
        expect(Math.abs(x) + 22).toBeLessThan(view.width / 2);
        expect(Math.abs(y) + 22).toBeLessThan(view.height / 2);
      }
    }),
  );
});

test('points at one address get the same camera as a single point', () => {
  const view = { width: 350, height: 220 };
  expect(fitCamera([AUSTIN, AUSTIN], view)).toEqual(fitCamera([AUSTIN], view));
});

test('the scale bar spans its stated distance on the ground', () => {
  fc.assert(
    fc.property(fc.record({ center: usPoint, zoom }), (camera) => {
      const { miles, widthPx } = getScaleBar(camera, 100);
      const { center: barEnd } = panCamera(camera, { x: widthPx, y: 0 });
      expect(convertKmToMiles(getStraightLineKm(camera.center, barEnd)) / miles).toBeCloseTo(1, 2);
      expect(widthPx).toBeLessThanOrEqual(100);
    }),
  );
});

test('a dragged map follows the finger', () => {
  const { x, y } = getViewPixel(panCamera({ center: AUSTIN, zoom: 11 }, { x: 40, y: -25 }), AUSTIN);
  expect([Math.round(x), Math.round(y)]).toEqual([40, -25]);
});

test('zoom stops at its limit', () => {
  expect(zoomCamera({ center: AUSTIN, zoom: MAX_ZOOM - 0.5 }, 1).zoom).toBe(MAX_ZOOM);
});
