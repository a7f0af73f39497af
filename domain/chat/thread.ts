import { z } from 'zod';
import type { CollectionPath } from '../common/collections';
import { idSchema } from '../common/schemas';
import type { Instant } from '../common/time';
import type { RequestCategory } from '../requests/categories';

export type ChatSide = 'customer' | 'shop';

/** Who a thread is between and what it is about. */
export interface ThreadSubject {
  id: string;
  customerId: string;
  /** A first name until the booking. Empty once the account is deleted. */
  customerName: string;
  shopId: string;
  shopName: string;
  category: RequestCategory;
  requestId: string | null;
  /** Set by the booking, which releases contact. Messages are masked while it is null. */
  jobId: string | null;
}

/** The optional fields are absent until the first message, which keeps empty threads out of lists. */
export interface Thread extends ThreadSubject {
  messageCount?: number;
  /** When the last message arrived. */
  lastMessageAt?: Instant;
  lastMessage?: { side: ChatSide; excerpt: string; at: Instant };
  customerUnreadCount?: number;
  shopUnreadCount?: number;
  /** When each side was last told of a message by mail or SMS. */
  mailedAt?: Partial<Record<ChatSide, Instant>>;
  /** True once the customer's account is deleted. */
  isClosed?: boolean;
}

export interface ChatMessage {
  id: string;
  requestId: string | null;
  jobId: string | null;
  senderId: string;
  /** The sender's first name where they are a member of the shop; otherwise empty. */
  memberName: string;
  side: ChatSide;
  body: string;
  /** When it was written, which for a message that waited offline is before it arrived. */
  at: Instant;
  /** Its order of arrival in the thread, from 1. */
  sequence: number;
}

export const THREADS_PATH: CollectionPath<Thread> = 'threads';

export const UNREAD_FIELD_BY_SIDE = {
  customer: 'customerUnreadCount',
  shop: 'shopUnreadCount',
} as const;

// No ID can contain it, so a job's ID never equals the ID of a request's thread.
const THREAD_ID_SEPARATOR = '~';

export const threadIdSchema = z.string().refine((threadId) => {
  const ids = threadId.split(THREAD_ID_SEPARATOR, 3);
  return ids.length <= 2 && ids.every((id) => idSchema.safeParse(id).success);
});

export function getMessagesPath(threadId: string): CollectionPath<ChatMessage> {
  return `threads/${threadId}/messages`;
}

/** A direct booking has no request, and its thread's ID is the job's. */
export function getRequestThreadId(requestId: string, shopId: string): string {
  return `${requestId}${THREAD_ID_SEPARATOR}${shopId}`;
}

/** Returns null for the thread ID of a direct booking. */
export function parseRequestThreadId(
  threadId: string,
): { requestId: string; shopId: string } | null {
  const [requestId, shopId] = threadId.split(THREAD_ID_SEPARATOR);
  return requestId && shopId ? { requestId, shopId } : null;
}

/** `uid` must be a participant. A member who is also the thread's customer writes as the customer. */
export function getChatSide(thread: ThreadSubject, uid: string): ChatSide {
  return thread.customerId === uid ? 'customer' : 'shop';
}

export function getOtherSide(side: ChatSide): ChatSide {
  return side === 'customer' ? 'shop' : 'customer';
}

export function getSideName(thread: ThreadSubject, side: ChatSide): string {
  return side === 'customer' ? thread.customerName : thread.shopName;
}

export function getUnreadCount(thread: Thread, side: ChatSide): number {
  return thread[UNREAD_FIELD_BY_SIDE[side]] ?? 0;
}
