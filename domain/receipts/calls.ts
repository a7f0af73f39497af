import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { idSchema, languageSchema } from '../common/schemas';
import type { ReceiptContent } from './receipt';

export const receiptCalls = {
  getReceipt: {
    access: 'user',
    input: z.object({ jobId: idSchema, language: languageSchema }),
    output: z.object({ content: z.custom<ReceiptContent>(), html: z.string() }),
  },
} as const satisfies CallDefinitions;
