import { getMaskedFirstName, maskContacts } from '@/domain/chat/mask-contacts';
import { DomainError } from '@/domain/common/domain-error';
import type { Job } from '@/domain/jobs/job';
import {
  addRating,
  getRemovedReviewsPath,
  getReviewsPath,
  isJobReviewable,
  type Review,
} from '@/domain/reviews/review';
import { SHOPS_PATH } from '@/domain/shops/shop';
import type { UserContext } from '../core/context';
import { findDocument, getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireCustomerJob } from '../jobs/job-access';
import { findMember, findRemoval } from '../members/find-member';
import { runTransactionWithNotices } from '../notices/pending-notices';

async function requireReviewableJob(context: UserContext, jobId: string): Promise<Job> {
  const { db, uid } = context;
  const job = await requireCustomerJob(context, jobId);
  if (!isJobReviewable(job)) throw new DomainError('reviews.errors.notReviewable');
  // The removal counts too, or a member could leave, review and rejoin.
  const [member, removal] = await Promise.all([
    findMember(db, job.shopId, uid),
    findRemoval(db, job.shopId, uid),
  ]);
  if (member || removal || job.fitterId === uid) throw new DomainError('reviews.errors.ownShop');
  return job;
}

export async function submitReview(
  context: UserContext,
  { jobId, rating, text }: HandlerInput<'submitReview'>,
): Promise<HandlerOutput<'submitReview'>> {
  const { db, uid } = context;
  const job = await requireReviewableJob(context, jobId);
  const review: Review = {
    id: jobId,
    shopId: job.shopId,
    shopName: job.shopName,
    author: { id: uid, firstName: getMaskedFirstName(job.customer.name) },
    category: job.category,
    rating,
    text: maskContacts(text),
    reply: null,
    createdAt: context.getNow(),
  };
  const reviewReference = getReference(db, getReviewsPath(job.shopId), jobId);
  const shopReference = getReference(db, SHOPS_PATH, job.shopId);
  await runTransactionWithNotices(context, async (transaction, addNotice) => {
    const storedReview = await findDocument(reviewReference, transaction);
    if (storedReview?.rating === review.rating && storedReview.text === review.text) return;
    const removal = await findDocument(
      getReference(db, getRemovedReviewsPath(job.shopId), jobId),
      transaction,
    );
    if (storedReview || removal) throw new DomainError('reviews.errors.alreadyReviewed');
    const shop = await requireDocument(shopReference, transaction);
    transaction.create(reviewReference, review);
    transaction.update(shopReference, addRating(shop, rating));
    addNotice({ kind: 'new_review', job, rating });
  });
  return {};
}
