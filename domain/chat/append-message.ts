import { MINUTE_MS, type Instant } from '../common/time';
import { correctDeviceTime } from '../jobs/edit-time';
import { createExcerpt } from '../notices/excerpt';
import { removeDirectionOverrides } from './direction-overrides';
import type { PrivateDetails } from './find-private-details';
import { maskContacts } from './mask-contacts';
import {
  getChatSide,
  getOtherSide,
  getUnreadCount,
  UNREAD_FIELD_BY_SIDE,
  type ChatMessage,
  type Thread,
} from './thread';

export const MESSAGE_MAIL_INTERVAL_MS = 15 * MINUTE_MS;

/** `at` and `sentAt` are both read from the sender's clock. */
interface NewMessage extends Pick<ChatMessage, 'id' | 'senderId' | 'memberName' | 'body' | 'at'> {
  sentAt: Instant;
}

export interface AppendedMessage {
  thread: Thread;
  message: ChatMessage;
  /** False within `MESSAGE_MAIL_INTERVAL_MS` of the reader's last mail about this thread. */
  shouldMail: boolean;
}

/** The unmasked text is never stored, so a later booking reveals no earlier message. */
export function appendMessage(
  thread: Thread,
  { sentAt, ...fields }: NewMessage,
  now: Instant,
  privateDetails?: PrivateDetails,
): AppendedMessage {
  const { requestId, jobId } = thread;
  const side = getChatSide(thread, fields.senderId);
  const readerSide = getOtherSide(side);
  const body = jobId
    ? removeDirectionOverrides(fields.body)
    : maskContacts(fields.body, privateDetails);
  const at = correctDeviceTime(fields.at, { sentAt, receivedAt: now }, thread.lastMessage?.at ?? 0);
  const sequence = (thread.messageCount ?? 0) + 1;
  const shouldMail = now - (thread.mailedAt?.[readerSide] ?? 0) >= MESSAGE_MAIL_INTERVAL_MS;
  return {
    shouldMail,
    message: { ...fields, requestId, jobId, side, body, at, sequence },
    thread: {
      ...thread,
      messageCount: sequence,
      lastMessageAt: now,
      lastMessage: { side, excerpt: createExcerpt(body), at },
      [UNREAD_FIELD_BY_SIDE[readerSide]]: getUnreadCount(thread, readerSide) + 1,
      mailedAt: { ...thread.mailedAt, ...(shouldMail && { [readerSide]: now }) },
    },
  };
}
