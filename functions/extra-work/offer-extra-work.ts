import { DomainError } from '@/domain/common/domain-error';
import { getExtraQuotesPath, MAX_EXTRA_QUOTES } from '@/domain/extra-work/extra-quote';
import { queryExtraQuotes } from '@/domain/extra-work/queries';
import { JOBS_PATH } from '@/domain/jobs/job';
import { isJobActive } from '@/domain/jobs/job-work';
import { getPhotosPath } from '@/domain/photos/photo';
import type { MemberContext } from '../core/context';
import { findDocument, getReference, runQuery } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { deriveId } from '../core/hash';
import { requireShopJob } from '../jobs/job-access';
import { runTransactionWithNotices } from '../notices/pending-notices';

export async function offerExtraWork(
  context: MemberContext,
  { jobId, quoteId, photoIds, ...terms }: HandlerInput<'offerExtraWork'>,
): Promise<HandlerOutput<'offerExtraWork'>> {
  const { db } = context;
  const job = await requireShopJob(context, jobId);
  if (!isJobActive(job)) throw new DomainError('payments.errors.visitOver');

  await runTransactionWithNotices(context, async (transaction, addNotice) => {
    const reference = getReference(db, getExtraQuotesPath(jobId), quoteId);
    const earlierQuote = await findDocument(reference, transaction);
    if (earlierQuote?.priceCents === terms.priceCents) return;
    if (earlierQuote) throw new DomainError('payments.errors.quoteAlreadySent');
    const quotes = await runQuery(db, queryExtraQuotes(jobId), transaction);
    if (quotes.length >= MAX_EXTRA_QUOTES) {
      throw new DomainError('payments.errors.tooManyQuotes', { limit: MAX_EXTRA_QUOTES });
    }
    transaction.create(reference, {
      ...terms,
      id: quoteId,
      jobId,
      photoUrls: photoIds.map((id) => `${getPhotosPath(`${JOBS_PATH}/${jobId}`)}/${id}`),
      status: 'sent',
      linkedJobId: deriveId(context, 'extraWork', jobId, quoteId),
      createdAt: context.getNow(),
    });
    addNotice({ kind: 'extra_work_offered', job, key: quoteId, amountCents: terms.priceCents });
  });
  return {};
}
