import type { jobCalls } from '@/domain/jobs/calls';
import type { Handlers } from '../core/handlers';
import { handInJobEdits, handInJobPhoto } from './hand-in';

export const jobHandlers: Handlers<typeof jobCalls> = { handInJobEdits, handInJobPhoto };
