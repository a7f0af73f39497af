import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { emptySchema, languageSchema } from '../common/schemas';
import { contactSchema } from './contact';
import { ENTRY_MODES } from './profile';
import { codeSchema } from './sign-in-code';

export const accountCalls = {
  getCapabilities: {
    access: 'public',
    input: emptySchema,
    output: z.object({ hasSms: z.boolean(), hasPaymentGateway: z.boolean() }),
  },
  sendCode: {
    access: 'public',
    input: z.object({ contact: contactSchema, language: languageSchema }),
    output: z.object({ formattedAddress: z.string() }),
  },
  signIn: {
    access: 'public',
    input: z.object({
      contact: contactSchema,
      code: codeSchema,
      mode: z.enum(ENTRY_MODES),
      language: languageSchema,
    }),
    output: z.object({ token: z.string() }),
  },
  setContact: {
    access: 'user',
    input: z.object({ contact: contactSchema, code: codeSchema }),
    output: emptySchema,
  },
  syncAccount: { access: 'user', input: emptySchema, output: emptySchema },
} as const satisfies CallDefinitions;
