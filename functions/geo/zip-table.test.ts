import { describe, expect, it } from 'vitest';

import { getStraightLineKm } from '@/domain/geo/distance';

import { findNearestZipArea, findZipArea, listTowns, listZipAreasWithin } from './zip-table';

const LINCOLN_PARK = { lat: 41.923, lon: -87.648 };

describe('findZipArea', () => {
  it.each([
    ['60614', 'Chicago', 'IL', 'America/Chicago'],
    ['02108', 'Boston', 'MA', 'America/New_York'],
    ['85004', 'Phoenix', 'AZ', 'America/Phoenix'],
    ['79901', 'El Paso', 'TX', 'America/Denver'],
    ['96813', 'Honolulu', 'HI', 'Pacific/Honolulu'],
    ['00901', 'San Juan', 'PR', 'America/Puerto_Rico'],
  ])('finds %s in %s, %s', (zip, town, state, timeZone) => {
    expect(findZipArea(zip)).toMatchObject({ zip, town, state, timeZone });
  });

  it.each(['00000', '09813', '6061', ''])('returns null for "%s"', (zip) => {
    expect(findZipArea(zip)).toBeNull();
  });
});

describe('listZipAreasWithin', () => {
  it('includes areas inside the radius and excludes those outside', () => {
    const zips = listZipAreasWithin(LINCOLN_PARK, 5).map((area) => area.zip);
    expect(zips).toContain('60657');
    expect(zips).not.toContain('60201');
  });

  it('orders areas nearest first', () => {
    const distances = listZipAreasWithin(LINCOLN_PARK, 30).map((area) =>
      getStraightLineKm(LINCOLN_PARK, area),
    );
    expect(distances.length).toBeGreaterThan(100);
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
  });
});

describe('findNearestZipArea', () => {
  it('returns the area around a point', () => {
    expect(findNearestZipArea(LINCOLN_PARK).zip).toBe('60614');
  });
});

describe('listTowns', () => {
  const bounds = { north: 42.2, south: 41.6, east: -87.5, west: -88.3 };

  it('returns at most maxCount towns, biggest first', () => {
    const towns = listTowns(bounds, 5);
    expect(towns).toHaveLength(5);
    expect(towns[0]?.name).toBe('Chicago');
  });

  it('positions a town among its ZIP areas', () => {
    const [chicago] = listTowns(bounds, 1);
    expect(getStraightLineKm(chicago!, LINCOLN_PARK)).toBeLessThan(10);
  });
});
