import type { Transaction } from 'firebase-admin/firestore';
import { PROFILES_PATH, type Profile } from '@/domain/account/profile';
import { DomainError } from '@/domain/common/domain-error';
import { getMembersPath, type Member } from '@/domain/members/member';
import { getRemovalsPath } from '@/domain/members/removal';
import type { ServerContext } from '../core/context';
import { getReference } from '../core/database';

/** Writes the membership and the profile's copy of it. Call `syncClaims` after the commit. */
export function addMember(
  { db, getNow }: ServerContext,
  transaction: Transaction,
  profile: Profile,
  { shopId, role }: Pick<Member, 'shopId' | 'role'>,
): void {
  if (profile.shopId) throw new DomainError('office.errors.alreadyInShop');
  const { id, name } = profile;
  transaction.set(getReference(db, getMembersPath(shopId), id), {
    id,
    shopId,
    name,
    role,
    joinedAt: getNow(),
  });
  transaction.update(getReference(db, PROFILES_PATH, id), { shopId, role });
  transaction.delete(getReference(db, getRemovalsPath(shopId), id));
}
