import { DomainError } from '@/domain/common/domain-error';
import { getExtraQuotesPath } from '@/domain/extra-work/extra-quote';
import type { Job } from '@/domain/jobs/job';
import type { MemberContext, UserContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireCustomerJob, requireShopJob } from '../jobs/job-access';
import { runTransactionWithNotices } from '../notices/pending-notices';
import { createAnswerEvent } from './answer-event';

function closeQuote(
  context: UserContext,
  job: Job,
  quoteId: string,
  status: 'declined' | 'withdrawn',
): Promise<void> {
  const reference = getReference(context.db, getExtraQuotesPath(job.id), quoteId);
  return runTransactionWithNotices(context, async (transaction, addNotice) => {
    const quote = await requireDocument(reference, transaction);
    if (quote.status === status) return;
    if (quote.status !== 'sent') throw new DomainError('payments.errors.quoteClosed');
    transaction.update(reference, { status });
    if (status === 'declined') addNotice(createAnswerEvent(job, quote, status));
  });
}

export async function declineExtraWork(
  context: UserContext,
  { jobId, quoteId }: HandlerInput<'declineExtraWork'>,
): Promise<HandlerOutput<'declineExtraWork'>> {
  await closeQuote(context, await requireCustomerJob(context, jobId), quoteId, 'declined');
  return {};
}

export async function withdrawExtraWork(
  context: MemberContext,
  { jobId, quoteId }: HandlerInput<'withdrawExtraWork'>,
): Promise<HandlerOutput<'withdrawExtraWork'>> {
  await closeQuote(context, await requireShopJob(context, jobId), quoteId, 'withdrawn');
  return {};
}
