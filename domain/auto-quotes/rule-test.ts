import { z } from 'zod';
import { messageSchema } from '../common/schemas';
import type { Instant } from '../common/time';
import { zipSchema } from '../geo/zip';
import type { ShopMismatch } from '../requests/recipients';
import { INSTALL_PLACES } from '../shops/shop';
import type { RuleMismatch, RulePrice, RuleSubject } from './evaluate-rule';

/** A request as a customer might word it. */
export const sampleRequestSchema = z.object({
  text: messageSchema,
  zip: zipSchema,
  installPlace: z.enum(INSTALL_PLACES),
});

export type RuleOutcome =
  (RulePrice & { slotStart: Instant }) | { mismatch: RuleMismatch | ShopMismatch | 'slot' };

export interface RuleTestResult {
  /** How the sample was read. */
  subject: RuleSubject;
  outcome: RuleOutcome;
}
