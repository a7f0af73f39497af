import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LANGUAGES } from '@/domain/common/languages';

import { runAssistantTurn, type AssistantTurnInput } from './assistant-turn';
import { MAX_FOLLOW_UPS, type AssistantAnswers, type QuestionId } from './questions';
import { assistantSummarySchema, type AssistantSummary, type AssistantTurn } from './summary';
import examples from './triage-examples.json';

function runEnglishTurn(text: string, answers: AssistantAnswers = {}): AssistantTurn {
  return runAssistantTurn({ messages: [text], answers, language: 'en' });
}

/** Plays a conversation to its confirmation, always tapping the option at `optionIndex`. */
function runConversation(
  input: AssistantTurnInput,
  optionIndex: number,
): { questionIds: QuestionId[]; summary: AssistantSummary } {
  const { nextStep, summary } = runAssistantTurn(input);
  if (nextStep.type === 'confirm') return { questionIds: [], summary };
  if (nextStep.type === 'choose_category') {
    const chosenCategory = nextStep.categories[optionIndex % nextStep.categories.length];
    return runConversation({ ...input, chosenCategory }, optionIndex);
  }
  const { questionId, answerIds } = nextStep;
  const answers = { ...input.answers, [questionId]: answerIds[optionIndex % answerIds.length] };
  const remainder = runConversation({ ...input, answers }, optionIndex);
  return { ...remainder, questionIds: [questionId, ...remainder.questionIds] };
}

const conversations = fc
  .tuple(
    fc.constantFrom(
      ...LANGUAGES.flatMap((language) =>
        examples[language].map(({ text }) => ({ messages: [text], answers: {}, language })),
      ),
    ),
    fc.nat(6),
  )
  .map(([input, optionIndex]) => runConversation(input, optionIndex));

describe('runAssistantTurn', () => {
  it('asks what a vague noise sounds like', () => {
    expect(runEnglishTurn('It makes a weird noise').nextStep).toMatchObject({
      questionId: 'noise_type',
    });
  });

  it.each([
    ['A squealing noise when I brake', 'noise_type'],
    ['A squealing noise when I brake', 'occurs_when'],
    ['Green puddle under the car', 'leak_color'],
    ["Coolant leak, but it doesn't overheat", 'running_hot'],
    ['I need two tires', 'tire_quantity'],
    ['Flat tire and no spare', 'has_spare'],
    ['Nail in the rear left tire', 'which_tire'],
  ])('given %j, never asks %s', (text, questionId) => {
    expect(
      runConversation({ messages: [text], answers: {}, language: 'en' }, 0).questionIds,
    ).not.toContain(questionId);
  });

  it('settles the category from an answer', () => {
    expect(
      runEnglishTurn('It makes a weird noise', { occurs_when: 'braking' }).summary.category,
    ).toBe('brakes');
  });

  it.each([
    ['My brakes squeak', { pedal_feel: 'soft' }],
    ['The check engine light is on', { light_flashing: 'flashing' }],
    ['There is a smell', { smell_type: 'fuel' }],
    ['Coolant leak', { running_hot: 'yes' }],
  ] as const)('flags %j only after the answer %j', (text, answers) => {
    expect([
      runEnglishTurn(text).summary.urgent,
      runEnglishTurn(text, answers).summary.urgent,
    ]).toEqual([false, true]);
  });

  it('offers its candidates when unsure', () => {
    const { nextStep, candidates } = runEnglishTurn('Something is off');
    expect(nextStep).toEqual({ type: 'choose_category', categories: candidates });
  });

  it('uses the chosen category over its own', () => {
    const turn = runAssistantTurn({
      messages: ['My brakes squeak'],
      answers: {},
      chosenCategory: 'inspection',
      language: 'en',
    });
    expect(turn.summary.category).toBe('inspection');
  });

  it('combines all messages', () => {
    const turn = runAssistantTurn({
      messages: ['It shakes', 'only when I brake'],
      answers: {},
      language: 'en',
    });
    expect(turn.summary.category).toBe('brakes');
  });

  it('asks at most three questions', () => {
    fc.assert(
      fc.property(conversations, ({ questionIds }) => {
        expect(questionIds.length).toBeLessThanOrEqual(MAX_FOLLOW_UPS);
      }),
    );
  });

  it('ends with a summary that passes its schema', () => {
    fc.assert(
      fc.property(conversations, ({ summary }) => {
        expect(assistantSummarySchema.parse(summary)).toEqual(summary);
      }),
    );
  });
});
