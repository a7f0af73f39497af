import { PROFILES_PATH } from '@/domain/account/profile';
import { DomainError } from '@/domain/common/domain-error';
import { MAX_MEMBERS } from '@/domain/members/member';
import { queryMembers } from '@/domain/members/queries';
import { SHOPS_PATH } from '@/domain/shops/shop';
import { syncClaims } from '../account/claims';
import type { UserContext } from '../core/context';
import { findDocument, getReference, requireDocument, runQuery } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { consumeRateLimit, type RateLimit } from '../core/rate-limit';
import { addMember } from './add-member';
import { getInviteReference } from './invites';

const ATTEMPTS_PER_USER: RateLimit = { name: 'inviteAttemptsPerUser', maxPerHour: 10 };
// Accounts are free to make, so guesses are also counted by address. A whole crew may share one.
const ATTEMPTS_PER_ADDRESS: RateLimit = { name: 'inviteAttemptsPerAddress', maxPerHour: 60 };

export async function joinShop(
  context: UserContext,
  { code }: HandlerInput<'joinShop'>,
): Promise<HandlerOutput<'joinShop'>> {
  const { db, uid } = context;
  await consumeRateLimit(context, ATTEMPTS_PER_USER, uid);
  await consumeRateLimit(context, ATTEMPTS_PER_ADDRESS, context.ipAddress);
  const inviteReference = getInviteReference(context, code);

  const shopName = await db.runTransaction(async (transaction) => {
    const invite = await findDocument(inviteReference, transaction);
    if (!invite) throw new DomainError('office.errors.inviteInvalid');
    const shop = await requireDocument(getReference(db, SHOPS_PATH, invite.shopId), transaction);
    const profile = await requireDocument(getReference(db, PROFILES_PATH, uid), transaction);
    if (profile.shopId === shop.id) return shop.name;
    if (invite.expiresAt <= context.getNow()) throw new DomainError('office.errors.inviteInvalid');

    const members = await runQuery(db, queryMembers(shop.id), transaction);
    if (members.length >= MAX_MEMBERS)
      throw new DomainError('office.errors.tooManyMembers', { limit: MAX_MEMBERS });
    addMember(context, transaction, profile, { shopId: shop.id, role: 'fitter' });
    transaction.update(inviteReference, { expiresAt: 0 });
    return shop.name;
  });
  await syncClaims(context, uid);
  return { shopName };
}
