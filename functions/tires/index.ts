import type { tireCalls } from '@/domain/tires/calls';
import type { Handlers } from '../core/handlers';

export const tireHandlers: Handlers<typeof tireCalls> = {};
