import type { AssistantTurn } from '@/domain/assistant/summary';
import { MINUTE_MS } from '@/domain/common/time';
import { digestConversation, type ConversationEntry } from '@/domain/requests/conversation';
import type { Loadable } from '@/src/hooks/loadable';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { useLanguage } from '@/src/i18n/language';

/** A turn depends only on its input, so Undo can reuse the one before. */
const TURN_CACHE_MS = 5 * MINUTE_MS;

/** Loads the assistant's reply to `entries`. It has none before the first message. */
export function useAssistantTurn(entries: ConversationEntry[]): Loadable<AssistantTurn> {
  const input = { ...digestConversation(entries), language: useLanguage() };
  return useCallQuery('getAssistantTurn', input.transcript ? input : null, {
    cacheMs: TURN_CACHE_MS,
  });
}
