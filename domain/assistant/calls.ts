import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { MAX_TRANSCRIPT_LENGTH } from '../common/limits';
import { languageSchema } from '../common/schemas';
import { REQUEST_CATEGORIES } from '../requests/categories';
import { assistantAnswersSchema, QUESTION_IDS } from './questions';
import type { AssistantTurn } from './summary';

export const assistantCalls = {
  getAssistantTurn: {
    access: 'user',
    input: z.object({
      /** The customer's messages, one a line. */
      transcript: z.string().min(1).max(MAX_TRANSCRIPT_LENGTH),
      answers: assistantAnswersSchema,
      typedQuestionIds: z.array(z.enum(QUESTION_IDS)).max(QUESTION_IDS.length).default([]),
      chosenCategory: z.enum(REQUEST_CATEGORIES).nullable(),
      language: languageSchema,
    }),
    output: z.custom<AssistantTurn>(),
  },
} as const satisfies CallDefinitions;
