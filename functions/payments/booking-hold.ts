import { abandonBookingHold } from '@/domain/payments/booking-hold';
import type { Card } from '@/domain/payments/card';
import type { ServerContext, UserContext } from '../core/context';
import { logFailure } from '../core/log';
import { countCardAttempt } from './card-attempt-limit';
import { placeBookingHold } from './engine/card-holds';
import { reconcileLedger } from './engine/reconcile';
import { getPaymentServices } from './payment-services';

interface BookingHoldRequest {
  jobId: string;
  shopId: string;
  amountCents: number;
  card: Card;
}

/** Leaves a hold that a job or a concurrent call relies on. The sweep releases whatever this misses. */
async function releaseBookingHold(context: ServerContext, jobId: string): Promise<void> {
  const services = getPaymentServices(context);
  try {
    if (await services.findLedger(jobId))
      await reconcileLedger(services, jobId, abandonBookingHold);
  } catch (error) {
    logFailure('Booking hold release', error);
  }
}

/**
 * Holds the caller's card, runs `createJob`, and releases the hold if that fails. It throws a
 * DomainError if the card is not held. A repeat with the same card places no second hold.
 */
export async function bookWithCardHold(
  context: UserContext,
  { jobId, shopId, amountCents, card }: BookingHoldRequest,
  createJob: () => Promise<void>,
): Promise<void> {
  await countCardAttempt(context);
  const terms = { id: jobId, shopId, customerId: context.uid, amountCents };
  await placeBookingHold(getPaymentServices(context), terms, card);
  try {
    await createJob();
  } catch (error) {
    await releaseBookingHold(context, jobId);
    throw error;
  }
}
