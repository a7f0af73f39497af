import type { Transaction } from 'firebase-admin/firestore';
import type { Lead } from '@/domain/requests/lead';
import { closeQuote } from '@/domain/requests/quote';
import type { Request } from '@/domain/requests/request';
import type { ServerContext } from '../core/context';
import { findLeads, getRequestReference } from './references';
import { updateLead } from './update-lead';

type RequestOutcome =
  | { status: 'accepted'; shopId: string; jobId: string }
  | { status: 'cancelled' }
  | { status: 'expired' };

function getLeadChanges({ shopId, quote }: Lead, outcome: RequestOutcome): Partial<Lead> {
  switch (outcome.status) {
    case 'accepted':
      return shopId === outcome.shopId
        ? { status: 'won', quote: closeQuote(quote, 'accepted'), jobId: outcome.jobId }
        : { status: 'lost', quote: closeQuote(quote, 'declined') };
    case 'cancelled':
      return { status: 'cancelled', quote: closeQuote(quote, 'declined') };
    case 'expired':
      return { status: 'expired', quote: closeQuote(quote, 'withdrawn') };
  }
}

/** Reads the request's leads. The returned function closes the request, its leads and its quotes. */
export async function prepareRequestClosure(
  { db, getNow }: ServerContext,
  transaction: Transaction,
  request: Request,
): Promise<(outcome: RequestOutcome) => void> {
  const leads = await findLeads(db, request.id, request.shopIds, transaction);
  return (outcome) => {
    transaction.update(getRequestReference(db, request.id), {
      status: outcome.status,
      jobId: outcome.status === 'accepted' ? outcome.jobId : null,
      sentQuotes: [],
      isFanOutPending: false,
      closedAt: getNow(),
      nextLapseAt: null,
    });
    for (const lead of leads) updateLead(db, transaction, lead, getLeadChanges(lead, outcome));
  };
}
