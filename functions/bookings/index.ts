import type { bookingCalls } from '@/domain/bookings/calls';
import type { Handlers, SweepTask } from '../core/handlers';

export const bookingHandlers: Handlers<typeof bookingCalls> = {};

export const bookingSweepTasks: SweepTask[] = [];
