import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { getChatSide, getUnreadCount, THREADS_PATH, type Thread } from '@/domain/chat/thread';
import { callServer } from '@/src/api/call-server';
import { useProfile } from '@/src/auth/useSession';
import type { Loadable } from '@/src/hooks/loadable';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { useIsAppActive } from '@/src/hooks/useIsAppActive';
import { useLiveDocument } from '@/src/hooks/useLive';
import { useNetwork } from '@/src/services/network';

/** Listens to a thread, and has the server create it on first use. */
export function useThread(threadId: string): Loadable<Thread> {
  const thread = useLiveDocument(THREADS_PATH, threadId);
  const isMissing = thread.data === null;
  const creation = useCallQuery('openThread', isMissing ? { threadId } : null);
  return { ...(isMissing ? creation : thread), data: thread.data ?? undefined };
}

function useOwnUnreadCount(thread: Thread | undefined): number {
  const { id, shopId } = useProfile();
  if (!thread) return 0;
  // A member who wrote to their own shop as a customer reads for both sides.
  const shopCount = thread.shopId === shopId ? getUnreadCount(thread, 'shop') : 0;
  return Math.max(getUnreadCount(thread, getChatSide(thread, id)), shopCount);
}

/** Marks the thread as read for as long as it is on screen. */
export function useSeenThread(thread: Thread | undefined): void {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { isOnline } = useNetwork();
  const shouldMark = useOwnUnreadCount(thread) > 0 && isFocused && isAppActive && isOnline;
  const threadId = thread?.id;
  const messageCount = thread?.messageCount;

  useEffect(() => {
    // After a failure the thread just stays unread until the next message or visit.
    if (threadId && shouldMark) callServer('markThreadRead', { threadId }).catch(() => {});
  }, [threadId, shouldMark, messageCount]);
}
