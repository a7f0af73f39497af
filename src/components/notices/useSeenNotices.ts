import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { isNoticeAbout, type Notice, type NoticeTarget } from '@/domain/notices/notice';
import { markNoticesRead } from '@/src/api/notices';
import { useProfile } from '@/src/auth/useSession';
import { useIsAppActive } from '@/src/hooks/useIsAppActive';
import { useNetwork } from '@/src/services/network';
import { useUnreadNotices } from './useNotices';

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
