import type { CallDefinitions } from '../common/call-definition';
import { emptySchema } from '../common/schemas';

export const verificationCalls = {
  /** Deletes the submission and its photos, which frees their numbered IDs for new ones. */
  withdrawVerification: { access: 'admin', input: emptySchema, output: emptySchema },
  /** Submits the photos uploaded since the last withdrawal. */
  submitVerification: { access: 'admin', input: emptySchema, output: emptySchema },
} as const satisfies CallDefinitions;
