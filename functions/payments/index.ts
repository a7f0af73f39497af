import type { paymentCalls } from '@/domain/payments/calls';
import type { Handlers, SweepTask } from '../core/handlers';

export const paymentHandlers: Handlers<typeof paymentCalls> = {};

export const paymentSweepTasks: SweepTask[] = [];
