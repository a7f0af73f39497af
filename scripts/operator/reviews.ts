import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import {
  getRemovedReviewsPath,
  getReviewsPath,
  removeRating,
  type Review,
} from '@/domain/reviews/review';
import { SHOPS_PATH } from '@/domain/shops/shop';
import { findDocument, getReference, requireDocument } from '@/functions/core/database';
import type { OperatorContext } from './commands';

async function requireReview(
  reference: DocumentReference<Review>,
  transaction?: Transaction,
): Promise<Review> {
  const review = await findDocument(reference, transaction);
  if (!review) throw new Error(`No review has the path "${reference.path}".`);
  return review;
}

/** Deletes a review with its reply, and takes its stars out of the shop's rating. */
export function removeReview(
  { db, getNow }: OperatorContext,
  shopId: string,
  reviewId: string,
): Promise<object> {
  const reviewReference = getReference(db, getReviewsPath(shopId), reviewId);
  const shopReference = getReference(db, SHOPS_PATH, shopId);
  return db.runTransaction(async (transaction) => {
    const removedReview = await requireReview(reviewReference, transaction);
    const shop = await requireDocument(shopReference, transaction);
    transaction.delete(reviewReference);
    transaction.set(getReference(db, getRemovedReviewsPath(shopId), reviewId), {
      removedAt: getNow(),
    });
    transaction.update(shopReference, removeRating(shop, removedReview.rating));
    return { removedReview };
  });
}

export async function removeReply(
  { db }: OperatorContext,
  shopId: string,
  reviewId: string,
): Promise<object> {
  const reference = getReference(db, getReviewsPath(shopId), reviewId);
  const { reply } = await requireReview(reference);
  await reference.update({ reply: null });
  return { removedReply: reply };
}
