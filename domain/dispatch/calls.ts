import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { emptySchema, idSchema } from '../common/schemas';
import { blockTermsSchema } from './blocked-time';

export const dispatchCalls = {
  /** A null `fitterId` returns the job to the unassigned list. */
  assignJob: {
    access: 'admin',
    input: z.object({ jobId: idSchema, fitterId: idSchema.nullable() }),
    output: emptySchema,
  },
  /** A block that would run past closing time ends then. */
  blockTime: {
    access: 'admin',
    input: blockTermsSchema.extend({ blockId: idSchema }),
    output: emptySchema,
  },
  unblockTime: {
    access: 'admin',
    input: z.object({ blockId: idSchema }),
    output: emptySchema,
  },
  clearConflictNote: {
    access: 'admin',
    input: z.object({ noteId: idSchema }),
    output: emptySchema,
  },
} as const satisfies CallDefinitions;
