import type { CollectionPath } from '../common/collections';
import type { LocalDate } from '../common/local-date';
import type { Instant } from '../common/time';
import type { ZipArea } from '../geo/distance';
import type { WorkKind } from '../requests/categories';

export const INSTALL_PLACES = ['home', 'work', 'shop'] as const;
export type InstallPlace = (typeof INSTALL_PLACES)[number];

/** Minutes after local midnight. */
export interface OpeningHours {
  openMin: number;
  closeMin: number;
}

/** The fields that a shop's admins write themselves. */
export interface ShopSettings {
  /** Always equal to `vanCount > 0`. */
  mobile: boolean;
  bayCount: number;
  vanCount: number;
  calloutCents: number;
  payOnDayAllowed: boolean;
  /** Write it only through `createCoverageFields`. */
  coverageZips: string[];
  kinds: WorkKind[];
  /** Seven entries from Sunday; null is closed. */
  hours: (OpeningHours | null)[];
  closedDates: LocalDate[];
  /** The shortest time between a booking and its slot. */
  noticeMin: number;
}

export interface Shop extends ShopSettings {
  id: string;
  name: string;
  ownerId: string;
  /** `street` is empty unless the shop has a bay. See `getPublicStreet`. */
  location: ZipArea & { street: string };
  verified: boolean;
  suspended: boolean;
  /** The mean of the reviews; 0 while `ratingCount` is 0. */
  rating: number;
  ratingCount: number;
  createdAt: Instant;
}

/** What an offer, quote or provider card shows of a shop. */
export type ShopSummary = Pick<Shop, 'id' | 'name' | 'verified' | 'rating' | 'ratingCount'>;

export const SHOP_LISTING_FIELDS = [
  'id',
  'name',
  'ownerId',
  'location',
  'verified',
  'suspended',
  'rating',
  'ratingCount',
  'createdAt',
  'mobile',
  'bayCount',
  'vanCount',
  'calloutCents',
  'payOnDayAllowed',
  'kinds',
  'hours',
  'closedDates',
  'noticeMin',
] satisfies (keyof Shop)[];

/** A shop without its coverage, which is most of its document. */
export type ShopListing = Pick<Shop, (typeof SHOP_LISTING_FIELDS)[number]>;

export const SHOPS_PATH: CollectionPath<Shop> = 'shops';

export function getShopSummary({
  id,
  name,
  verified,
  rating,
  ratingCount,
}: ShopListing): ShopSummary {
  return { id, name, verified, rating, ratingCount };
}

export function servesInstallPlace(
  shop: Pick<ShopSettings, 'bayCount' | 'vanCount'>,
  installPlace: InstallPlace,
): boolean {
  return installPlace === 'shop' ? shop.bayCount > 0 : shop.vanCount > 0;
}

/** A suspended shop, or one that cannot be paid in any way, gets no searches, leads or bookings. */
export function isShopListed(shop: ShopListing, hasPaymentGateway: boolean): boolean {
  return !shop.suspended && (hasPaymentGateway || shop.payOnDayAllowed);
}
