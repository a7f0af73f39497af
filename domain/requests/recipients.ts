import { getDrivingKm, type GeoPoint } from '../geo/distance';
import { isShopListed, servesInstallPlace, type Shop } from '../shops/shop';
import { KIND_BY_CATEGORY } from './categories';
import type { RequestRouting } from './request-form';

/** Why a shop does not receive a request. */
export type ShopMismatch = 'unlisted' | 'zip' | 'kind' | 'place';

type Need = Omit<RequestRouting, 'targetShopId'>;

export type RecipientSelection = { shops: Shop[] } | { mismatch: ShopMismatch };

/** The mismatch that the customer can most easily resolve comes first. */
const MISMATCH_PRIORITY: ShopMismatch[] = ['place', 'kind', 'zip', 'unlisted'];

export function findShopMismatch(
  shop: Shop,
  need: Need,
  hasPaymentGateway: boolean,
): ShopMismatch | null {
  if (!isShopListed(shop, hasPaymentGateway)) return 'unlisted';
  if (!shop.coverageZips.includes(need.zip)) return 'zip';
  if (!shop.kinds.includes(KIND_BY_CATEGORY[need.category])) return 'kind';
  return servesInstallPlace(shop, need.installPlace) ? null : 'place';
}

/** Returns the matching shops, nearest to `origin` first, or why there are none. */
export function selectRecipients(
  candidates: Shop[],
  need: Need,
  origin: GeoPoint,
  hasPaymentGateway: boolean,
): RecipientSelection {
  const mismatches = candidates.map((shop) => findShopMismatch(shop, need, hasPaymentGateway));
  const shops = candidates
    .filter((_shop, index) => mismatches[index] === null)
    .sort((a, b) => getDrivingKm(a.location, origin) - getDrivingKm(b.location, origin));
  if (shops.length > 0) return { shops };
  return {
    mismatch: MISMATCH_PRIORITY.find((reason) => mismatches.includes(reason)) ?? 'unlisted',
  };
}
