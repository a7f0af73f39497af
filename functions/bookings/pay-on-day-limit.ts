import { queryPayOnDayBookings } from '@/domain/bookings/queries';
import { DomainError } from '@/domain/common/domain-error';
import { MAX_PAY_ON_DAY_BOOKINGS } from '@/domain/common/limits';
import type { UserContext } from '../core/context';
import { runQuery } from '../core/database';

/** Such a booking costs nothing to make, so one account could otherwise take every slot and tire. */
export async function checkPayOnDayLimit({ db, uid, getNow }: UserContext): Promise<void> {
  const bookings = await runQuery(db, queryPayOnDayBookings(uid, getNow()));
  if (bookings.length >= MAX_PAY_ON_DAY_BOOKINGS) {
    throw new DomainError('booking.errors.tooManyUnpaid', { limit: MAX_PAY_ON_DAY_BOOKINGS });
  }
}
