import { runAssistantTurn } from '@/domain/assistant/assistant-turn';
import type { assistantCalls } from '@/domain/assistant/calls';
import type { Handlers } from '../core/handlers';

export const assistantHandlers: Handlers<typeof assistantCalls> = {
  getAssistantTurn: async (_context, { transcript, ...input }) =>
    runAssistantTurn({ ...input, messages: [transcript] }),
};
