import { SECOND_MS } from '@/domain/common/time';
import type { ServerContext } from '@/functions/core/context';
import { createDevProcessor } from './dev-processor';
import { listPaymentIdsWithEvents } from './processor-store';

const DELIVERY_TIMEOUT_MS = 30 * SECOND_MS;

/** Posts one payment's events as a careless processor would: newest first, and each twice. */
export async function deliverEvents(context: ServerContext, paymentId: string): Promise<void> {
  const events = (await createDevProcessor(context.db).takeEvents(paymentId)).reverse();
  for (const event of [...events, ...events]) {
    await fetch(`${context.publicUrl}/payment-events`, {
      method: 'POST',
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
      ...event,
    });
  }
}

/** Posts the events that were held back, so that they arrive late. */
export async function deliverLateEvents(context: ServerContext): Promise<void> {
  for (const paymentId of await listPaymentIdsWithEvents(context.db)) {
    await deliverEvents(context, paymentId);
  }
}
