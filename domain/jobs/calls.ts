import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { idSchema } from '../common/schemas';
import { editIdSchema, jobEditSchema, MAX_BATCH_EDITS } from './job-edit';
import { PHOTO_STAGES } from './job-work';

const handInSchema = z.object({ jobId: idSchema, sentAt: z.number().int() });
/** `isHandedIn` is false while the caller is still a member, who sends work the usual way. */
const handInResultSchema = z.object({ isHandedIn: z.boolean() });

/** These take a removed fitter's unsent work, which reaches the office only as conflict notes. */
export const jobCalls = {
  handInJobEdits: {
    access: 'user',
    input: handInSchema.extend({ edits: z.array(jobEditSchema).min(1).max(MAX_BATCH_EDITS) }),
    output: handInResultSchema,
  },
  handInJobPhoto: {
    access: 'user',
    input: handInSchema.extend({
      photoId: editIdSchema,
      stage: z.enum(PHOTO_STAGES),
      at: z.number().int(),
      full: z.base64().max(600_000),
      thumbnail: z.base64().max(40_000),
    }),
    output: handInResultSchema,
  },
} as const satisfies CallDefinitions;
