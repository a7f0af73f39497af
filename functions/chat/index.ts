import type { chatCalls } from '@/domain/chat/calls';
import type { Handlers } from '../core/handlers';

export const chatHandlers: Handlers<typeof chatCalls> = {};
