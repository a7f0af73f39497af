import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNoticeValues } from '@/domain/notices/format-values';
import {
  isNoticeAbout,
  isNoticeCurrent,
  type Notice,
  type NoticeTarget,
} from '@/domain/notices/notice';
import { getNoticeLink } from '@/domain/notices/notice-link';
import { queryNotices, queryUnreadNotices } from '@/domain/notices/queries';
import { markNoticesRead } from '../api/notices';
import { useProfile } from '../auth/useSession';
import { useLanguage } from '../i18n/language';
import { useNetwork } from '../services/network';
import type { Notification } from '../services/notification-service';
import { useIsAppActive } from './useIsAppActive';
import { useLiveQuery, type LiveList } from './useLive';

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

/** While the app is in the foreground, marks each notice for which `isSeen` holds as read. */
export function useSeenNotices(isSeen: (notice: Notice) => boolean): void {
  const uid = useProfile().id;
  const { isOnline } = useNetwork();
  const canMark = useIsAppActive() && isOnline;
  const seenNotices = useUnreadNotices().filter(isSeen);
  const seenKey = seenNotices.map(({ id, at }) => `${id} ${at}`).join();
  // After a failure the notice just stays unread until its screen is next seen.
  const markSeenNotices = useEffectEvent(() => markNoticesRead(uid, seenNotices).catch(() => {}));
  useEffect(() => {
    if (canMark && seenKey) void markSeenNotices();
  }, [canMark, seenKey]);
}

/** For a view that can be a tablet's detail pane, where the route does not name what is shown. */
export function useSeenTarget(target: NoticeTarget, targetId?: string): void {
  const isFocused = useIsFocused();
  useSeenNotices((notice) => isFocused && isNoticeAbout(notice, target, targetId));
}

/** Like `useSeenTarget`, for a request or its lead. Messages stay unread until their chat opens. */
export function useSeenRequest(requestId: string): void {
  const isFocused = useIsFocused();
  useSeenNotices(({ kind, targetId }) => isFocused && kind !== 'message' && targetId === requestId);
}

export function useDescribeNotice(): (notice: Notice) => Notification {
  const { t } = useTranslation();
  const language = useLanguage();
  return (notice) => {
    const params = formatNoticeValues(notice.values, language, (category) =>
      t(`shared.category.${category}`),
    );
    return {
      title: t(`shared.notice.${notice.kind}.title`, params),
      body: t(`shared.notice.${notice.kind}.detail`, params),
      link: getNoticeLink(notice),
    };
  };
}
