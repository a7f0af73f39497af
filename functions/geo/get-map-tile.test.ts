import { expect, test } from 'vitest';
import { getViewPixel } from '@/domain/geo/map-camera';
import { listVisibleLabels } from '@/domain/geo/map-labels';
import { getTileKey, getTilePlacement } from '@/domain/geo/map-tile';
import { getMapTile } from './get-map-tile';
import { findZipArea, listZipAreasWithin } from './zip-table';

const AUSTIN = { center: findZipArea('78704'), zoom: 11 };
const SAN_FRANCISCO = { center: findZipArea('94110'), zoom: 10 };
const NEW_YORK = findZipArea('10001');

function loadTile(camera, highlightedZips = []) {
  return getMapTile({}, { key: getTileKey(camera), highlightedZips });
}

function parseRings(path) {
  return path
    .split('M')
    .slice(1)
    .map((ring) => {
      const cursor = { x: 0, y: 0 };
      return [...ring.matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
        x: (cursor.x += Number(x)),
        y: (cursor.y += Number(y)),
      }));
    });
}

/** Applies SVG's even-odd rule where the app would draw `point`. */
function isPointFilled(path, camera, point) {
  const placement = getTilePlacement(getTileKey(camera), camera);
  const pixel = getViewPixel(camera, point);
  const x = (pixel.x - placement.x) / placement.scale;
  const y = (pixel.y - placement.y) / placement.scale;
  const crossings = parseRings(path).flatMap((ring) =>
    ring.filter((to, index) => {
      const from = ring.at(index - 1);
      const crossingX = from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y);
      return from.y > y !== to.y > y && x < crossingX;
    }),
  );
  return crossings.length % 2 === 1;
}

test('labels the largest town first, as a city', async () => {
  const { labels } = await loadTile(AUSTIN);
  expect(labels[0]).toMatchObject({ kind: 'city', text: 'Austin' });
});

test("a close view of a city's outskirts still names the city", async () => {
  const camera = { center: findZipArea('78745'), zoom: 12 };
  const labels = listVisibleLabels(await loadTile(camera), camera, { width: 350, height: 220 });
  expect(labels.map(({ text }) => text)).toContain('Austin');
});

// The coastline is simplified to about a mile, so these lie farther inland than that.
test.each(['78704', '94110', '10001', '60612', '33130', '96817', '99501', '00901'])(
  'draws land under ZIP %s',
  async (zip) => {
    const camera = { center: findZipArea(zip), zoom: 11 };
    expect(isPointFilled((await loadTile(camera)).land, camera, camera.center)).toBe(true);
  },
);

test('draws no land in San Francisco Bay', async () => {
  const { land } = await loadTile(SAN_FRANCISCO);
  expect(isPointFilled(land, SAN_FRANCISCO, { lat: 37.68, lon: -122.3 })).toBe(false);
});

test('highlights the area of a chosen ZIP and not its neighbour', async () => {
  const { highlightedAreas } = await loadTile(AUSTIN, ['78704']);
  expect(isPointFilled(highlightedAreas, AUSTIN, findZipArea('78704'))).toBe(true);
  expect(isPointFilled(highlightedAreas, AUSTIN, findZipArea('78745'))).toBe(false);
});

test('highlights a coverage of 2,000 ZIPs out to the farthest', async () => {
  const areas = listZipAreasWithin(AUSTIN.center, 600).slice(0, 2000);
  const camera = { ...AUSTIN, zoom: 5 };
  const { highlightedAreas } = await loadTile(
    camera,
    areas.map(({ zip }) => zip),
  );
  expect(isPointFilled(highlightedAreas, camera, areas.at(-1))).toBe(true);
});

test('the densest city stays under 250 kB at every level', async () => {
  for (let zoom = 1; zoom <= 11; zoom += 1) {
    expect(JSON.stringify(await loadTile({ center: NEW_YORK, zoom })).length).toBeLessThan(250_000);
  }
});

test('the open ocean is an empty tile', async () => {
  const tile = await loadTile({ center: { lat: 30, lon: -45 }, zoom: 10 });
  expect(tile).toMatchObject({ land: '', labels: [] });
});
