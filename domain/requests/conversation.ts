import type { AnswerId, AssistantAnswers, QuestionId } from '../assistant/questions';
import { MAX_MESSAGE_LENGTH, MAX_TRANSCRIPT_LENGTH } from '../common/limits';
import type { RequestCategory } from './categories';
import type { TypedAnswer } from './request';

/** One thing that the customer told the assistant. `questionId` is the question then on screen. */
export type ConversationEntry =
  | { type: 'message'; questionId: QuestionId | null; text: string }
  | { type: 'answer'; questionId: QuestionId; answerId: AnswerId }
  | { type: 'category'; category: RequestCategory };

interface ConversationDigest {
  transcript: string;
  answers: AssistantAnswers;
  typedQuestionIds: QuestionId[];
  chosenCategory: RequestCategory | null;
}

export function digestConversation(entries: ConversationEntry[]): ConversationDigest {
  const messages = entries.filter((entry) => entry.type === 'message');
  const answers: AssistantAnswers = {};
  let chosenCategory: RequestCategory | null = null;
  for (const entry of entries) {
    if (entry.type === 'answer') answers[entry.questionId] = entry.answerId;
    if (entry.type === 'category') chosenCategory = entry.category;
  }
  return {
    transcript: messages.map(({ text }) => text).join('\n'),
    answers,
    typedQuestionIds: messages.flatMap(({ questionId }) => questionId ?? []),
    chosenCategory,
  };
}

/** Separates replies to follow-ups, which make no sense without their question, from the rest. */
export function splitMessages(entries: ConversationEntry[]): {
  description: string;
  typedAnswers: TypedAnswer[];
} {
  const messages = entries.filter((entry) => entry.type === 'message');
  return {
    description: messages.flatMap(({ questionId, text }) => (questionId ? [] : text)).join('\n'),
    typedAnswers: messages.flatMap(({ questionId, text }) =>
      questionId ? { questionId, text } : [],
    ),
  };
}

/** Returns how many characters the next message may have. */
export function getMessageLimit(entries: ConversationEntry[]): number {
  const usedLength = digestConversation(entries).transcript.length + '\n'.length;
  return Math.max(0, Math.min(MAX_MESSAGE_LENGTH, MAX_TRANSCRIPT_LENGTH - usedLength));
}
