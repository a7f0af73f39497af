import { z } from 'zod';
import type { CollectionPath } from '../common/collections';
import { messageSchema, optionalMessageSchema } from '../common/schemas';
import type { Instant } from '../common/time';
import type { Job } from '../jobs/job';
import type { RequestCategory } from '../requests/categories';
import type { Shop } from '../shops/shop';

export const RATINGS = [1, 2, 3, 4, 5] as const;

/** Every signed-in user reads reviews, so their text is masked. */
export interface Review {
  /** Equal to the job's ID, which allows one review for each job. */
  id: string;
  shopId: string;
  shopName: string;
  /** Null once the account is deleted. */
  author: { id: string; firstName: string } | null;
  category: RequestCategory;
  rating: number;
  text: string;
  reply: { text: string; at: Instant } | null;
  createdAt: Instant;
}

export const reviewFormSchema = z.object({
  rating: z.number().int().min(1).max(RATINGS.length),
  text: optionalMessageSchema,
});

export const replyFormSchema = z.object({ text: messageSchema });

export function getReviewsPath(shopId: string): CollectionPath<Review> {
  return `shops/${shopId}/reviews`;
}

/** A server-only marker for each review that the operator removed, so that it cannot be posted again. */
export function getRemovedReviewsPath(shopId: string): CollectionPath<{ removedAt: Instant }> {
  return `shops/${shopId}/removedReviews`;
}

/** Extra work belongs to its visit's review, so that a shop cannot multiply its reviews with it. */
export function isJobReviewable(job: Pick<Job, 'status' | 'parentJobId'>): boolean {
  return job.status === 'completed' && job.parentJobId === null;
}

type ShopRating = Pick<Shop, 'rating' | 'ratingCount'>;

function changeRating(shop: ShopRating, rating: number, countDelta: 1 | -1): ShopRating {
  // The sum is an integer, so rounding it removes the error of the stored mean.
  const ratingSum = Math.round(shop.rating * shop.ratingCount) + countDelta * rating;
  const ratingCount = shop.ratingCount + countDelta;
  return { rating: ratingCount === 0 ? 0 : ratingSum / ratingCount, ratingCount };
}

export function addRating(shop: ShopRating, rating: number): ShopRating {
  return changeRating(shop, rating, 1);
}

export function removeRating(shop: ShopRating, rating: number): ShopRating {
  return changeRating(shop, rating, -1);
}
