import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';
import { getDrivingKm } from '../geo/distance';
import { getShopSummary, type Shop, type ShopSummary } from '../shops/shop';
import { getRequestPath, type Request } from './request';

export interface QuoteTerms {
  /** The whole price: parts, labor, travel and tax. */
  priceCents: number;
  durationMin: number;
  guaranteeMonths: number;
  slotStart: Instant;
  /** What the price covers, in the shop's words. It may be empty. */
  note: string;
}

export interface Quote extends QuoteTerms {
  /** Equal to `shopId`, so that a shop has one quote for a request. */
  id: string;
  requestId: string;
  shopId: string;
  shop: ShopSummary;
  distanceKm: number;
  /** The time zone of the place of work. */
  timeZone: string;
  source: 'manual' | 'rule';
  status: 'sent' | 'accepted' | 'declined' | 'withdrawn';
  sentAt: Instant;
}

export function getQuotesPath(requestId: string): CollectionPath<Quote> {
  return `${getRequestPath(requestId)}/quotes`;
}

export function createQuote(
  request: Request,
  shop: Shop,
  fields: QuoteTerms & Pick<Quote, 'source' | 'sentAt'>,
): Quote {
  return {
    ...fields,
    id: shop.id,
    requestId: request.id,
    shopId: shop.id,
    shop: getShopSummary(shop),
    distanceKm: getDrivingKm(shop.location, request.area),
    timeZone: (request.installPlace === 'shop' ? shop.location : request.area).timeZone,
    status: 'sent',
  };
}

/** A quote lapses when its slot starts, even if the sweep has not yet marked it withdrawn. */
export function isQuoteLive(quote: Quote, now: Instant): boolean {
  return quote.status === 'sent' && quote.slotStart > now;
}

/** Gives a sent quote its final `status`, and returns any other unchanged. */
export function closeQuote(quote: Quote | null, status: Quote['status']): Quote | null {
  return quote?.status === 'sent' ? { ...quote, status } : quote;
}
