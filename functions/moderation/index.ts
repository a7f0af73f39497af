import type { moderationCalls } from '@/domain/moderation/calls';
import type { Handlers } from '../core/handlers';

export const moderationHandlers: Handlers<typeof moderationCalls> = {};
