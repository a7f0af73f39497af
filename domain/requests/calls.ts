import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { emptySchema, idSchema } from '../common/schemas';
import { quoteTermsSchema } from './quote-form';
import { requestInputSchema, requestRoutingSchema } from './request-form';

const requestKeySchema = z.object({ requestId: idSchema });

export const requestCalls = {
  countRecipients: {
    access: 'user',
    input: requestRoutingSchema,
    output: z.object({ shopCount: z.number() }),
  },
  createRequest: { access: 'user', input: requestInputSchema, output: emptySchema },
  attachRequestPhotos: { access: 'user', input: requestKeySchema, output: emptySchema },
  cancelRequest: { access: 'user', input: requestKeySchema, output: emptySchema },
  resendRequest: {
    access: 'user',
    input: requestKeySchema.extend({ isForAllShops: z.boolean() }),
    output: emptySchema,
  },
  sendQuote: {
    access: 'member',
    input: requestKeySchema.extend(quoteTermsSchema.shape),
    output: emptySchema,
  },
  withdrawQuote: { access: 'member', input: requestKeySchema, output: emptySchema },
  passLead: { access: 'member', input: requestKeySchema, output: emptySchema },
} as const satisfies CallDefinitions;
