import type { Firestore } from 'firebase-admin/firestore';
import type { QuerySpec } from '@/domain/common/collections';
import type { Job } from '@/domain/jobs/job';
import { getReviewsPath, isJobReviewable, type Review } from '@/domain/reviews/review';
import { findDocuments, generatePages, getReference } from '../core/database';

/** An export or a deletion must reach every record, so this reads past the limit of `spec`. */
export async function listAllRecords<T>(db: Firestore, spec: QuerySpec<T>): Promise<T[]> {
  const records: T[] = [];
  for await (const page of generatePages(db, spec)) records.push(...page);
  return records;
}

export async function listJobReviews(db: Firestore, jobs: Job[]): Promise<Review[]> {
  const references = jobs
    .filter(isJobReviewable)
    .map(({ id, shopId }) => getReference(db, getReviewsPath(shopId), id));
  return (await findDocuments(references)).filter((review) => review !== null);
}
