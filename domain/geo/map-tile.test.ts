import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_ZOOM, MIN_ZOOM } from './map-camera';
import {
  findClosestTile,
  getTileKey,
  getTilePlacement,
  TILE_RADIUS_PX,
  TILE_UNITS_PER_PX,
  tileKeySchema,
} from './map-tile';

const AUSTIN = { lat: 30.27, lon: -97.74 };
const ROUND_ROCK = { lat: 30.51, lon: -97.68 };
const DALLAS = { lat: 32.78, lon: -96.8 };
const anyCamera = fc.record({
  center: fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  }),
  zoom: fc.double({ min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true }),
});

function buildTile(center, zoom) {
  return { key: getTileKey({ center, zoom }) };
}

test('every camera has a key that the server accepts', () => {
  fc.assert(
    fc.property(anyCamera, (camera) => tileKeySchema.safeParse(getTileKey(camera)).success),
  );
});

test("a camera's tile fills a view of 1,280 px", () => {
  fc.assert(
    fc.property(anyCamera, (camera) => {
      const { x, y, scale } = getTilePlacement(getTileKey(camera), camera);
      const radiusPx = TILE_RADIUS_PX * TILE_UNITS_PER_PX * scale;
      expect(radiusPx - Math.max(Math.abs(x), Math.abs(y))).toBeGreaterThanOrEqual(640);
    }),
  );
});

test('a saved tile of the same city, nearest in level, stands in for a missing one', () => {
  const saved = [buildTile(DALLAS, 11), buildTile(AUSTIN, 7), buildTile(AUSTIN, 11)];
  expect(findClosestTile(saved, buildTile(ROUND_ROCK, 11).key)).toBe(saved[2]);
});

test('a tile of another city never stands in', () => {
  expect(findClosestTile([buildTile(DALLAS, 11)], buildTile(AUSTIN, 11).key)).toBeNull();
});
