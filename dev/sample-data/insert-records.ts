import { randomUUID } from 'node:crypto';
import { PROFILES_PATH, type Profile } from '@/domain/account/profile';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { getMembersPath } from '@/domain/members/member';
import { BUSINESS_DOCUMENT_ID, getBusinessPath, getPublicStreet } from '@/domain/shops/business';
import { SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import {
  getTirePriceGroupId,
  getTirePricesPath,
  type TirePrice,
  type TirePriceGroup,
} from '@/domain/tires/tire-price';
import { getVehiclesPath, type Vehicle } from '@/domain/vehicles/vehicle';
import { getContactReference } from '@/functions/account/contact-index';
import type { ServerContext } from '@/functions/core/context';
import { getReference } from '@/functions/core/database';
import { buildJob, buildProfile, buildShop, buildTirePrice, buildVehicle } from './build-records';

/** Inserts an account, and its membership if `shopId` is given. It signs in by code like any other. */
export async function insertUser(
  { db, auth, getNow }: ServerContext,
  overrides: Partial<Profile> = {},
): Promise<Profile> {
  const profile = buildProfile(overrides);
  const { id, role, shopId, name } = profile;
  const batch = db.batch().set(getReference(db, PROFILES_PATH, id), profile);
  for (const address of [profile.email, profile.phone].filter(Boolean)) {
    batch.set(getContactReference(db, address), { uid: id });
  }
  if (shopId && role !== 'customer') {
    batch.set(getReference(db, getMembersPath(shopId), id), {
      id,
      shopId,
      name,
      role,
      joinedAt: getNow(),
    });
  }
  await Promise.all([batch.commit(), auth.createUser({ uid: id })]);
  await auth.setCustomUserClaims(id, { role, shopId });
  return profile;
}

export async function insertVehicle(
  { db }: ServerContext,
  overrides: Partial<Vehicle>,
): Promise<Vehicle> {
  const vehicle = buildVehicle(overrides);
  await getReference(db, getVehiclesPath(vehicle.ownerId), vehicle.id).set(vehicle);
  return vehicle;
}

/** Inserts a returning customer, who has a default car and a home address in 78745. */
export async function insertCustomer(
  context: ServerContext,
  overrides: Partial<Profile> = {},
): Promise<{ customer: Profile; vehicle: Vehicle }> {
  const defaultVehicleId = randomUUID();
  const addresses = { home: { street: '4500 Manchaca Rd', zip: '78745' }, work: null };
  const customer = await insertUser(context, { defaultVehicleId, addresses, ...overrides });
  return {
    customer,
    vehicle: await insertVehicle(context, { id: defaultVehicleId, ownerId: customer.id }),
  };
}

export async function insertShop(
  context: ServerContext,
  overrides: Partial<Shop> = {},
  adminOverrides: Partial<Profile> = {},
): Promise<{ shop: Shop; admin: Profile }> {
  const { db } = context;
  const shopId = overrides.id ?? randomUUID();
  const admin = await insertUser(context, {
    name: 'Alex Okafor',
    role: 'admin',
    shopId,
    ...adminOverrides,
  });
  const shop = buildShop({ ...overrides, id: shopId, ownerId: admin.id });
  const { street } = shop.location;
  shop.location = { ...shop.location, street: getPublicStreet(street, shop.bayCount) };
  await db
    .batch()
    .set(getReference(db, SHOPS_PATH, shopId), shop)
    .set(getReference(db, getBusinessPath(shopId), BUSINESS_DOCUMENT_ID), {
      businessId: '00-1234567',
      street,
    })
    .commit();
  return { shop, admin };
}

export function insertFitter(
  context: ServerContext,
  shopId: string,
  overrides: Partial<Profile> = {},
): Promise<Profile> {
  return insertUser(context, { name: 'Sam Tran', role: 'fitter', shopId, ...overrides });
}

export async function insertTirePrices(
  { db }: ServerContext,
  shopId: string,
  rows: Partial<TirePrice>[],
): Promise<TirePrice[]> {
  const prices = rows.map((row) => buildTirePrice({ ...row, shopId }));
  const groups: Record<string, TirePriceGroup> = {};
  for (const price of prices) {
    const id = getTirePriceGroupId(price.tireSize);
    groups[id] ??= { id, shopId, tireSize: price.tireSize, prices: {} };
    groups[id].prices[price.id] = price;
  }
  const batch = db.batch();
  for (const group of Object.values(groups)) {
    batch.set(getReference(db, getTirePricesPath(shopId), group.id), group, { merge: true });
  }
  await batch.commit();
  return prices;
}

interface JobParties {
  shop: Shop;
  customer: Profile;
  fitter?: Profile;
}

/** Inserts a job that starts now. It holds no slot, stock or card: book through the call for those. */
export async function insertJob(
  { db, getNow }: ServerContext,
  { shop, customer, fitter }: JobParties,
  overrides: Partial<Job> = {},
): Promise<Job> {
  const job = buildJob({
    shopId: shop.id,
    shopName: shop.name,
    customerId: customer.id,
    customer: { name: customer.name, phone: customer.phone, email: customer.email },
    vehicleId: customer.defaultVehicleId ?? 'vehicle',
    fitterId: fitter?.id ?? null,
    fitterName: fitter?.name ?? '',
    createdAt: getNow(),
    slotStart: getNow(),
    ...overrides,
  });
  await getReference(db, JOBS_PATH, job.id).set(job);
  return job;
}
