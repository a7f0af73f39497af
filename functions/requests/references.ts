import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@/domain/common/domain-error';
import { getLeadsPath, type Lead } from '@/domain/requests/lead';
import { getQuotesPath, type Quote } from '@/domain/requests/quote';
import { REQUESTS_PATH, type Request } from '@/domain/requests/request';
import { findDocuments, getReference, requireDocument } from '../core/database';

export function getRequestReference(db: Firestore, requestId: string): DocumentReference<Request> {
  return getReference(db, REQUESTS_PATH, requestId);
}

export function getLeadReference(
  db: Firestore,
  requestId: string,
  shopId: string,
): DocumentReference<Lead> {
  return getReference(db, getLeadsPath(shopId), requestId);
}

export function getQuoteReference(
  db: Firestore,
  requestId: string,
  shopId: string,
): DocumentReference<Quote> {
  return getReference(db, getQuotesPath(requestId), shopId);
}

/** Another customer's request is reported as missing. */
export async function requireOwnRequest(
  db: Firestore,
  { requestId, customerId }: { requestId: string; customerId: string },
  transaction?: Transaction,
): Promise<Request> {
  const request = await requireDocument(getRequestReference(db, requestId), transaction);
  if (request.customerId !== customerId) throw new DomainError('common.errors.notFound');
  return request;
}

/** Reads the leads that exist for `requestId` among `shopIds`. */
export async function findLeads(
  db: Firestore,
  requestId: string,
  shopIds: string[],
  transaction: Transaction,
): Promise<Lead[]> {
  const references = shopIds.map((shopId) => getLeadReference(db, requestId, shopId));
  return (await findDocuments(references, transaction)).filter((lead) => lead !== null);
}
