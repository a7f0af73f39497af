import { getMessagesPath, THREADS_PATH, type Thread } from '@/domain/chat/thread';
import type { Job } from '@/domain/jobs/job';
import { getBlocksPath } from '@/domain/moderation/block';
import { queryBlocksInvolvingUser } from '@/domain/moderation/queries';
import { queryThreadNotices } from '@/domain/notices/queries';
import {
  ANONYMOUS_LEAD_FIELDS,
  ANONYMOUS_REVIEW_FIELDS,
  closeThread,
} from '@/domain/privacy/anonymize';
import { queryAllRequests, queryAllThreads } from '@/domain/privacy/queries';
import type { Request } from '@/domain/requests/request';
import { getReviewsPath } from '@/domain/reviews/review';
import type { UserContext } from '../core/context';
import { buildQuery, getReference, runQuery } from '../core/database';
import { cancelRequest } from '../requests/cancel-request';
import { findLeads, getLeadReference, getRequestReference } from '../requests/references';
import { anonymizeJob } from './anonymize-job';
import { deleteSubcollections } from './delete-subcollections';
import { listAllRecords, listJobReviews } from './list-records';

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
async function eraseThread({ db }: UserContext, thread: Thread): Promise<void> {
  await getReference(db, THREADS_PATH, thread.id).set(closeThread(thread));
  await db.recursiveDelete(db.collection(getMessagesPath(thread.id)));
  const notices = await buildQuery(db, queryThreadNotices(thread.id)).get();
  await Promise.all(notices.docs.map(({ ref }) => ref.delete()));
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
  await Promise.all(threads.map((thread) => eraseThread(context, thread)));
  await Promise.all(jobs.map((job) => anonymizeJob(context, job)));
  await anonymizeReviews(context, jobs);
  await eraseBlocks(context);
}
