import { useState } from 'react';
import { readBookingItem, type CheckoutValues } from '@/domain/bookings/checkout-form';
import type { CallInput } from '@/domain/calls';
import { DomainError } from '@/domain/common/domain-error';
import { callServer } from '@/src/api/call-server';
import { refreshCall } from '@/src/api/query-client';
import type { Action } from '@/src/hooks/useAction';
import { useFormAction } from '@/src/hooks/useZodForm';
import { createId } from '@/src/services/create-id';
import { locateAddress } from '@/src/services/locate';
import type { CheckoutForm } from './useCheckoutForm';

type BookingInput = CallInput<'createBooking'>;

const CALLS_SHOWING_TERMS = ['previewBooking', 'listSlots', 'searchTires'] as const;

interface BookingCallbacks {
  onBooked: (jobId: string) => void;
  /** The card is missing or was refused. */
  onCardError: () => void;
}

function isCardError({ code }: DomainError): boolean {
  return code === 'booking.errors.cardRequired' || code.startsWith('payments.');
}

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
  { onBooked, onCardError }: BookingCallbacks,
): Action {
  // One key for every attempt, so that a retry after a lost reply finds the same job.
  const [key] = useState(createId);

  async function handleRefusal(error: DomainError): Promise<void> {
    if (isCardError(error)) return onCardError();
    // The price, slots or stock on screen are out of date.
    if (error.code.startsWith('booking.')) await Promise.all(CALLS_SHOWING_TERMS.map(refreshCall));
  }

  return useFormAction(checkout.form, async (values) => {
    try {
      const input = await createBookingInput(checkout, values);
      const { jobId } = await callServer('createBooking', { ...input, key });
      onBooked(jobId);
    } catch (error) {
      if (error instanceof DomainError) await handleRefusal(error);
      throw error;
    }
  });
}
