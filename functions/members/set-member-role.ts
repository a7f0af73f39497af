import { PROFILES_PATH } from '@/domain/account/profile';
import { getMembersPath } from '@/domain/members/member';
import { resolveNextOwnerId } from '@/domain/members/ownership';
import { queryMembers } from '@/domain/members/queries';
import { SHOPS_PATH } from '@/domain/shops/shop';
import { syncClaims } from '../account/claims';
import type { MemberContext } from '../core/context';
import { getReference, requireDocument, runQuery } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';

export async function setMemberRole(
  context: MemberContext,
  { uid, role }: HandlerInput<'setMemberRole'>,
): Promise<HandlerOutput<'setMemberRole'>> {
  const { db, shopId } = context;
  const shopReference = getReference(db, SHOPS_PATH, shopId);
  const memberReference = getReference(db, getMembersPath(shopId), uid);
  await db.runTransaction(async (transaction) => {
    await requireDocument(memberReference, transaction);
    if (role === 'fitter') {
      const { ownerId } = await requireDocument(shopReference, transaction);
      const members = await runQuery(db, queryMembers(shopId), transaction);
      transaction.update(shopReference, {
        ownerId: resolveNextOwnerId({ members, ownerId, callerId: context.uid, memberId: uid }),
      });
    }
    transaction.update(memberReference, { role });
    transaction.update(getReference(db, PROFILES_PATH, uid), { role });
  });
  await syncClaims(context, uid);
  return {};
}
