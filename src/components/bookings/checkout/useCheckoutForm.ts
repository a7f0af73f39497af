import { useWatch, type UseFormReturn } from 'react-hook-form';
import { createBookingLines } from '@/domain/bookings/bookable-work';
import type { BookingPreview } from '@/domain/bookings/booking-preview';
import {
  createCheckoutSchema,
  getCheckoutDefaults,
  pickSlot,
  type CheckoutParams,
  type CheckoutValues,
} from '@/domain/bookings/checkout-form';
import type { PriceLine } from '@/domain/bookings/job-booking';
import { sumPriceLines } from '@/domain/bookings/price-lines';
import type { CallOutput } from '@/domain/calls';
import type { Instant } from '@/domain/common/time';
import { zipSchema } from '@/domain/geo/zip';
import type { PaymentMode } from '@/domain/payments/job-payment';
import type { InstallPlace } from '@/domain/shops/shop';
import type { Vehicle } from '@/domain/vehicles/vehicle';
import { useProfile } from '@/src/auth/useSession';
import type { Loadable } from '@/src/hooks/loadable';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { useZodForm } from '@/src/hooks/useZodForm';
import { getAdapters } from '@/src/services/adapters';

export interface CheckoutSource {
  params: CheckoutParams;
  preview: BookingPreview;
  vehicles: Vehicle[];
}

/** The form and what follows from it. The rest is derived on each render, so it cannot go stale. */
export interface CheckoutForm extends CheckoutSource {
  form: UseFormReturn<CheckoutValues, unknown, CheckoutValues>;
  installPlace: InstallPlace;
  /** Null while the typed ZIP is not one that the shop serves. */
  slots: Loadable<CallOutput<'listSlots'>> | null;
  slotStart: Instant | null;
  vehicleId: string | null;
  paymentModes: PaymentMode[];
  paymentMode: PaymentMode | undefined;
  priceLines: PriceLine[];
  totalCents: number;
}

export function useCheckoutForm(source: CheckoutSource): CheckoutForm {
  const { params, preview, vehicles } = source;
  const { work, freeQuotedSlot } = preview;
  const defaults = getCheckoutDefaults(preview, params, useProfile(), vehicles);
  const form = useZodForm(createCheckoutSchema(work), defaults);
  const [installPlace, zipText, preferredSlot, chosenVehicleId, chosenMode] = useWatch({
    control: form.control,
    name: ['installPlace', 'zip', 'preferredSlot', 'vehicleId', 'paymentMode'],
  });

  const typedZip = zipSchema.safeParse(zipText).data;
  const zip =
    installPlace === 'shop'
      ? preview.shopLocation.zip
      : work.zips.find((coveredZip) => coveredZip === typedZip);
  const { durationMin } = work.terms;
  const slots = useCallQuery(
    'listSlots',
    zip ? { shopId: params.shopId, installPlace, zip, durationMin, movedJobId: null } : null,
  );
  // The quoted slot needs no notice, so the list may lack it.
  const isQuotedSlot = freeQuotedSlot !== null && preferredSlot === freeQuotedSlot;

  const paymentModes = preview.paymentModes.filter(
    (mode) => mode === 'on_day' || getAdapters().CardField,
  );
  const priceLines = createBookingLines(work, installPlace);
  const fallbackVehicleId = work.vehicle ? null : (vehicles[0]?.id ?? null);
  return {
    ...source,
    form,
    installPlace,
    slots: zip ? slots : null,
    slotStart: isQuotedSlot ? freeQuotedSlot : pickSlot(slots.data?.days ?? [], preferredSlot),
    vehicleId: chosenVehicleId ?? fallbackVehicleId,
    paymentModes,
    paymentMode: paymentModes.includes(chosenMode) ? chosenMode : paymentModes[0],
    priceLines,
    totalCents: sumPriceLines(priceLines),
  };
}
