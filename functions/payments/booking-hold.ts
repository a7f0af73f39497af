import { abandonBookingHold } from '@/domain/payments/booking-hold';
import type { Card } from '@/domain/payments/card';
import type { ServerContext } from '../core/context';
import { logFailure } from '../core/log';
import { placeBookingHold } from './engine/card-holds';
import { reconcileLedger } from './engine/reconcile';
import { getPaymentServices } from './payment-services';

interface BookingHoldRequest {
  jobId: string;
  shopId: string;
  customerId: string;
  amountCents: number;
  card: Card;
}

/** Throws a DomainError unless the card is held. A repeat with the same card places no second hold. */
export function holdCardForBooking(
  context: ServerContext,
  { jobId, shopId, customerId, amountCents, card }: BookingHoldRequest,
): Promise<void> {
  const terms = { id: jobId, shopId, customerId, amountCents };
  return placeBookingHold(getPaymentServices(context), terms, card);
}

/**
 * Undoes one successful holdCardForBooking whose booking then failed. It leaves a hold that a job
 * or a concurrent call relies on. It never throws: the sweep releases whatever it misses.
 */
export async function releaseBookingHold(context: ServerContext, jobId: string): Promise<void> {
  const services = getPaymentServices(context);
  try {
    if (await services.findLedger(jobId))
      await reconcileLedger(services, jobId, abandonBookingHold);
  } catch (error) {
    logFailure('Booking hold release', error);
  }
}
