import { getDrivingKm, type GeoPoint } from '../geo/distance';
import { getShopSummary, type Shop, type ShopSummary } from '../shops/shop';

/** What a provider card shows. It leaves out `coverageZips`, which can have 2,000 entries. */
export interface Provider extends ShopSummary, Pick<Shop, 'kinds' | 'mobile'> {
  town: string;
  state: string;
  hasBays: boolean;
  coverageZipCount: number;
}

export interface NearbyProvider extends Provider {
  distanceKm: number;
}

export const PROVIDER_REFINEMENTS = ['mobile', 'bestRated'] as const;
export type ProviderRefinement = (typeof PROVIDER_REFINEMENTS)[number];

// A Bayesian average: one five-star review must not outrank a hundred reviews at 4.9.
const PRIOR_RATING = 3.5;
const PRIOR_RATING_COUNT = 5;

export function summarizeProvider(shop: Shop): Provider {
  return {
    ...getShopSummary(shop),
    kinds: shop.kinds,
    mobile: shop.mobile,
    town: shop.location.town,
    state: shop.location.state,
    hasBays: shop.bayCount > 0,
    coverageZipCount: shop.coverageZips.length,
  };
}

export function summarizeNearbyProvider(shop: Shop, origin: GeoPoint): NearbyProvider {
  return { ...summarizeProvider(shop), distanceKm: getDrivingKm(origin, shop.location) };
}

function getWeightedRating({ rating, ratingCount }: Provider): number {
  return (
    (rating * ratingCount + PRIOR_RATING * PRIOR_RATING_COUNT) / (ratingCount + PRIOR_RATING_COUNT)
  );
}

/** Filters search results and sorts them, by default nearest first. */
export function selectProviders(
  providers: NearbyProvider[],
  refinements: ProviderRefinement[],
): NearbyProvider[] {
  return providers
    .filter(({ mobile }) => mobile || !refinements.includes('mobile'))
    .sort((first, second) => {
      const byDistance = first.distanceKm - second.distanceKm;
      const byRating = getWeightedRating(second) - getWeightedRating(first);
      return refinements.includes('bestRated') ? byRating || byDistance : byDistance || byRating;
    });
}
