import { PROFILES_PATH } from '@/domain/account/profile';
import { getMembersPath } from '@/domain/members/member';
import type { UserContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import type { HandlerOutput } from '../core/handlers';
import { syncClaims } from './claims';

/** Updates the copies of the caller's profile: the token's claims and the name in their shop. */
export async function syncAccount(context: UserContext): Promise<HandlerOutput<'syncAccount'>> {
  const { db, uid } = context;
  const { shopId, name } = await requireDocument(getReference(db, PROFILES_PATH, uid));
  await syncClaims(context, uid);
  if (shopId) await getReference(db, getMembersPath(shopId), uid).update({ name });
  return {};
}
