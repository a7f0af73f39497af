import type { CallDefinitions } from '../common/call-definition';
import { emptySchema, idSchema } from '../common/schemas';
import { replyFormSchema, reviewFormSchema } from './review';

export const reviewCalls = {
  submitReview: {
    access: 'user',
    input: reviewFormSchema.extend({ jobId: idSchema }),
    output: emptySchema,
  },
  replyToReview: {
    access: 'admin',
    input: replyFormSchema.extend({ jobId: idSchema }),
    output: emptySchema,
  },
} as const satisfies CallDefinitions;
