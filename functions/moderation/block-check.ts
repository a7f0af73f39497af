import { DomainError } from '@/domain/common/domain-error';
import { queryBlocksInvolvingUser } from '@/domain/moderation/queries';
import type { ServerContext } from '../core/context';
import { runQuery } from '../core/database';

/** Returns the shops that the customer blocked and those that blocked the customer. */
export async function listBlockedShopIds(
  { db }: ServerContext,
  customerId: string,
): Promise<Set<string>> {
  const blocks = await runQuery(db, queryBlocksInvolvingUser(customerId));
  const parties = blocks.flatMap(({ owner, target }) => [owner, target]);
  return new Set(parties.filter(({ type }) => type === 'shop').map(({ id }) => id));
}

export async function requireNotBlocked(
  context: ServerContext,
  customerId: string,
  shopId: string,
): Promise<void> {
  const blockedShopIds = await listBlockedShopIds(context, customerId);
  if (blockedShopIds.has(shopId)) throw new DomainError('chat.errors.blocked');
}
