import type { Transaction } from 'firebase-admin/firestore';
import {
  parseRequestThreadId,
  THREADS_PATH,
  type Thread,
  type ThreadSubject,
} from '@/domain/chat/thread';
import { DomainError } from '@/domain/common/domain-error';
import { JOBS_PATH } from '@/domain/jobs/job';
import type { Member } from '@/domain/members/member';
import { getLeadsPath } from '@/domain/requests/lead';
import { REQUESTS_PATH } from '@/domain/requests/request';
import { SHOPS_PATH } from '@/domain/shops/shop';
import type { UserContext } from '../core/context';
import { findDocument, getReference, requireDocument } from '../core/database';
import { findMember } from '../members/find-member';
import { getJobThreadSubject } from './job-thread';

interface ThreadAccess {
  thread: Thread;
  isStored: boolean;
  /** The caller's membership of the thread's shop. */
  member: Member | null;
}

/** A request has a thread with each shop that got it as a lead. */
async function readThreadSubject({ db }: UserContext, threadId: string): Promise<ThreadSubject> {
  const ids = parseRequestThreadId(threadId);
  if (!ids)
    return getJobThreadSubject(await requireDocument(getReference(db, JOBS_PATH, threadId)));
  const [request, lead, shop] = await Promise.all([
    requireDocument(getReference(db, REQUESTS_PATH, ids.requestId)),
    requireDocument(getReference(db, getLeadsPath(ids.shopId), ids.requestId)),
    requireDocument(getReference(db, SHOPS_PATH, ids.shopId)),
  ]);
  return {
    ...ids,
    id: threadId,
    customerId: request.customerId,
    customerName: lead.customerFirstName,
    shopName: shop.name,
    category: request.category,
    jobId: null,
  };
}

/** Reads a thread, or builds it if it is not stored yet. Throws unless the caller takes part in it. */
export async function requireThreadAccess(
  context: UserContext,
  threadId: string,
  transaction?: Transaction,
): Promise<ThreadAccess> {
  const { db, uid } = context;
  const storedThread = await findDocument(getReference(db, THREADS_PATH, threadId), transaction);
  const thread = storedThread ?? (await readThreadSubject(context, threadId));
  const member = await findMember(db, thread.shopId, uid);
  const isParticipant = thread.customerId === uid || member !== null;
  // A job that came from a request has that request's thread, and none under its own ID.
  if (!isParticipant || thread.id !== threadId) throw new DomainError('common.errors.notFound');
  return { thread, isStored: storedThread !== null, member };
}
