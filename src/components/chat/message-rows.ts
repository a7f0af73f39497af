import {
  getChatSide,
  getOtherSide,
  getUnreadCount,
  type ChatMessage,
  type Thread,
} from '@/domain/chat/thread';
import type { MessageEntry } from '@/src/offline/outbox-entry';

export interface MessageRow extends Pick<MessageEntry, 'id' | 'body' | 'at' | 'refusal'> {
  /** True for the reader's side, which for a member includes their colleagues. */
  isOwnSide: boolean;
  /** Empty for the reader's own messages and for the customer's. */
  memberName: string;
  /** Set on unsent messages and on the last message, if the reader's side sent it. */
  delivery: 'waiting' | 'sent' | 'read' | null;
}

function createStoredRows(thread: Thread, messages: ChatMessage[], uid: string): MessageRow[] {
  const ownSide = getChatSide(thread, uid);
  const isAllRead = getUnreadCount(thread, getOtherSide(ownSide)) === 0;
  return messages.map(({ id, body, at, side, senderId, memberName, sequence }, index) => {
    const isOwnSide = side === ownSide;
    // The message can arrive a moment before the thread that counts it.
    const delivery = isAllRead && sequence === thread.messageCount ? 'read' : 'sent';
    return {
      id,
      body,
      at,
      isOwnSide,
      refusal: null,
      memberName: senderId === uid ? '' : memberName,
      delivery: isOwnSide && index === messages.length - 1 ? delivery : null,
    };
  });
}

/** Lists the stored messages, then those that are only in the outbox so far. */
export function createMessageRows(
  thread: Thread | undefined,
  messages: ChatMessage[],
  unsentMessages: MessageEntry[],
  uid: string,
): MessageRow[] {
  const storedRows = thread ? createStoredRows(thread, messages, uid) : [];
  const storedIds = new Set(storedRows.map(({ id }) => id));
  const unsentRows = unsentMessages
    .filter(({ id }) => !storedIds.has(id))
    .map((entry): MessageRow => ({
      ...entry,
      isOwnSide: true,
      memberName: '',
      delivery: 'waiting',
    }));
  return [...storedRows, ...unsentRows];
}
