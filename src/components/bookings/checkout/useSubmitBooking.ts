import { useState } from 'react';
import { readBookingItem, type CheckoutValues } from '@/domain/bookings/checkout-form';
import type { CallInput } from '@/domain/calls';
import { DomainError, hasErrorCode } from '@/domain/common/domain-error';
import { callServer } from '@/src/api/call-server';
import { UNREACHABLE_CODE } from '@/src/api/errors';
import { refreshCall } from '@/src/api/query-client';
import type { Action } from '@/src/hooks/useAction';
import { useFormAction } from '@/src/hooks/useZodForm';
import { createId } from '@/src/services/create-id';
import { locateAddress } from '@/src/services/location/locate';
import type { CheckoutForm } from './useCheckoutForm';

type BookingInput = CallInput<'createBooking'>;

const CALLS_SHOWING_TERMS = ['previewBooking', 'listSlots', 'searchTires'] as const;

async function resolvePlace({
  installPlace,
  street,
  zip,
  point,
}: CheckoutValues): Promise<Pick<BookingInput, 'installPlace' | 'address' | 'point'>> {
  if (installPlace === 'shop') return { installPlace, address: null, point: null };
  const addressPoint = point ?? (await locateAddress(`${street}, ${zip}, USA`));
  return { installPlace, address: { street, zip }, point: addressPoint };
}

async function createBookingInput(
  { params, slotStart, vehicleId, paymentMode, totalCents }: CheckoutForm,
  values: CheckoutValues,
): Promise<Omit<BookingInput, 'key'>> {
  const card = paymentMode === 'in_app' ? values.card : null;
  if (slotStart === null) throw new DomainError('booking.errors.slotTaken');
  if (paymentMode === 'in_app' && !card) throw new DomainError('booking.errors.cardRequired');
  const { shopId, plate, plateRegion } = params;
  return {
    ...(await resolvePlace(values)),
    shopId,
    item: readBookingItem(params),
    slotStart,
    vehicleId,
    plate: plate && plateRegion ? { plate, plateRegion } : null,
    wheelLockKey: values.wheelLockKey,
    accessNotes: values.accessNotes,
    card,
    shownTotalCents: totalCents,
  };
}

export function useSubmitBooking(
  checkout: CheckoutForm,
  onBooked: (jobId: string) => void,
): Action {
  // One key for every attempt, so that a retry after a lost reply finds the same job.
  const [key] = useState(createId);
  return useFormAction(checkout.form, async (values) => {
    const input = await createBookingInput(checkout, values);
    try {
      const { jobId } = await callServer('createBooking', { ...input, key });
      onBooked(jobId);
    } catch (error) {
      // After a refusal, the price, slots or stock on screen may be out of date.
      if (!hasErrorCode(error, UNREACHABLE_CODE)) {
        await Promise.all(CALLS_SHOWING_TERMS.map(refreshCall));
      }
      throw error;
    }
  });
}
