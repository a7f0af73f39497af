import type { Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@/domain/common/domain-error';
import { MAX_OPEN_REQUESTS } from '@/domain/common/limits';
import { queryOpenRequests } from '@/domain/requests/queries';
import { isRequestLive } from '@/domain/requests/request-state';
import type { UserContext } from '../core/context';
import { runQuery } from '../core/database';

/** Throws unless the caller may open one more request. */
export async function checkOpenRequestLimit(
  { db, uid, getNow }: UserContext,
  transaction: Transaction,
): Promise<void> {
  const requests = await runQuery(db, queryOpenRequests(uid), transaction);
  if (requests.filter((request) => isRequestLive(request, getNow())).length >= MAX_OPEN_REQUESTS) {
    throw new DomainError('requests.errors.tooManyOpen', { limit: MAX_OPEN_REQUESTS });
  }
}
