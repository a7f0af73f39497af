import type { memberCalls } from '@/domain/members/calls';
import type { Handlers } from '../core/handlers';

export const memberHandlers: Handlers<typeof memberCalls> = {};
