import type { Block } from '@/domain/moderation/block';
import { queryShopBlocks, queryUserBlocks } from '@/domain/moderation/queries';
import { useProfile } from '@/src/auth/useSession';
import { combineLoadStatus, type Loadable } from '@/src/hooks/loadable';
import { useLiveQuery } from '@/src/hooks/useLive';

/** Listens to the blocks made by the user and by their shop. */
export function useBlocks(): Loadable<Block[]> {
  const { id, shopId } = useProfile();
  const userBlocks = useLiveQuery(queryUserBlocks(id));
  const shopBlocks = useLiveQuery(shopId ? queryShopBlocks(shopId) : null);
  if (!shopId) return userBlocks;
  return {
    data: userBlocks.data && shopBlocks.data && [...userBlocks.data, ...shopBlocks.data],
    ...combineLoadStatus([userBlocks, shopBlocks]),
  };
}
