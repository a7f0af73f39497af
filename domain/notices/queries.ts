import type { QuerySpec } from '../common/collections';
import { QUEUED_DELIVERIES_PATH, type QueuedDelivery } from './delivery';
import { getNoticesPath, type Notice } from './notice';

const NOTICES_PAGE_SIZE = 30;
const MAX_UNREAD_NOTICES = 100;
const MAX_THREAD_NOTICES = 1000;
const MAX_DELIVERIES_PER_SWEEP = 1000;

export function queryNotices(uid: string): QuerySpec<Notice> {
  return { path: getNoticesPath(uid), orderBy: [['at', 'desc']], limit: NOTICES_PAGE_SIZE };
}

export function queryUnreadNotices(uid: string): QuerySpec<Notice> {
  return { ...queryNotices(uid), where: [['isRead', '==', false]], limit: MAX_UNREAD_NOTICES };
}

/** Finds every user's notice about one thread. */
export function queryThreadNotices(threadId: string): QuerySpec<Notice> {
  return {
    path: 'notices',
    isCollectionGroup: true,
    where: [['targetId', '==', threadId]],
    limit: MAX_THREAD_NOTICES,
  };
}

export function queryQueuedDeliveries(): QuerySpec<QueuedDelivery> {
  return {
    path: QUEUED_DELIVERIES_PATH,
    orderBy: [['queuedAt', 'asc']],
    limit: MAX_DELIVERIES_PER_SWEEP,
  };
}
