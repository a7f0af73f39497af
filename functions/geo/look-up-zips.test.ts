import { expect, test } from 'vitest';
import { findNearestZip, findZips, listZipsWithin } from './look-up-zips';

test('separates unknown ZIPs from known ones', async () => {
  expect(await findZips({}, { zips: ['78704', '00000'] })).toMatchObject({
    areas: [{ town: 'Austin' }],
    unknownZips: ['00000'],
  });
});

test('caps a wide radius at the coverage limit and reports the full count', async () => {
  const { areas, totalCount } = await listZipsWithin({}, { zip: '10001', radiusKm: 300 });
  expect(areas).toHaveLength(2000);
  expect(totalCount).toBeGreaterThan(2000);
});

test('finds no ZIP for a point abroad', async () => {
  expect(await findNearestZip({}, { lat: 51.5, lon: -0.1 })).toEqual({ area: null });
});
