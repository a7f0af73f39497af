import type { UserContext } from '../core/context';
import { consumeRateLimit, type RateLimit } from '../core/rate-limit';

const CARD_ATTEMPTS_PER_USER: RateLimit = { name: 'cardAttempts', maxPerHour: 20 };

/** Each checkout is a new job, so a job's own limit would not stop one account testing stolen cards. */
export function countCardAttempt(context: UserContext): Promise<void> {
  return consumeRateLimit(context, CARD_ATTEMPTS_PER_USER, context.uid);
}
