import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { emptySchema, idSchema } from '../common/schemas';
import { partySchema } from './party';
import { contentLocatorSchema, reportFormSchema } from './report';

export const moderationCalls = {
  reportContent: {
    access: 'user',
    input: reportFormSchema.extend({ reportId: idSchema, content: contentLocatorSchema }),
    output: emptySchema,
  },
  blockAuthor: {
    access: 'user',
    input: z.object({ content: contentLocatorSchema }),
    output: emptySchema,
  },
  removeBlock: {
    access: 'user',
    input: z.object({ owner: partySchema, target: partySchema }),
    output: emptySchema,
  },
} as const satisfies CallDefinitions;
