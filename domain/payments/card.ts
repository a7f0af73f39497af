import { z } from 'zod';

const MAX_TOKEN_LENGTH = 4000;
const CARD_NUMBER_PATTERN = /^[\d\s-]+$/;

/** A card as our server sees it: the processor's token, never the number. */
export const cardSchema = z.object({
  token: z
    .string()
    .min(1)
    .max(MAX_TOKEN_LENGTH)
    .refine((token) => !CARD_NUMBER_PATTERN.test(token)),
  /** The customer's consent for the processor to keep the card until this job is settled. */
  shouldKeep: z.boolean(),
});
export type Card = z.infer<typeof cardSchema>;
