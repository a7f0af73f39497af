import { maskContacts } from '@/domain/chat/mask-contacts';
import { JOBS_PATH } from '@/domain/jobs/job';
import { getReviewsPath } from '@/domain/reviews/review';
import type { MemberContext } from '../core/context';
import { findDocument, getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { runTransactionWithNotices } from '../notices/pending-notices';

/** Sets or replaces the shop's public reply. It is masked, so it cannot publish the driver's number. */
export async function replyToReview(
  context: MemberContext,
  { jobId, text }: HandlerInput<'replyToReview'>,
): Promise<HandlerOutput<'replyToReview'>> {
  const { db, shopId } = context;
  const reference = getReference(db, getReviewsPath(shopId), jobId);
  const job = await findDocument(getReference(db, JOBS_PATH, jobId));
  await runTransactionWithNotices(context, async (transaction, addNotice) => {
    const review = await requireDocument(reference, transaction);
    transaction.update(reference, { reply: { text: maskContacts(text), at: context.getNow() } });
    if (job && review.author) addNotice({ kind: 'review_reply', job });
  });
  return {};
}
