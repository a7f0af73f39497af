import { create } from 'zustand';
import { queryUnreadNotices } from '@/domain/notices/queries';
import { watchQuery } from '@/src/api/documents';
import type {
  Notification,
  NotificationListener,
  NotificationService,
} from '@/src/services/notification-service';

interface BannerState {
  notification: Notification | null;
  listener: NotificationListener | null;
}

export const useBanner = create<BannerState>(() => ({ notification: null, listener: null }));

export function dismissBanner(): void {
  useBanner.setState({ notification: null });
}

/** Stands in for push: a Firestore listener receives the notices, and BannerHost shows them. */
export const bannerNotificationService: NotificationService = {
  notify: (notification) => useBanner.setState({ notification }),

  subscribe: (uid, listener) => {
    useBanner.setState({ listener });
    let knownKeys: Set<string> | null = null;
    const stopWatch = watchQuery(queryUnreadNotices(uid), {
      onData: (notices) => {
        // A thread's notice keeps its ID when a new message replaces it.
        const keys = notices.map(({ id, at }) => `${id} ${at}`);
        const [newestNotice] = notices;
        const isNew = knownKeys !== null && !knownKeys.has(keys[0] ?? '');
        if (newestNotice && isNew) listener.onReceive(newestNotice);
        knownKeys = new Set(keys);
      },
      onError: dismissBanner,
    });
    return () => {
      stopWatch();
      useBanner.setState({ notification: null, listener: null });
    };
  },
};
