import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { emptySchema } from '../common/schemas';

export const privacyCalls = {
  exportAccount: { access: 'user', input: emptySchema, output: z.object({ json: z.string() }) },
  deleteAccount: { access: 'user', input: emptySchema, output: emptySchema },
} as const satisfies CallDefinitions;
