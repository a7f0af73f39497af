import type { CollectionPath } from '@/domain/common/collections';
import { DomainError, type ErrorCode } from '@/domain/common/domain-error';
import { HOUR_MS, type Instant } from '@/domain/common/time';
import type { ServerContext } from './context';
import { findDocument, getReference } from './database';
import { hashWithSecret } from './hash';

export interface RateLimit {
  name: string;
  maxPerHour: number;
  /** Its message receives `limit`. */
  errorCode?: ErrorCode;
}

interface RateLimitWindow {
  attemptTimes: Instant[];
  /** Read by Firestore's TTL policy. */
  deleteAt: Date;
}

const RATE_LIMITS_PATH: CollectionPath<RateLimitWindow> = 'rateLimits';

/** Counts one attempt by `subject`, or throws if it has reached the limit in the last hour. */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.getNow();
  const reference = getReference(
    context.db,
    RATE_LIMITS_PATH,
    hashWithSecret(context, `${limit.name}:${subject}`),
  );
  await context.db.runTransaction(async (transaction) => {
    const window = await findDocument(reference, transaction);
    const attemptTimes = (window?.attemptTimes ?? []).filter((time) => time > now - HOUR_MS);
    if (attemptTimes.length >= limit.maxPerHour) {
      throw new DomainError(limit.errorCode ?? 'common.errors.rateLimited', {
        limit: limit.maxPerHour,
      });
    }
    transaction.set(reference, {
      attemptTimes: [...attemptTimes, now],
      deleteAt: new Date(now + HOUR_MS),
    });
  });
}
