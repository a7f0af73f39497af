import type { extraWorkCalls } from '@/domain/extra-work/calls';
import type { Handlers } from '../core/handlers';

export const extraWorkHandlers: Handlers<typeof extraWorkCalls> = {};
