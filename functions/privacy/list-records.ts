import type { Firestore } from 'firebase-admin/firestore';
import type { QuerySpec } from '@/domain/common/collections';
import type { Job } from '@/domain/jobs/job';
import { getReviewsPath, isJobReviewable, type Review } from '@/domain/reviews/review';
import { findDocuments, getReference, runQuery } from '../core/database';

/** Reads every page of a query from domain/privacy/queries. */
export async function listAllRecords<T extends { id: string }>(
  db: Firestore,
  queryPage: (ownerId: string, afterId: string) => QuerySpec<T>,
  ownerId: string,
): Promise<T[]> {
  const records: T[] = [];
  for (;;) {
    const spec = queryPage(ownerId, records.at(-1)?.id ?? '');
    const page = await runQuery(db, spec);
    records.push(...page);
    if (page.length < spec.limit) return records;
  }
}

export async function listJobReviews(db: Firestore, jobs: Job[]): Promise<Review[]> {
  const references = jobs
    .filter(isJobReviewable)
    .map(({ id, shopId }) => getReference(db, getReviewsPath(shopId), id));
  return (await findDocuments(references)).filter((review) => review !== null);
}
