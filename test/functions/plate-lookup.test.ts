import { expect, test } from 'vitest';
import { buildProfile } from '@/dev/sample-data/build-records';
import { createTestServer } from '../support/server';

const server = createTestServer();

test('finds a plate as a driver types it', async () => {
  const { vehicle } = await server.call(buildProfile(), 'lookUpPlate', {
    plate: 'lug-2254',
    plateRegion: 'texas',
  });
  expect(vehicle).toMatchObject({
    make: 'Volkswagen',
    model: 'Golf',
    year: 2019,
    tireSize: '225/45R17',
  });
});

test('returns null for the same plate in another state', async () => {
  expect(
    await server.call(buildProfile(), 'lookUpPlate', { plate: 'LUG2254', plateRegion: 'OK' }),
  ).toEqual({ vehicle: null });
});
