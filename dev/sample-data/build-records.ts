import { randomUUID } from 'node:crypto';
import { createProfile, type Profile } from '@/domain/account/profile';
import { HOUR_MS } from '@/domain/common/time';
import type { Job } from '@/domain/jobs/job';
import { createJobWork } from '@/domain/jobs/job-work';
import { createJobPayment } from '@/domain/payments/job-payment';
import { createCoverageFields } from '@/domain/shops/coverage-fields';
import type { Shop } from '@/domain/shops/shop';
import type { TirePrice } from '@/domain/tires/tire-price';
import type { Vehicle } from '@/domain/vehicles/vehicle';

const CREATED_AT = Date.UTC(2027, 0, 4, 15);
const LOCATION = {
  street: '2100 S Lamar Blvd',
  zip: '78704',
  town: 'Austin',
  state: 'TX',
  lat: 30.2428,
  lon: -97.7658,
  timeZone: 'America/Chicago',
};
const VEHICLE_DETAILS = {
  plate: 'LUG2254',
  plateRegion: 'TX',
  make: 'Volkswagen',
  model: 'Golf',
  year: 2019,
  tireSize: '225/45R17',
  rearTireSize: null,
};

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  const id = randomUUID();
  return createProfile({
    id,
    role: 'customer',
    locale: 'en',
    createdAt: CREATED_AT,
    name: 'Dana Reyes',
    email: `user-${id.slice(0, 8)}@example.com`,
    ...overrides,
  });
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: randomUUID(),
    ownerId: 'customer',
    ...VEHICLE_DETAILS,
    activeJobIds: [],
    ...overrides,
  };
}

/** By default: one bay, one van, open 8:00 to 18:00 every day, covering 78704 and 78745. */
export function buildShop(overrides: Partial<Shop> = {}): Shop {
  return {
    id: randomUUID(),
    name: 'Barton Tread Works',
    ownerId: 'admin',
    location: LOCATION,
    verified: false,
    suspended: false,
    rating: 0,
    ratingCount: 0,
    createdAt: CREATED_AT,
    mobile: overrides.vanCount !== 0,
    bayCount: 1,
    vanCount: 1,
    calloutCents: 3500,
    payOnDayAllowed: true,
    ...createCoverageFields(overrides.coverageZips ?? ['78704', '78745']),
    kinds: ['tire', 'service', 'repair'],
    hours: Array.from({ length: 7 }, () => ({ openMin: 8 * 60, closeMin: 18 * 60 })),
    closedDates: [],
    noticeMin: 60,
    ...overrides,
  };
}

export function buildTirePrice(overrides: Partial<TirePrice> = {}): TirePrice {
  return {
    id: randomUUID(),
    shopId: 'shop',
    tireSize: '225/45R17',
    brand: 'Michelin',
    model: 'Pilot Sport 4',
    unitPrice: 15_000,
    fittingFee: 2500,
    stock: 12,
    reserved: 0,
    season: 'summer',
    loadIndex: '94',
    speedRating: 'W',
    runFlat: false,
    ...overrides,
  };
}

/** By default: a $215 flat repair at the customer's home, paid on the day, with two tasks. */
export function buildJob(overrides: Partial<Job> = {}): Job {
  const {
    id = randomUUID(),
    createdAt = CREATED_AT,
    paymentMode = 'on_day',
    agreedPriceCents = 21_500,
  } = overrides;
  const tasks = ['Patch the tire', 'Check pressures'].map((label, index) => ({
    id: `task-${index}`,
    label,
    done: false,
  }));
  return {
    ...createJobWork(tasks, createdAt),
    ...createJobPayment(paymentMode),
    id,
    reference: id.slice(0, 6).toUpperCase(),
    requestId: null,
    quoteId: null,
    servicePageId: null,
    parentJobId: null,
    threadId: id,
    shopId: 'shop',
    shopName: 'Barton Tread Works',
    fitterId: null,
    fitterName: '',
    customerId: 'customer',
    customer: { name: 'Dana Reyes', phone: '+15125550142', email: 'dana@example.com' },
    vehicleId: 'vehicle',
    vehicle: VEHICLE_DETAILS,
    category: 'flat_repair',
    title: '',
    description: '',
    tires: [],
    installPlace: 'home',
    address: '4500 Manchaca Rd, Austin, TX 78745',
    zip: '78745',
    lat: 30.2063,
    lon: -97.7956,
    isLocationApproximate: true,
    timeZone: LOCATION.timeZone,
    accessNotes: '',
    wheelLockKey: 'unknown',
    slotStart: createdAt + HOUR_MS,
    remindAt: null,
    durationMin: 60,
    guaranteeMonths: 12,
    agreedPriceCents,
    priceLines: [{ kind: 'work', label: '', quantity: 1, unitCents: agreedPriceCents }],
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}
