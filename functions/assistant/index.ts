import type { assistantCalls } from '@/domain/assistant/calls';
import type { Handlers } from '../core/handlers';

export const assistantHandlers: Handlers<typeof assistantCalls> = {};
