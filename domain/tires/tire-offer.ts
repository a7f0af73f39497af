import type { PriceLine } from '../bookings/job-booking';
import { addCallout, sumPriceLines } from '../bookings/price-lines';
import type { Instant } from '../common/time';
import type { InstallPlace, ShopSummary } from '../shops/shop';
import { createTireLines, type OfferedTire } from './tire-set';

export const OFFER_SORTS = ['price', 'slot'] as const;
export type OfferSort = (typeof OFFER_SORTS)[number];

/** What all of one shop's offers in a search have in common. */
interface OfferTerms {
  shop: ShopSummary;
  shopAddress: string;
  installPlace: InstallPlace;
  calloutCents: number;
  distanceKm: number;
  /** Null where the calendar weeks that a search reads hold no free slot. */
  earliestSlot: Instant | null;
  /** The time zone of the place of work. */
  timeZone: string;
}

export interface TireOffer extends OfferTerms {
  id: string;
  tires: OfferedTire[];
  totalCents: number;
}

/** The installed price: (unit price + fitting fee) × quantity, plus the callout away from the shop. */
export function createOfferLines(offer: OfferTerms & { tires: OfferedTire[] }): PriceLine[] {
  return addCallout(createTireLines(offer.tires), offer.calloutCents, offer.installPlace);
}

export function getOfferId(shopId: string, tires: { priceId: string }[]): string {
  return [shopId, ...tires.map(({ priceId }) => priceId)].join('/');
}

export function createTireOffer(terms: OfferTerms, tires: OfferedTire[]): TireOffer {
  const offer = { ...terms, id: getOfferId(terms.shop.id, tires), tires };
  return { ...offer, totalCents: sumPriceLines(createOfferLines(offer)) };
}

function compareByPrice(first: TireOffer, second: TireOffer): number {
  return first.totalCents - second.totalCents;
}

function compareBySlot(first: TireOffer, second: TireOffer): number {
  const noSlot = Number.MAX_SAFE_INTEGER;
  return (first.earliestSlot ?? noSlot) - (second.earliestSlot ?? noSlot);
}

/** Sorts by `sort`, and breaks ties by the other criterion. */
export function sortOffers(offers: TireOffer[], sort: OfferSort): TireOffer[] {
  return [...offers].sort((first, second) =>
    sort === 'price'
      ? compareByPrice(first, second) || compareBySlot(first, second)
      : compareBySlot(first, second) || compareByPrice(first, second),
  );
}
