import { z } from 'zod';
import { idSchema } from '../common/schemas';
import type { Instant } from '../common/time';
import type { PaymentMode } from '../payments/job-payment';
import type { ServicePage } from '../providers/service-page';
import type { Quote } from '../requests/quote';
import type { Request } from '../requests/request';
import {
  INSTALL_PLACES,
  servesInstallPlace,
  type InstallPlace,
  type Shop,
  type ShopSettings,
} from '../shops/shop';
import {
  createTireLines,
  createTireSetSchema,
  getFittingDurationMin,
  tireNeedSchema,
  type OfferedTire,
} from '../tires/tire-set';
import { createVehicleFromTires, type VehicleDetails } from '../vehicles/vehicle';
import type { JobBooking, PriceLine } from './job-booking';
import { addCallout, createWorkLine } from './price-lines';

/** Names what is being booked from a shop. The server looks up every price itself. */
export const bookingItemSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('tires'),
    tires: createTireSetSchema(tireNeedSchema.extend({ priceId: idSchema })),
  }),
  z.object({ kind: z.literal('service'), servicePageId: idSchema }),
  z.object({ kind: z.literal('quote'), requestId: idSchema }),
]);
export type BookingItem = z.output<typeof bookingItemSchema>;

type WorkTerms = Pick<
  JobBooking,
  | 'requestId'
  | 'quoteId'
  | 'servicePageId'
  | 'category'
  | 'title'
  | 'description'
  | 'tires'
  | 'durationMin'
  | 'guaranteeMonths'
>;

/** Tires, a service page and a quote in the one shape that checkout and the booking call work on. */
export interface BookableWork {
  /** Copied to the job. */
  terms: WorkTerms;
  included: string[];
  baseLines: PriceLine[];
  calloutCents: number;
  installPlaces: InstallPlace[];
  /** The ZIPs that a van comes to at this price. */
  zips: string[];
  /** What the work itself tells of the car. It is saved for a customer who picks no saved car. */
  vehicle: VehicleDetails | null;
  vehicleId: string | null;
  quotedSlot: Instant | null;
}

const DEFAULT_TERMS = {
  requestId: null,
  quoteId: null,
  servicePageId: null,
  title: '',
  description: '',
  tires: [],
  guaranteeMonths: 0,
};

function createListedWork(shop: Shop, terms: WorkTerms, baseLines: PriceLine[]): BookableWork {
  return {
    terms,
    included: [],
    baseLines,
    calloutCents: shop.calloutCents,
    installPlaces: INSTALL_PLACES.filter((place) => servesInstallPlace(shop, place)),
    zips: shop.coverageZips,
    vehicle: null,
    vehicleId: null,
    quotedSlot: null,
  };
}

export function createTireWork(shop: Shop, tires: OfferedTire[]): BookableWork {
  const terms: WorkTerms = {
    ...DEFAULT_TERMS,
    category: 'tire_replacement',
    durationMin: getFittingDurationMin(tires),
    tires: tires.map(({ priceId, tireSize, brand, model, quantity }) => ({
      priceId,
      tireSize,
      brand,
      model,
      quantity,
    })),
  };
  return {
    ...createListedWork(shop, terms, createTireLines(tires)),
    vehicle: createVehicleFromTires(tires),
  };
}

export function createServiceWork(shop: Shop, page: ServicePage): BookableWork {
  const { id: servicePageId, category, title, durationMin, guaranteeMonths } = page;
  const terms = { ...DEFAULT_TERMS, servicePageId, category, title, durationMin, guaranteeMonths };
  return {
    ...createListedWork(shop, terms, [createWorkLine(title, page.priceCents)]),
    included: page.included,
  };
}

/** A quote is the whole price for the request's place and ZIP. */
export function createQuotedWork(request: Request, quote: Quote): BookableWork {
  return {
    terms: {
      ...DEFAULT_TERMS,
      requestId: request.id,
      quoteId: quote.id,
      category: request.category,
      description: [request.summary, ...request.typedAnswers.map(({ text }) => text), quote.note]
        .filter(Boolean)
        .join('\n'),
      tires: request.tires.map((tire) => ({ ...tire, priceId: '', brand: '', model: '' })),
      durationMin: quote.durationMin,
      guaranteeMonths: quote.guaranteeMonths,
    },
    included: [],
    baseLines: [createWorkLine('', quote.priceCents)],
    calloutCents: 0,
    installPlaces: [request.installPlace],
    zips: [request.zip],
    vehicle: request.vehicle,
    vehicleId: request.vehicleId,
    quotedSlot: quote.slotStart,
  };
}

export function createBookingLines(work: BookableWork, installPlace: InstallPlace): PriceLine[] {
  return addCallout(work.baseLines, work.calloutCents, installPlace);
}

export function listPaymentModes(shop: ShopSettings, canTakeCard: boolean): PaymentMode[] {
  const modes: PaymentMode[] = canTakeCard ? ['in_app'] : [];
  return shop.payOnDayAllowed ? [...modes, 'on_day'] : modes;
}
