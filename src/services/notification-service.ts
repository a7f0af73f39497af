import type { Notice } from '@/domain/notices/notice';
import type { Unsubscribe } from '../api/documents';

/** A notice in the reader's language. */
export interface Notification {
  title: string;
  body: string;
  /** The app path that a tap opens. */
  link: string;
}

export interface NotificationListener {
  /** Called once for each notice that arrives while the app is open. */
  onReceive: (notice: Notice) => void;
  /** Called when the user taps a notification. */
  onOpen: (link: string) => void;
}

/** Alerts on this device. Without one, the user still gets badges, the notices list and mail. */
export interface NotificationService {
  notify: (notification: Notification) => void;
  subscribe: (uid: string, listener: NotificationListener) => Unsubscribe;
}
