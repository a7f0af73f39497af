import { z } from 'zod';
import { amountSchema } from '../common/amount';
import { centsSchema } from '../common/schemas';

const MAX_REASON_LENGTH = 200;

export const positiveCentsSchema = centsSchema.min(1, 'payments.errors.amountZero');
export const refundReasonSchema = z.string().trim().min(1).max(MAX_REASON_LENGTH);

export const refundFormSchema = z.object({
  amountCents: amountSchema.pipe(positiveCentsSchema),
  reason: refundReasonSchema,
});
