import type { Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@/domain/common/domain-error';
import { isQuoteLive, type Quote } from '@/domain/requests/quote';
import type { Request } from '@/domain/requests/request';
import { isRequestLive } from '@/domain/requests/request-state';
import type { ServerContext } from '../core/context';
import { requireDocument } from '../core/database';
import { getQuoteReference, requireOwnRequest } from './references';
import { prepareRequestClosure } from './request-closure';

interface QuoteChoice {
  requestId: string;
  shopId: string;
  customerId: string;
}

interface AcceptableQuote {
  request: Request;
  quote: Quote;
}

interface QuoteAcceptance extends AcceptableQuote {
  /** Only writes: accepts this quote, declines the others and closes every lead. */
  commit: (jobId: string) => void;
}

/** Reads the customer's request and one shop's quote, or throws why it cannot be accepted. */
export async function requireAcceptableQuote(
  { db, getNow }: ServerContext,
  choice: QuoteChoice,
  transaction?: Transaction,
): Promise<AcceptableQuote> {
  const request = await requireOwnRequest(db, choice, transaction);
  if (!isRequestLive(request, getNow())) throw new DomainError('requests.errors.closed');
  const quote = await requireDocument(
    getQuoteReference(db, request.id, choice.shopId),
    transaction,
  );
  if (!isQuoteLive(quote, getNow())) throw new DomainError('requests.errors.quoteWithdrawn');
  return { request, quote };
}

/** Only reads. It locks the request, so that only one of two concurrent acceptances commits. */
export async function prepareQuoteAcceptance(
  context: ServerContext,
  transaction: Transaction,
  choice: QuoteChoice,
): Promise<QuoteAcceptance> {
  const { request, quote } = await requireAcceptableQuote(context, choice, transaction);
  const closeRequest = await prepareRequestClosure(context, transaction, request);
  return {
    request,
    quote,
    commit: (jobId) => closeRequest({ status: 'accepted', shopId: choice.shopId, jobId }),
  };
}
