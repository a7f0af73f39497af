import type { AnswerId, AssistantAnswers, QuestionId } from '../assistant/summary';
import { MAX_MESSAGE_LENGTH, MAX_TRANSCRIPT_LENGTH } from '../common/limits';
import type { RequestCategory } from './categories';

/** One thing that the customer told the assistant. `questionId` is the question then on screen. */
export type ConversationEntry =
  | { type: 'message'; questionId: QuestionId | null; text: string }
  | { type: 'answer'; questionId: QuestionId; answerId: AnswerId }
  | { type: 'category'; category: RequestCategory };

interface ConversationDigest {
  transcript: string;
  answers: AssistantAnswers;
  chosenCategory: RequestCategory | null;
}

export function digestConversation(entries: ConversationEntry[]): ConversationDigest {
  const texts: string[] = [];
  const answers: AssistantAnswers = {};
  let chosenCategory: RequestCategory | null = null;
  for (const entry of entries) {
    if (entry.type === 'message') texts.push(entry.text);
    else if (entry.type === 'answer') answers[entry.questionId] = entry.answerId;
    else chosenCategory = entry.category;
  }
  return { transcript: texts.join('\n'), answers, chosenCategory };
}

/** Returns how many characters the next message may have. */
export function getMessageLimit(entries: ConversationEntry[]): number {
  const usedLength = digestConversation(entries).transcript.length + '\n'.length;
  return Math.max(0, Math.min(MAX_MESSAGE_LENGTH, MAX_TRANSCRIPT_LENGTH - usedLength));
}
