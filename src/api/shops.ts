import { DomainError } from '@/domain/common/domain-error';
import { MAX_COVERAGE_ZIPS } from '@/domain/common/limits';
import { convertMilesToKm } from '@/domain/geo/distance';
import { BUSINESS_DOCUMENT_ID, getBusinessPath, getPublicStreet } from '@/domain/shops/business';
import { createCoverageFields } from '@/domain/shops/coverage-fields';
import { SHOPS_PATH, type Shop, type ShopSettings } from '@/domain/shops/shop';
import { callServer } from './call-server';
import { fetchDocument, updateDocument } from './documents';

async function fetchPublicLocation(shop: Shop, bayCount: number): Promise<Shop['location']> {
  const business = await fetchDocument(getBusinessPath(shop.id), BUSINESS_DOCUMENT_ID);
  return { ...shop.location, street: getPublicStreet(business?.street ?? '', bayCount) };
}

/** The rules require the coverage index and the public street to follow `changes` in the same write. */
export async function updateShopSettings(
  shop: Shop,
  changes: Partial<ShopSettings>,
): Promise<void> {
  const { coverageZips, bayCount } = changes;
  await updateDocument(SHOPS_PATH, shop.id, {
    ...changes,
    ...(coverageZips && createCoverageFields(coverageZips)),
    ...(bayCount !== undefined && { location: await fetchPublicLocation(shop, bayCount) }),
  });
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
