import { THREADS_PATH, type Thread } from '@/domain/chat/thread';
import { MAX_IN_FILTER_VALUES } from '@/domain/common/collections';
import type { Job } from '@/domain/jobs/job';
import { getBlocksPath } from '@/domain/moderation/block';
import { queryBlocksInvolvingUser } from '@/domain/moderation/queries';
import { queryThreadNotices } from '@/domain/notices/queries';
import {
  ANONYMOUS_LEAD_FIELDS,
  ANONYMOUS_REVIEW_FIELDS,
  closeThread,
} from '@/domain/privacy/anonymize';
import { queryAllMessages, queryAllRequests, queryAllThreads } from '@/domain/privacy/queries';
import type { Request } from '@/domain/requests/request';
import { getReviewsPath } from '@/domain/reviews/review';
import type { UserContext } from '../core/context';
import { deleteQueryResults, getReference, runQuery } from '../core/database';
import { cancelRequest } from '../requests/cancel-request';
import { findLeads, getLeadReference, getRequestReference } from '../requests/references';
import { anonymizeJobs } from './anonymize-jobs';
import { deleteSubcollections } from './delete-subcollections';
import { listAllRecords, listJobReviews } from './list-records';

function splitForInFilter<T>(items: T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_IN_FILTER_VALUES) }, (_, index) =>
    items.slice(index * MAX_IN_FILTER_VALUES, (index + 1) * MAX_IN_FILTER_VALUES),
  );
}

async function eraseRequest(
  context: UserContext,
  { id, closedAt, shopIds }: Request,
): Promise<void> {
  const { db } = context;
  if (closedAt === null) await cancelRequest(context, { requestId: id });
  await db.runTransaction(async (transaction) => {
    for (const { shopId } of await findLeads(db, id, shopIds, transaction)) {
      transaction.update(getLeadReference(db, id, shopId), ANONYMOUS_LEAD_FIELDS);
    }
  });
  const reference = getRequestReference(db, id);
  await deleteSubcollections(reference);
  await reference.delete();
}

/** Both sides' messages go, as either can hold the customer's number or address. */
async function eraseThreads({ db }: UserContext, threads: Thread[]): Promise<void> {
  const batch = db.batch();
  for (const thread of threads)
    batch.set(getReference(db, THREADS_PATH, thread.id), closeThread(thread));
  await batch.commit();
  const threadIds = threads.map(({ id }) => id);
  await Promise.all(threadIds.map((id) => deleteQueryResults(db, queryAllMessages(id))));
  await deleteQueryResults(db, queryThreadNotices(threadIds));
}

async function anonymizeReviews({ db }: UserContext, jobs: Job[]): Promise<void> {
  const reviews = await listJobReviews(db, jobs);
  await Promise.all(
    reviews.map(({ id, shopId }) =>
      getReference(db, getReviewsPath(shopId), id).update(ANONYMOUS_REVIEW_FIELDS),
    ),
  );
}

async function eraseBlocks({ db, uid }: UserContext): Promise<void> {
  const blocks = await runQuery(db, queryBlocksInvolvingUser(uid));
  await Promise.all(
    blocks.map(({ owner, id }) => getReference(db, getBlocksPath(owner), id).delete()),
  );
}

/** Removes the caller from every record outside their own profile. Each step is safe to repeat. */
export async function eraseCustomerData(context: UserContext, jobs: Job[]): Promise<void> {
  const { db, uid } = context;
  const requests = await listAllRecords(db, queryAllRequests(uid));
  await Promise.all(requests.map((request) => eraseRequest(context, request)));
  const threads = await listAllRecords(db, queryAllThreads(uid));
  for (const group of splitForInFilter(threads)) await eraseThreads(context, group);
  const jobIds = jobs.map(({ id }) => id);
  for (const group of splitForInFilter(jobIds)) await anonymizeJobs(context, group);
  await anonymizeReviews(context, jobs);
  await eraseBlocks(context);
}
