import type { dispatchCalls } from '@/domain/dispatch/calls';
import type { Handlers } from '../core/handlers';
import { assignJob } from './assign-job';
import { blockTime, unblockTime } from './block-time';
import { clearConflictNote } from './clear-conflict-note';

export const dispatchHandlers: Handlers<typeof dispatchCalls> = {
  assignJob,
  blockTime,
  unblockTime,
  clearConflictNote,
};
