import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { emptySchema, idSchema, languageSchema } from '../common/schemas';
import { sampleRequestSchema, type RuleTestResult } from './rule-test';

export const autoQuoteCalls = {
  testRule: {
    access: 'admin',
    input: sampleRequestSchema.extend({ ruleId: idSchema, language: languageSchema }),
    output: z.custom<RuleTestResult>(),
  },
  enableRule: { access: 'admin', input: z.object({ ruleId: idSchema }), output: emptySchema },
} as const satisfies CallDefinitions;
