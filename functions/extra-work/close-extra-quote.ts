import { DomainError } from '@/domain/common/domain-error';
import { getExtraQuotesPath, type ExtraQuote } from '@/domain/extra-work/extra-quote';
import type { MemberContext, UserContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireCustomerJob, requireShopJob } from '../jobs/job-access';
import { sendAnswerNotice } from './send-answer-notice';

function closeQuote(
  { db }: UserContext,
  { jobId, quoteId }: { jobId: string; quoteId: string },
  status: 'declined' | 'withdrawn',
): Promise<ExtraQuote> {
  return db.runTransaction(async (transaction) => {
    const reference = getReference(db, getExtraQuotesPath(jobId), quoteId);
    const quote = await requireDocument(reference, transaction);
    if (quote.status === 'sent') transaction.update(reference, { status });
    else if (quote.status !== status) throw new DomainError('payments.errors.quoteClosed');
    return quote;
  });
}

export async function declineExtraWork(
  context: UserContext,
  input: HandlerInput<'declineExtraWork'>,
): Promise<HandlerOutput<'declineExtraWork'>> {
  const job = await requireCustomerJob(context, input.jobId);
  const quote = await closeQuote(context, input, 'declined');
  await sendAnswerNotice(context, { job, quote, isAccepted: false });
  return {};
}

export async function withdrawExtraWork(
  context: MemberContext,
  input: HandlerInput<'withdrawExtraWork'>,
): Promise<HandlerOutput<'withdrawExtraWork'>> {
  await requireShopJob(context, input.jobId);
  await closeQuote(context, input, 'withdrawn');
  return {};
}
