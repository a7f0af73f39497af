import { MAX_IN_FILTER_VALUES } from '@/domain/common/collections';
import { createLead, maskRequestContent, type MaskedContent } from '@/domain/requests/lead-content';
import type { Request } from '@/domain/requests/request';
import { findCheapestQuote, getQuoteState } from '@/domain/requests/request-state';
import { SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import { createRuleQuotes } from '../auto-quotes/rule-quotes';
import type { ServerContext } from '../core/context';
import { findDocuments, getReference, requireDocument } from '../core/database';
import { runTransactionWithNotices } from '../notices/pending-notices';
import { createLeadEvent, createQuoteEvent } from './notice-events';
import { getLeadReference, getQuoteReference, getRequestReference } from './references';

/** One `in` filter finds the rules of a whole batch. */
const SHOPS_PER_BATCH = MAX_IN_FILTER_VALUES;

async function readNextShops(
  { db }: ServerContext,
  request: Request,
  loadedShops: Shop[],
): Promise<Shop[]> {
  const shopIds = request.shopIds.slice(
    request.deliveredCount,
    request.deliveredCount + SHOPS_PER_BATCH,
  );
  const shops = loadedShops.filter((shop) => shopIds.includes(shop.id));
  if (shops.length === shopIds.length) return shops;
  const references = shopIds.map((shopId) => getReference(db, SHOPS_PATH, shopId));
  return (await findDocuments(references)).filter((shop) => shop !== null);
}

/** Writes the next shops' leads and rule quotes with the request's cursor. Returns the new request. */
async function deliverNextBatch(
  context: ServerContext,
  previous: Request,
  { content, loadedShops }: { content: MaskedContent; loadedShops: Shop[] },
): Promise<Request> {
  const { db } = context;
  const shops = await readNextShops(context, previous, loadedShops);
  const quotes = await createRuleQuotes(context, previous, shops);
  const deliveredCount = Math.min(
    previous.deliveredCount + SHOPS_PER_BATCH,
    previous.shopIds.length,
  );
  const reference = getRequestReference(db, previous.id);

  return db.runTransaction(async (transaction) => {
    const request = await requireDocument(reference, transaction);
    // A parallel retry delivered this batch, or the request was closed meanwhile.
    if (!request.isFanOutPending || request.deliveredCount !== previous.deliveredCount)
      return request;
    const now = context.getNow();
    for (const shop of shops) {
      const quote = quotes.find(({ shopId }) => shopId === shop.id) ?? null;
      transaction.set(
        getLeadReference(db, request.id, shop.id),
        createLead(request, shop, { content, quote, now }),
      );
      if (quote) transaction.set(getQuoteReference(db, request.id, shop.id), quote);
    }
    const changes = {
      deliveredCount,
      ...getQuoteState(request, [...request.sentQuotes, ...quotes], now),
    };
    transaction.update(reference, changes);
    return { ...request, ...changes };
  });
}

function finishFanOut(context: ServerContext, requestId: string): Promise<void> {
  const { db } = context;
  const reference = getRequestReference(db, requestId);
  return runTransactionWithNotices(context, async (transaction, addNotice) => {
    const request = await requireDocument(reference, transaction);
    // Recipients added meanwhile belong to another fan-out, which is still running.
    if (!request.isFanOutPending || request.deliveredCount < request.shopIds.length) return;
    transaction.update(reference, { isFanOutPending: false });
    addNotice(createLeadEvent(request));
    // Rule quotes arrive together, so the customer gets one notice, for the cheapest.
    const cheapest = findCheapestQuote(request.sentQuotes);
    if (!cheapest) return;
    const quote = await requireDocument(getQuoteReference(db, requestId, cheapest.shopId));
    addNotice(createQuoteEvent(request, quote));
  });
}

/**
 * Delivers a request to the recipients that do not have it yet, so it also finishes an interrupted
 * fan-out. `loadedShops` saves reading shops that the caller already has.
 */
export async function fanOutRequest(
  context: ServerContext,
  stored: Request,
  loadedShops: Shop[] = [],
): Promise<void> {
  const content = maskRequestContent(stored);
  let request = stored;
  while (request.isFanOutPending && request.deliveredCount < request.shopIds.length) {
    request = await deliverNextBatch(context, request, { content, loadedShops });
  }
  if (request.isFanOutPending) await finishFanOut(context, request.id);
}
