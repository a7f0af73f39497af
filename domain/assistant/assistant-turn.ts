import type { Language } from '@/domain/common/languages';
import type { RequestCategory } from '@/domain/requests/categories';

import { collectEvidence } from './evidence';
import { selectFollowUp } from './follow-ups';
import { QUESTION_ANSWERS, type AssistantAnswers, type QuestionId } from './questions';
import type { AssistantStep, AssistantSummary, AssistantTurn } from './summary';
import { triageEvidence } from './triage-text';

export interface AssistantTurnInput {
  /** Everything that the driver has typed or dictated, oldest first. */
  messages: readonly string[];
  answers: AssistantAnswers;
  /** Follow-ups that the driver answered in their own words, which are among `messages`. */
  typedQuestionIds?: readonly QuestionId[];
  chosenCategory?: RequestCategory | null;
  language: Language;
}

/** Computes the summary and next step from the whole conversation; it keeps no state. */
export function runAssistantTurn({
  messages,
  answers,
  typedQuestionIds = [],
  chosenCategory,
  language,
}: AssistantTurnInput): AssistantTurn {
  const evidence = collectEvidence(messages.join('\n'), language, answers);
  const { categories, isConfident, tireQuantity, ...findings } = triageEvidence(evidence);
  const summary: AssistantSummary = {
    category: chosenCategory ?? categories[0],
    ...findings,
    answers,
  };
  const isCategorySettled = Boolean(chosenCategory) || isConfident;
  const questionId = selectFollowUp(evidence, summary, isCategorySettled, typedQuestionIds);

  let nextStep: AssistantStep = { type: 'confirm' };
  if (questionId)
    nextStep = { type: 'question', questionId, answerIds: QUESTION_ANSWERS[questionId] };
  else if (!isCategorySettled) nextStep = { type: 'choose_category', categories };
  return { summary, candidates: categories, tireQuantity, nextStep };
}
