import type { schedulingCalls } from '@/domain/scheduling/calls';
import type { Handlers } from '../core/handlers';
import { listSlots } from './list-slots';

export const schedulingHandlers: Handlers<typeof schedulingCalls> = { listSlots };
