import { maskContacts } from '@/domain/chat/mask-contacts';
import { DomainError } from '@/domain/common/domain-error';
import { canQuoteLead, type Lead } from '@/domain/requests/lead';
import { closeQuote, createQuote } from '@/domain/requests/quote';
import type { Request } from '@/domain/requests/request';
import { getAnswerState, isRequestLive } from '@/domain/requests/request-state';
import { removeNoticePeriod } from '@/domain/scheduling/slots';
import { isShopListed, SHOPS_PATH } from '@/domain/shops/shop';
import type { MemberContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireNotBlocked } from '../moderation/block-check';
import { runTransactionWithNotices } from '../notices/pending-notices';
import { findFreeUnit } from '../scheduling/availability';
import { applyLapses } from './apply-lapses';
import { createQuoteEvent } from './notice-events';
import { getLeadReference, getRequestReference } from './references';
import { updateLead } from './update-lead';

type LeadAnswer = Pick<Lead, 'status' | 'quote'>;

/** Reads the request behind the caller's lead. Without a lead, the request is reported as missing. */
async function requireLiveRequest(context: MemberContext, requestId: string): Promise<Request> {
  const [request] = await Promise.all([
    requireDocument(getRequestReference(context.db, requestId)),
    requireDocument(getLeadReference(context.db, requestId, context.shopId)),
  ]);
  await applyLapses(context, request);
  if (!isRequestLive(request, context.getNow())) throw new DomainError('requests.errors.closed');
  return request;
}

/** Changes the caller's lead, its quote and the request's view of them together. */
async function saveAnswer(
  context: MemberContext,
  requestId: string,
  getAnswer: (lead: Lead) => LeadAnswer,
): Promise<void> {
  const { db, shopId, getNow } = context;
  const requestReference = getRequestReference(db, requestId);
  await runTransactionWithNotices(context, async (transaction, addNotice) => {
    const request = await requireDocument(requestReference, transaction);
    const lead = await requireDocument(getLeadReference(db, requestId, shopId), transaction);
    if (!canQuoteLead(lead)) throw new DomainError('requests.errors.closed');
    const answer = getAnswer(lead);
    updateLead(db, transaction, lead, answer);
    transaction.update(requestReference, getAnswerState(request, { shopId, ...answer }, getNow()));
    if (answer.quote?.status === 'sent') addNotice(createQuoteEvent(request, answer.quote));
  });
}

/** Sends the shop's quote, or replaces its earlier one. */
export async function sendQuote(
  context: MemberContext,
  { requestId, ...terms }: HandlerInput<'sendQuote'>,
): Promise<HandlerOutput<'sendQuote'>> {
  const [request, shop] = await Promise.all([
    requireLiveRequest(context, requestId),
    requireDocument(getReference(context.db, SHOPS_PATH, context.shopId)),
  ]);
  if (!isShopListed(shop, context.gateway !== null)) throw new DomainError('leads.errors.unlisted');
  const [freeUnit] = await Promise.all([
    // The notice period binds customers, not the shop that offers the time.
    findFreeUnit(context, removeNoticePeriod(shop), {
      ...terms,
      installPlace: request.installPlace,
      zip: request.zip,
    }),
    requireNotBlocked(context, request.customerId, shop.id),
  ]);
  if (!freeUnit) throw new DomainError('leads.errors.slotTaken');

  const quote = createQuote(request, shop, {
    ...terms,
    note: maskContacts(terms.note),
    source: 'manual',
    sentAt: context.getNow(),
  });
  await saveAnswer(context, requestId, () => ({ status: 'quoted', quote }));
  return {};
}

async function dropQuote(
  context: MemberContext,
  requestId: string,
  status: 'open' | 'passed',
): Promise<void> {
  await requireLiveRequest(context, requestId);
  await saveAnswer(context, requestId, (lead) => ({
    status,
    quote: closeQuote(lead.quote, 'withdrawn'),
  }));
}

export async function withdrawQuote(
  context: MemberContext,
  { requestId }: HandlerInput<'withdrawQuote'>,
): Promise<HandlerOutput<'withdrawQuote'>> {
  await dropQuote(context, requestId, 'open');
  return {};
}

export async function passLead(
  context: MemberContext,
  { requestId }: HandlerInput<'passLead'>,
): Promise<HandlerOutput<'passLead'>> {
  await dropQuote(context, requestId, 'passed');
  return {};
}
