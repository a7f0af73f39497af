import type { QuerySpec } from '../common/collections';
import { MAX_OPEN_REQUESTS } from '../common/limits';
import type { Instant } from '../common/time';
import { getLeadsPath, LEAD_STATUSES_BY_STAGE, type Lead, type LeadStage } from './lead';
import { getQuotesPath, type Quote } from './quote';
import { REQUESTS_PATH, type Request } from './request';

const PAGE_SIZE = 30;
const QUOTE_PAGE_SIZE = 10;
const SWEEP_BATCH_SIZE = 500;

/** Newest first. The limit leaves room for requests that lapsed since the last sweep. */
export function queryOpenRequests(customerId: string): QuerySpec<Request> {
  return {
    path: REQUESTS_PATH,
    where: [
      ['customerId', '==', customerId],
      ['status', 'in', ['open', 'quoted']],
    ],
    orderBy: [['sentAt', 'desc']],
    limit: 2 * MAX_OPEN_REQUESTS,
  };
}

/** Unlike a read by ID, the rules allow this query before the request exists. */
export function queryOwnRequest(customerId: string, requestId: string): QuerySpec<Request> {
  return {
    path: REQUESTS_PATH,
    where: [
      ['customerId', '==', customerId],
      ['id', '==', requestId],
    ],
    limit: 1,
  };
}

export function queryLapsedRequests(now: Instant): QuerySpec<Request> {
  return { path: REQUESTS_PATH, where: [['nextLapseAt', '<=', now]], limit: SWEEP_BATCH_SIZE };
}

export function queryPendingFanOuts(): QuerySpec<Request> {
  return { path: REQUESTS_PATH, where: [['isFanOutPending', '==', true]], limit: SWEEP_BATCH_SIZE };
}

type QuoteSortField = 'priceCents' | 'slotStart' | 'distanceKm';

function querySentQuotes(requestId: string, sortField: QuoteSortField): QuerySpec<Quote> {
  return {
    path: getQuotesPath(requestId),
    where: [['status', '==', 'sent']],
    orderBy: [[sortField, 'asc']],
    limit: QUOTE_PAGE_SIZE,
  };
}

export function queryCheapestQuotes(requestId: string): QuerySpec<Quote> {
  return querySentQuotes(requestId, 'priceCents');
}

export function queryEarliestQuotes(requestId: string): QuerySpec<Quote> {
  return querySentQuotes(requestId, 'slotStart');
}

export function queryNearestQuotes(requestId: string): QuerySpec<Quote> {
  return querySentQuotes(requestId, 'distanceKm');
}

export function queryClosedQuotes(requestId: string): QuerySpec<Quote> {
  return {
    path: getQuotesPath(requestId),
    where: [['status', 'in', ['accepted', 'declined', 'withdrawn']]],
    orderBy: [['priceCents', 'asc']],
    limit: QUOTE_PAGE_SIZE,
  };
}

/** Newest first. */
export function queryLeads(shopId: string, stage: LeadStage): QuerySpec<Lead> {
  return {
    path: getLeadsPath(shopId),
    where: [['status', 'in', LEAD_STATUSES_BY_STAGE[stage]]],
    orderBy: [['receivedAt', 'desc']],
    limit: PAGE_SIZE,
  };
}
