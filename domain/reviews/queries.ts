import type { QuerySpec } from '../common/collections';
import { getReviewsPath, type Review } from './review';

/** Newest first. */
export function queryReviews(shopId: string, limit: number): QuerySpec<Review> {
  return { path: getReviewsPath(shopId), orderBy: [['createdAt', 'desc']], limit };
}
