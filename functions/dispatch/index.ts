import type { dispatchCalls } from '@/domain/dispatch/calls';
import type { Handlers } from '../core/handlers';

export const dispatchHandlers: Handlers<typeof dispatchCalls> = {};
