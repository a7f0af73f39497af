import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { MESSAGES_PAGE_SIZE, queryMessagesAfter, queryMessagesBefore } from '@/domain/chat/queries';
import type { ChatMessage, Thread } from '@/domain/chat/thread';
import { fetchQuery } from '@/src/api/documents';
import { useLiveQuery, type LiveList } from '@/src/hooks/useLive';

/** Returns how many messages precede the page that was the last when `thread` first loaded. */
function useOlderMessageCount(thread: Thread | undefined): number | null {
  const [olderCount, setOlderCount] = useState<number | null>(null);
  if (thread && olderCount === null) {
    setOlderCount(Math.max(0, (thread.messageCount ?? 0) - MESSAGES_PAGE_SIZE));
  }
  return olderCount;
}

/**
 * Returns a thread's messages, oldest first. Messages never change, so only the last page is
 * live, and `loadMore` reads each older page once. `threadId` must not change.
 */
export function useMessages(threadId: string, thread: Thread | undefined): LiveList<ChatMessage> {
  const olderCount = useOlderMessageCount(thread);
  const latest = useLiveQuery(
    olderCount === null ? null : queryMessagesAfter(threadId, olderCount),
  );
  const older = useInfiniteQuery({
    queryKey: ['olderMessages', threadId, olderCount],
    queryFn: ({ pageParam }) => fetchQuery(queryMessagesBefore(threadId, pageParam)),
    initialPageParam: (olderCount ?? 0) + 1,
    getNextPageParam: (page) => page.at(-1)?.sequence,
    enabled: false,
  });
  const data = useMemo(
    () => latest.data && [...(older.data?.pages.flat().reverse() ?? []), ...latest.data],
    [latest.data, older.data],
  );
  const loadOlderPage = (): void => void older.fetchNextPage({ cancelRefetch: false });
  const hasOlderPage = (data?.[0]?.sequence ?? 1) > 1;
  return {
    data,
    error: latest.error ?? older.error,
    retry: latest.error ? latest.retry : loadOlderPage,
    loadMore: hasOlderPage ? loadOlderPage : undefined,
  };
}
