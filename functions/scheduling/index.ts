import type { schedulingCalls } from '@/domain/scheduling/calls';
import type { Handlers } from '../core/handlers';

export const schedulingHandlers: Handlers<typeof schedulingCalls> = {};
