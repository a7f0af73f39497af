import { useUnreadMessageCount } from '@/src/components/chat/useThreads';
import { useUnreadNotices } from '@/src/components/notices/useNotices';
import { TAB_BY_NOTICE_KIND } from './notice-routes';
import type { TabName } from './TabBar';

export function useTabBadges(): Partial<Record<TabName, number>> {
  const counts: Partial<Record<TabName, number>> = { Messages: useUnreadMessageCount() };
  for (const { kind } of useUnreadNotices()) {
    const tabName = TAB_BY_NOTICE_KIND[kind];
    if (tabName) counts[tabName] = (counts[tabName] ?? 0) + 1;
  }
  return counts;
}
