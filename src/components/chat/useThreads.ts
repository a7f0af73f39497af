import {
  queryCustomerThreads,
  queryCustomerUnreadThreads,
  queryShopThreads,
  queryShopUnreadThreads,
} from '@/domain/chat/queries';
import { getUnreadCount, type ChatSide, type Thread } from '@/domain/chat/thread';
import { useProfile } from '@/src/auth/useSession';
import { useLiveQuery, type LiveList } from '@/src/hooks/useLive';
import { usePreferences } from '@/src/services/preferences';

/** Returns the user's shop ID on the Fitter side of the app, and null on the Customer side. */
function useActiveShopId(): string | null {
  const { shopId } = useProfile();
  return usePreferences(({ mode }) => (mode === 'fitter' ? shopId : null));
}

export function useThreads(): LiveList<Thread> & { side: ChatSide } {
  const { id } = useProfile();
  const shopId = useActiveShopId();
  const threads = useLiveQuery(shopId ? queryShopThreads(shopId) : queryCustomerThreads(id));
  return { ...threads, side: shopId ? 'shop' : 'customer' };
}

/** Counts the unread messages of one thread or of all. Every caller shares one Firestore query. */
export function useUnreadMessageCount(threadId?: string): number {
  const { id } = useProfile();
  const shopId = useActiveShopId();
  const { data: threads = [] } = useLiveQuery(
    shopId ? queryShopUnreadThreads(shopId) : queryCustomerUnreadThreads(id),
  );
  return threads
    .filter((thread) => threadId === undefined || thread.id === threadId)
    .reduce((sum, thread) => sum + getUnreadCount(thread, shopId ? 'shop' : 'customer'), 0);
}
