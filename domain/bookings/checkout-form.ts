import { z } from 'zod';
import type { Address, Profile } from '../account/profile';
import { geoPointSchema, optionalMessageSchema, streetSchema } from '../common/schemas';
import type { Instant } from '../common/time';
import { zipSchema } from '../geo/zip';
import type { Card } from '../payments/card';
import { PAYMENT_MODES } from '../payments/job-payment';
import type { SlotDay } from '../scheduling/slots';
import { INSTALL_PLACES, type InstallPlace } from '../shops/shop';
import { readChosenTires, type OfferParams } from '../tires/search-params';
import type { Vehicle } from '../vehicles/vehicle';
import type { BookableWork, BookingItem } from './bookable-work';
import type { BookingPreview } from './booking-preview';
import { WHEEL_LOCK_ANSWERS } from './job-booking';

/** A tire offer, a service page or a quoted request, as route parameters. */
export type CheckoutParams = Partial<OfferParams> & {
  shopId: string;
  servicePageId?: string;
  requestId?: string;
};

const fieldsSchema = z.object({
  installPlace: z.enum(INSTALL_PLACES),
  street: z.string(),
  zip: z.string(),
  /** The device's position, where the customer said that they are at the address. */
  point: geoPointSchema.nullable(),
  /** Null until the customer picks a time. */
  preferredSlot: z.number().nullable(),
  /** Null for the car that the work describes. */
  vehicleId: z.string().nullable(),
  wheelLockKey: z.enum(WHEEL_LOCK_ANSWERS),
  accessNotes: optionalMessageSchema,
  paymentMode: z.enum(PAYMENT_MODES),
  card: z.custom<Card>().nullable(),
});
export type CheckoutValues = z.input<typeof fieldsSchema>;

/** The address is validated only for work away from the shop. */
export function createCheckoutSchema({
  zips,
}: BookableWork): z.ZodType<CheckoutValues, CheckoutValues> {
  return fieldsSchema.pipe(
    z.discriminatedUnion('installPlace', [
      fieldsSchema.extend({ installPlace: z.literal('shop') }),
      fieldsSchema.extend({
        installPlace: z.enum(['home', 'work']),
        street: streetSchema,
        zip: zipSchema.refine((zip) => zips.includes(zip), 'booking.errors.zipNotCovered'),
      }),
    ]),
  );
}

export function readBookingItem(params: CheckoutParams): BookingItem {
  const { requestId, servicePageId } = params;
  if (requestId) return { kind: 'quote', requestId };
  if (servicePageId) return { kind: 'service', servicePageId };
  return { kind: 'tires', tires: readChosenTires(params) };
}

/** Returns the address saved for `installPlace` if it lies in one of `zips`. */
export function findSavedAddress(
  { addresses }: Profile,
  installPlace: InstallPlace,
  zips: string[],
): Address | null {
  const address = installPlace === 'shop' ? null : addresses[installPlace];
  return address && zips.includes(address.zip) ? address : null;
}

function pickVehicleId(
  work: BookableWork,
  params: CheckoutParams,
  vehicles: Vehicle[],
): string | null {
  const namedId = params.vehicleId ?? work.vehicleId;
  const isMatch = ({ id, plate, plateRegion, tireSize, rearTireSize }: Vehicle): boolean => {
    if (namedId) return id === namedId;
    if (params.plate) return plate === params.plate && plateRegion === params.plateRegion;
    return tireSize === params.tireSize || rearTireSize === params.tireSize;
  };
  return vehicles.find(isMatch)?.id ?? null;
}

/** Prefills checkout from the search that led to it, and from what the customer has saved. */
export function getCheckoutDefaults(
  { work }: BookingPreview,
  params: CheckoutParams,
  profile: Profile,
  vehicles: Vehicle[],
): CheckoutValues {
  // Without a searched place the shop comes first, as its price is the one that was advertised.
  const placePreferences: InstallPlace[] = [params.installPlace ?? 'shop', ...work.installPlaces];
  const installPlace =
    placePreferences.find((place) => work.installPlaces.includes(place)) ?? 'shop';
  const zips = params.zip ? [params.zip] : work.zips;
  const onlyZip = zips.length === 1 ? zips[0] : undefined;
  return {
    installPlace,
    ...(findSavedAddress(profile, installPlace, zips) ?? { street: '', zip: onlyZip ?? '' }),
    point: null,
    preferredSlot: work.quotedSlot,
    vehicleId: pickVehicleId(work, params, vehicles),
    wheelLockKey: 'unknown',
    accessNotes: '',
    paymentMode: 'in_app',
    card: null,
  };
}

/** Returns `preferredSlot` if it is free, else the next free slot after it, else the earliest. */
export function pickSlot(days: SlotDay[], preferredSlot: Instant | null): Instant | null {
  const slotStarts = days.flatMap((day) => day.slotStarts);
  return slotStarts.find((start) => start >= (preferredSlot ?? 0)) ?? slotStarts[0] ?? null;
}
