import { useUnreadNotices } from '@/src/hooks/useNotices';
import { useUnreadMessageCount } from '@/src/hooks/useThreads';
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
