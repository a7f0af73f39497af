import type { QuerySpec } from '../common/collections';
import { QUEUED_DELIVERIES_PATH, type Delivery } from './delivery';
import { getNoticesPath, type Notice } from './notice';
import { PENDING_NOTICES_PATH, type PendingNotices } from './pending-notices';

const NOTICES_PAGE_SIZE = 30;
const MAX_UNREAD_NOTICES = 100;
const MAX_THREAD_NOTICES = 1000;
const SWEEP_PAGE_SIZE = 100;

export function queryNotices(uid: string): QuerySpec<Notice> {
  return { path: getNoticesPath(uid), orderBy: [['at', 'desc']], limit: NOTICES_PAGE_SIZE };
}

export function queryUnreadNotices(uid: string): QuerySpec<Notice> {
  return { ...queryNotices(uid), where: [['isRead', '==', false]], limit: MAX_UNREAD_NOTICES };
}

/** Finds every user's notice about `threadIds`. */
export function queryThreadNotices(threadIds: string[]): QuerySpec<Notice> {
  return {
    path: 'notices',
    isCollectionGroup: true,
    where: [['targetId', 'in', threadIds]],
    limit: MAX_THREAD_NOTICES,
  };
}

// These two queues are nearly always empty, so the sweep reads them whole. An index on their times
// would limit the entire market to 500 notice writes a second.

export function queryPendingNotices(): QuerySpec<PendingNotices> {
  return { path: PENDING_NOTICES_PATH, limit: SWEEP_PAGE_SIZE };
}

export function queryQueuedDeliveries(limit: number): QuerySpec<Delivery> {
  return { path: QUEUED_DELIVERIES_PATH, limit };
}
