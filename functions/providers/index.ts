import type { providerCalls } from '@/domain/providers/calls';
import type { Handlers } from '../core/handlers';

export const providerHandlers: Handlers<typeof providerCalls> = {};
