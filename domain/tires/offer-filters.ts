import type { TireOffer } from './tire-offer';
import type { TireSeason } from './tire-season';
import type { OfferedTire } from './tire-set';

// From slowest to fastest. H (130 mph) is out of alphabetical order, and Z only means "above V".
const SPEED_RATINGS = [...'JKLMNPQRSTUHVZWY'];

export interface OfferFilters {
  brands: string[];
  seasons: TireSeason[];
  /** A higher load index or speed rating than the car needs is safe, so these are minimums. */
  minLoadIndex: number | null;
  minSpeedRating: string | null;
  runFlat: boolean | null;
}

interface FilterChoices {
  brands: string[];
  seasons: TireSeason[];
  loadIndexes: number[];
  speedRatings: string[];
}

export const NO_FILTERS: OfferFilters = {
  brands: [],
  seasons: [],
  minLoadIndex: null,
  minSpeedRating: null,
  runFlat: null,
};

/** Of a dual index such as 121/118, the first is for a single wheel. Returns 0 if not stated. */
function getLoadIndex({ loadIndex }: OfferedTire): number {
  return Number.parseInt(loadIndex ?? '', 10) || 0;
}

function getSpeedRank(speedRating: string | null): number {
  return SPEED_RATINGS.indexOf(speedRating ?? '');
}

function matchesFilters(tire: OfferedTire, filters: OfferFilters): boolean {
  const { brands, seasons, minLoadIndex, minSpeedRating, runFlat } = filters;
  const tireBrand = tire.brand.toLowerCase();
  return (
    (brands.length === 0 || brands.some((brand) => brand.toLowerCase() === tireBrand)) &&
    (seasons.length === 0 || seasons.some((season) => season === tire.season)) &&
    getLoadIndex(tire) >= (minLoadIndex ?? 0) &&
    getSpeedRank(tire.speedRating) >= getSpeedRank(minSpeedRating) &&
    (runFlat === null || tire.runFlat === runFlat)
  );
}

export function filterOffers(offers: TireOffer[], filters: OfferFilters): TireOffer[] {
  return offers.filter(({ tires }) => tires.every((tire) => matchesFilters(tire, filters)));
}

export function countActiveFilters({ brands, seasons, ...limits }: OfferFilters): number {
  const limitCount = Object.values(limits).filter((limit) => limit !== null).length;
  return brands.length + seasons.length + limitCount;
}

/** Lists the values that occur in `offers`, so that no filter is offered that matches nothing. */
export function listFilterChoices(offers: TireOffer[]): FilterChoices {
  const tires = offers.flatMap((offer) => offer.tires);
  // Shops spell one brand in different cases.
  const brandsByKey = new Map(tires.map(({ brand }) => [brand.toLowerCase(), brand]));
  return {
    brands: [...brandsByKey.values()].filter(Boolean).sort((a, b) => a.localeCompare(b)),
    seasons: [...new Set(tires.flatMap(({ season }) => season ?? []))].sort(),
    loadIndexes: [...new Set(tires.map(getLoadIndex))].filter(Boolean).sort((a, b) => a - b),
    speedRatings: SPEED_RATINGS.filter((rating) =>
      tires.some(({ speedRating }) => speedRating === rating),
    ),
  };
}
