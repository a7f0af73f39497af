import type { Instant } from '../common/time';
import type { RequestCategory } from '../requests/categories';
import type { InstallPlace } from '../shops/shop';
import type { VehicleDetails } from '../vehicles/vehicle';

export const WHEEL_LOCK_ANSWERS = ['no_locks', 'has_key', 'no_key', 'unknown'] as const;

export interface PriceLine {
  kind: 'tire' | 'fitting' | 'callout' | 'work';
  /** A tire's name or a service's title; empty where `kind` says it all. */
  label: string;
  quantity: number;
  unitCents: number;
}

interface BookedTire {
  /** Empty, like `brand` and `model`, for a quoted tire, which comes from no listed stock. */
  priceId: string;
  tireSize: string;
  brand: string;
  model: string;
  quantity: number;
}

/** The part of a job that the customer and the shop agreed on. */
export interface JobBooking {
  /** A short code for people to read out. */
  reference: string;
  requestId: string | null;
  quoteId: string | null;
  servicePageId: string | null;
  /** Set on extra work, which shares that job's visit and holds no slot of its own. */
  parentJobId: string | null;
  threadId: string;
  shopId: string;
  shopName: string;
  customerId: string;
  customer: { name: string; phone: string; email: string };
  vehicleId: string;
  vehicle: VehicleDetails;
  category: RequestCategory;
  /** A service's title; empty where the category names the work. */
  title: string;
  /** The customer's own description of the need. */
  description: string;
  tires: BookedTire[];
  installPlace: InstallPlace;
  address: string;
  zip: string;
  lat: number;
  lon: number;
  isLocationApproximate: boolean;
  /** The time zone of the place of work. */
  timeZone: string;
  accessNotes: string;
  wheelLockKey: (typeof WHEEL_LOCK_ANSWERS)[number];
  slotStart: Instant;
  /** When the day-before reminder is due. Null once it is sent, or if the slot was already that near. */
  remindAt: Instant | null;
  /** Set on extra work whose main job could not be done: when it is cancelled unless it has started. */
  cancelAt?: Instant | null;
  durationMin: number;
  guaranteeMonths: number;
  /** The sum of `priceLines`. It never changes. */
  agreedPriceCents: number;
  priceLines: PriceLine[];
}
