import { expect, test } from 'vitest';
import { runAssistantTurn } from '../assistant/assistant-turn';
import { digestConversation, getMessageLimit } from './conversation';

test('follow-ups answered by typing are not repeated and count toward the limit of three', () => {
  const entries = [
    { type: 'message', questionId: null, text: 'There is a noise, a smell and a leak' },
  ];
  for (let turnIndex = 0; turnIndex < 5; turnIndex += 1) {
    const { transcript, ...digest } = digestConversation(entries);
    const { nextStep } = runAssistantTurn({ ...digest, messages: [transcript], language: 'en' });
    if (nextStep.type !== 'question') break;
    entries.push({
      type: 'message',
      questionId: nextStep.questionId,
      text: 'I could not tell you',
    });
  }
  const { typedQuestionIds } = digestConversation(entries);
  expect(typedQuestionIds).toEqual(['smell_type', 'leak_color', 'noise_type']);
});

test('the message limit shrinks to what the transcript has left', () => {
  expect(getMessageLimit([{ type: 'message', questionId: null, text: 'x'.repeat(9500) }])).toBe(
    499,
  );
});
