import type { QuerySpec } from '../common/collections';
import { getMessagesPath, THREADS_PATH, type ChatMessage, type Thread } from './thread';

export const MESSAGES_PAGE_SIZE = 50;
const MAX_LIVE_MESSAGES = 5000;
const THREADS_PAGE_SIZE = 30;
const MAX_UNREAD_THREADS = 100;

function queryRecentThreads(field: 'customerId' | 'shopId', id: string): QuerySpec<Thread> {
  return {
    path: THREADS_PATH,
    where: [[field, '==', id]],
    orderBy: [['lastMessageAt', 'desc']],
    limit: THREADS_PAGE_SIZE,
  };
}

export function queryCustomerThreads(customerId: string): QuerySpec<Thread> {
  return queryRecentThreads('customerId', customerId);
}

export function queryShopThreads(shopId: string): QuerySpec<Thread> {
  return queryRecentThreads('shopId', shopId);
}

export function queryCustomerUnreadThreads(customerId: string): QuerySpec<Thread> {
  return {
    path: THREADS_PATH,
    where: [
      ['customerId', '==', customerId],
      ['customerUnreadCount', '>', 0],
    ],
    limit: MAX_UNREAD_THREADS,
  };
}

export function queryShopUnreadThreads(shopId: string): QuerySpec<Thread> {
  return {
    path: THREADS_PATH,
    where: [
      ['shopId', '==', shopId],
      ['shopUnreadCount', '>', 0],
    ],
    limit: MAX_UNREAD_THREADS,
  };
}

/** Oldest first. */
export function queryMessagesAfter(threadId: string, sequence: number): QuerySpec<ChatMessage> {
  return {
    path: getMessagesPath(threadId),
    orderBy: [['sequence', 'asc']],
    startAfter: [sequence],
    limit: MAX_LIVE_MESSAGES,
  };
}

/** Newest first. */
export function queryMessagesBefore(threadId: string, sequence: number): QuerySpec<ChatMessage> {
  return {
    path: getMessagesPath(threadId),
    orderBy: [['sequence', 'desc']],
    startAfter: [sequence],
    limit: MESSAGES_PAGE_SIZE,
  };
}
