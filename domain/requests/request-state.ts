import { HOUR_MS, type Instant } from '../common/time';
import type { Lead } from './lead';
import type { Request, RequestStatus, SentQuote } from './request';

export const REQUEST_LIFETIME_HOURS = 72;

type QuoteState = Pick<Request, 'status' | 'sentQuotes' | 'firstQuotedAt' | 'nextLapseAt'>;
type StatusFields = Pick<Request, 'status' | 'sentQuotes' | 'expiresAt'>;
type OpenState = QuoteState &
  Pick<
    Request,
    | 'shopIds'
    | 'deliveredCount'
    | 'isFanOutPending'
    | 'passedShopIds'
    | 'sentAt'
    | 'expiresAt'
    | 'closedAt'
  >;

/** Returns the fields of a request that was just sent, for the first time or again. */
export function createOpenState(shopIds: string[], now: Instant): OpenState {
  const expiresAt = now + REQUEST_LIFETIME_HOURS * HOUR_MS;
  return {
    status: 'open',
    shopIds,
    deliveredCount: 0,
    isFanOutPending: true,
    passedShopIds: [],
    sentQuotes: [],
    sentAt: now,
    expiresAt,
    firstQuotedAt: null,
    closedAt: null,
    nextLapseAt: expiresAt,
  };
}

/** Returns the fields of a live request whose sent quotes are now `quotes`. */
export function getQuoteState(
  request: Pick<Request, 'expiresAt' | 'firstQuotedAt'>,
  quotes: SentQuote[],
  now: Instant,
): QuoteState {
  const { expiresAt, firstQuotedAt } = request;
  if (quotes.length === 0) {
    return { status: 'open', sentQuotes: [], firstQuotedAt, nextLapseAt: expiresAt };
  }
  return {
    status: 'quoted',
    sentQuotes: quotes.map(({ shopId, priceCents, slotStart }) => ({
      shopId,
      priceCents,
      slotStart,
    })),
    firstQuotedAt: firstQuotedAt ?? now,
    nextLapseAt: Math.min(...quotes.map((quote) => quote.slotStart)),
  };
}

export function listLiveQuotes({ sentQuotes }: StatusFields, now: Instant): SentQuote[] {
  return sentQuotes.filter((quote) => quote.slotStart > now);
}

/** Returns the status at `now`. The stored one lags behind it until the next sweep. */
export function getRequestStatus(request: StatusFields, now: Instant): RequestStatus {
  if (request.status !== 'open' && request.status !== 'quoted') return request.status;
  if (listLiveQuotes(request, now).length > 0) return 'quoted';
  return now >= request.expiresAt ? 'expired' : 'open';
}

export function isRequestLive(request: StatusFields, now: Instant): boolean {
  const status = getRequestStatus(request, now);
  return status === 'open' || status === 'quoted';
}

/** Returns the fields of a live request after one shop has quoted, withdrawn or passed. */
export function getAnswerState(
  request: Request,
  { shopId, status, quote }: Pick<Lead, 'shopId' | 'status' | 'quote'>,
  now: Instant,
): QuoteState & Pick<Request, 'passedShopIds'> {
  const quotes = request.sentQuotes.filter((other) => other.shopId !== shopId);
  if (quote?.status === 'sent') quotes.push(quote);
  const passedShopIds = request.passedShopIds.filter((otherId) => otherId !== shopId);
  if (status === 'passed') passedShopIds.push(shopId);
  return { ...getQuoteState(request, quotes, now), passedShopIds };
}

export function findCheapestQuote(quotes: SentQuote[]): SentQuote | null {
  const lowestCents = Math.min(...quotes.map((quote) => quote.priceCents));
  return quotes.find((quote) => quote.priceCents === lowestCents) ?? null;
}
