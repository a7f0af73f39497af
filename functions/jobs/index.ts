import type { jobCalls } from '@/domain/jobs/calls';
import type { Handlers, SweepTask } from '../core/handlers';
import { foldMissedBatches } from './fold-job-edits';
import { handInJobEdits, handInJobPhoto } from './hand-in';

export const jobHandlers: Handlers<typeof jobCalls> = { handInJobEdits, handInJobPhoto };

export const jobSweepTasks: SweepTask[] = [foldMissedBatches];
