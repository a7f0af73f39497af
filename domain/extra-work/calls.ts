import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { emptySchema, idSchema } from '../common/schemas';
import { cardSchema } from '../payments/card';
import { extraWorkTermsSchema, MAX_EXTRA_QUOTE_PHOTOS } from './extra-quote';

const quoteKeySchema = z.object({ jobId: idSchema, quoteId: idSchema });

export const extraWorkCalls = {
  offerExtraWork: {
    access: 'member',
    input: quoteKeySchema.extend({
      ...extraWorkTermsSchema.shape,
      photoIds: z.array(idSchema).max(MAX_EXTRA_QUOTE_PHOTOS),
    }),
    output: emptySchema,
  },
  withdrawExtraWork: { access: 'member', input: quoteKeySchema, output: emptySchema },
  acceptExtraWork: {
    access: 'user',
    input: quoteKeySchema.extend({ card: cardSchema.nullable() }),
    output: emptySchema,
  },
  declineExtraWork: { access: 'user', input: quoteKeySchema, output: emptySchema },
} as const satisfies CallDefinitions;
