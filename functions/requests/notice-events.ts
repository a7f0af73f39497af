import type { NoticeEvent } from '@/domain/notices/notice-event';
import type { Quote } from '@/domain/requests/quote';
import type { Request } from '@/domain/requests/request';

// `key` tells the first sending of a request from a later one.

export function createLeadEvent({ id, category, shopIds, zip, sentAt }: Request): NoticeEvent {
  return { kind: 'new_lead', requestId: id, category, shopIds, zip, key: String(sentAt) };
}

export function createExpiryEvent({ id, category, customerId, sentAt }: Request): NoticeEvent {
  return { kind: 'request_expired', requestId: id, category, customerId, key: String(sentAt) };
}

export function createQuoteEvent({ id, category, customerId }: Request, quote: Quote): NoticeEvent {
  return {
    kind: 'new_quote',
    requestId: id,
    category,
    customerId,
    shopId: quote.shopId,
    shopName: quote.shop.name,
    amountCents: quote.priceCents,
  };
}
