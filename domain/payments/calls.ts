import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { emptySchema, idSchema, instantSchema } from '../common/schemas';
import { cardSchema } from './card';
import { PAY_LINK_METHODS } from './pay-link';
import { positiveCentsSchema, refundReasonSchema } from './refund-form';

// No call takes an amount to charge: it is always the job's agreed price.
export const paymentCalls = {
  payByCard: {
    access: 'user',
    input: z.object({ jobId: idSchema, card: cardSchema }),
    output: emptySchema,
  },
  startTapPayment: {
    access: 'member',
    input: z.object({ jobId: idSchema }),
    output: z.object({ readerToken: z.string() }),
  },
  confirmTapPayment: {
    access: 'member',
    input: z.object({ jobId: idSchema }),
    output: emptySchema,
  },
  createPayLink: {
    access: 'member',
    input: z.object({ jobId: idSchema, key: idSchema, method: z.enum(PAY_LINK_METHODS) }),
    output: z.object({ url: z.string(), expiresAt: instantSchema, isSent: z.boolean() }),
  },
  refundPayment: {
    access: 'admin',
    input: z.object({
      jobId: idSchema,
      key: idSchema,
      amountCents: positiveCentsSchema,
      reason: refundReasonSchema,
    }),
    output: emptySchema,
  },
  exportTakings: {
    access: 'admin',
    input: z.object({ from: z.iso.date(), to: z.iso.date() }),
    output: z.object({ csv: z.string() }),
  },
} as const satisfies CallDefinitions;
