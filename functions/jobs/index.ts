import type { jobCalls } from '@/domain/jobs/calls';
import type { Handlers, SweepTask } from '../core/handlers';

export const jobHandlers: Handlers<typeof jobCalls> = {};

export const jobSweepTasks: SweepTask[] = [];
