import type { requestCalls } from '@/domain/requests/calls';
import type { Handlers, SweepTask } from '../core/handlers';

export const requestHandlers: Handlers<typeof requestCalls> = {};

export const requestSweepTasks: SweepTask[] = [];
