import { DomainError } from '@/domain/common/domain-error';
import { MAX_COVERAGE_ZIPS } from '@/domain/common/limits';
import { convertMilesToKm } from '@/domain/geo/distance';
import { SHOPS_PATH, type ShopSettings } from '@/domain/shops/shop';
import { callServer } from './call-server';
import { updateDocument } from './documents';

export function updateShopSettings(shopId: string, changes: Partial<ShopSettings>): Promise<void> {
  return updateDocument(SHOPS_PATH, shopId, changes);
}

export async function fetchZipsWithin(zip: string, radiusMiles: number): Promise<string[]> {
  const { areas, totalCount } = await callServer('listZipsWithin', {
    zip,
    radiusKm: convertMilesToKm(radiusMiles),
  });
  if (totalCount > MAX_COVERAGE_ZIPS)
    throw new DomainError('office.errors.radiusTooLarge', { limit: MAX_COVERAGE_ZIPS });
  return areas.map((area) => area.zip);
}

export async function requireKnownZips(zips: string[]): Promise<void> {
  const [zip] = (await callServer('findZips', { zips })).unknownZips;
  if (zip) throw new DomainError('office.errors.zipUnknown', { zip });
}
