import { DomainError } from '@/domain/common/domain-error';
import {
  getExtraQuotesPath,
  getExtraQuoteStatus,
  type ExtraQuote,
} from '@/domain/extra-work/extra-quote';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import type { PaymentMode } from '@/domain/payments/job-payment';
import { SHOPS_PATH } from '@/domain/shops/shop';
import { createLinkedJob } from '../bookings/linked-job';
import type { UserContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireCustomerJob } from '../jobs/job-access';
import { runTransactionWithNotices } from '../notices/pending-notices';
import { bookWithCardHold } from '../payments/booking-hold';
import { createAnswerEvent } from './answer-event';

function assertQuoteOpen(quote: ExtraQuote, job: Job): void {
  if (getExtraQuoteStatus(quote, job) !== 'sent')
    throw new DomainError('payments.errors.quoteClosed');
}

async function assertPayOnDayAllowed({ db }: UserContext, shopId: string): Promise<void> {
  const shop = await requireDocument(getReference(db, SHOPS_PATH, shopId));
  if (!shop.payOnDayAllowed) throw new DomainError('payments.errors.cardRequired');
}

function bookExtraWork(
  context: UserContext,
  { jobId, id }: ExtraQuote,
  paymentMode: PaymentMode,
): Promise<void> {
  const { db } = context;
  return runTransactionWithNotices(context, async (transaction, addNotice) => {
    const quoteReference = getReference(db, getExtraQuotesPath(jobId), id);
    const quote = await requireDocument(quoteReference, transaction);
    if (quote.status === 'accepted') return;
    const job = await requireDocument(getReference(db, JOBS_PATH, jobId), transaction);
    assertQuoteOpen(quote, job);
    const { linkedJobId, title, description, priceCents, durationMin, guaranteeMonths } = quote;
    const terms = { title, description, priceCents, durationMin, guaranteeMonths };
    await createLinkedJob(context, transaction, job, { ...terms, id: linkedJobId, paymentMode });
    transaction.update(quoteReference, { status: 'accepted' });
    addNotice(createAnswerEvent(job, quote, 'accepted'));
  });
}

/** Books the quote as a linked job with its own price. A null `card` means paying on the day. */
export async function acceptExtraWork(
  context: UserContext,
  { jobId, quoteId, card }: HandlerInput<'acceptExtraWork'>,
): Promise<HandlerOutput<'acceptExtraWork'>> {
  const job = await requireCustomerJob(context, jobId);
  const quote = await requireDocument(getReference(context.db, getExtraQuotesPath(jobId), quoteId));
  if (quote.status === 'accepted') return {};
  assertQuoteOpen(quote, job);

  const { shopId } = job;
  if (card) {
    const hold = { jobId: quote.linkedJobId, shopId, amountCents: quote.priceCents, card };
    await bookWithCardHold(context, hold, () => bookExtraWork(context, quote, 'in_app'));
  } else {
    await assertPayOnDayAllowed(context, shopId);
    await bookExtraWork(context, quote, 'on_day');
  }
  return {};
}
