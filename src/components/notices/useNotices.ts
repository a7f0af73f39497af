import { isNoticeCurrent, type Notice } from '@/domain/notices/notice';
import { queryNotices, queryUnreadNotices } from '@/domain/notices/queries';
import { useProfile } from '@/src/auth/useSession';
import { useLiveQuery, type LiveList } from '@/src/hooks/useLive';

function useNoticeQuery(createQuery: typeof queryNotices): LiveList<Notice> {
  const { id, shopId } = useProfile();
  const notices = useLiveQuery(createQuery(id));
  const data = notices.data?.filter((notice) => isNoticeCurrent(notice, shopId));
  return { ...notices, data };
}

export function useNotices(): LiveList<Notice> {
  return useNoticeQuery(queryNotices);
}

export function useUnreadNotices(): Notice[] {
  return useNoticeQuery(queryUnreadNotices).data ?? [];
}
