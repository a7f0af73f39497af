import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getMembersPath, type Member } from '@/domain/members/member';
import { getRemovalsPath, type Removal } from '@/domain/members/removal';
import { findDocument, getReference } from '../core/database';

export function findMember(
  db: Firestore,
  shopId: string,
  uid: string,
  transaction?: Transaction,
): Promise<Member | null> {
  return findDocument(getReference(db, getMembersPath(shopId), uid), transaction);
}

export function findRemoval(db: Firestore, shopId: string, uid: string): Promise<Removal | null> {
  return findDocument(getReference(db, getRemovalsPath(shopId), uid));
}
