import type { Transaction } from 'firebase-admin/firestore';
import type { Instant } from '@/domain/common/time';
import { closeQuote } from '@/domain/requests/quote';
import type { Request } from '@/domain/requests/request';
import { getQuoteState, isRequestLive, listLiveQuotes } from '@/domain/requests/request-state';
import type { ServerContext } from '../core/context';
import { requireDocument } from '../core/database';
import { runTransactionWithNotices } from '../notices/pending-notices';
import { createExpiryEvent } from './notice-events';
import { findLeads, getRequestReference } from './references';
import { prepareRequestClosure } from './request-closure';
import { updateLead } from './update-lead';

function isLapseDue({ nextLapseAt }: Request, now: Instant): boolean {
  return nextLapseAt !== null && nextLapseAt <= now;
}

async function withdrawLapsedQuotes(
  { db }: ServerContext,
  transaction: Transaction,
  request: Request,
  now: Instant,
): Promise<void> {
  const liveQuotes = listLiveQuotes(request, now);
  const shopIds = request.sentQuotes
    .filter((quote) => !liveQuotes.includes(quote))
    .map((quote) => quote.shopId);
  for (const lead of await findLeads(db, request.id, shopIds, transaction)) {
    updateLead(db, transaction, lead, {
      status: 'open',
      quote: closeQuote(lead.quote, 'withdrawn'),
    });
  }
  transaction.update(getRequestReference(db, request.id), getQuoteState(request, liveQuotes, now));
}

/** Withdraws the quotes whose slot has passed, and expires an overdue request that has no other. */
export async function applyLapses(context: ServerContext, stored: Request): Promise<void> {
  const { db } = context;
  const now = context.getNow();
  if (!isLapseDue(stored, now)) return;
  await runTransactionWithNotices(context, async (transaction, addNotice) => {
    const request = await requireDocument(getRequestReference(db, stored.id), transaction);
    if (!isLapseDue(request, now)) return;
    if (isRequestLive(request, now))
      return withdrawLapsedQuotes(context, transaction, request, now);
    const closeRequest = await prepareRequestClosure(context, transaction, request);
    closeRequest({ status: 'expired' });
    addNotice(createExpiryEvent(request));
  });
}
