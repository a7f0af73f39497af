import type { Transaction } from 'firebase-admin/firestore';
import { PROFILES_PATH } from '@/domain/account/profile';
import { DomainError } from '@/domain/common/domain-error';
import { KIND_BY_CATEGORY } from '@/domain/requests/categories';
import type { Request } from '@/domain/requests/request';
import type { RequestInput } from '@/domain/requests/request-form';
import { createOpenState } from '@/domain/requests/request-state';
import {
  createVehicleFromTires,
  getVehiclesPath,
  type VehicleDetails,
} from '@/domain/vehicles/vehicle';
import type { UserContext } from '../core/context';
import { findDocument, getReference, requireDocument } from '../core/database';
import type { HandlerOutput } from '../core/handlers';
import { consumeRateLimit, type RateLimit } from '../core/rate-limit';
import { requireZipArea } from '../geo/zip-table';
import { applyPlate } from '../vehicles/look-up-plate';
import { fanOutRequest } from './fan-out';
import { checkOpenRequestLimit } from './open-request-limit';
import { requireRecipients } from './recipients';
import { getRequestReference } from './references';

// Each request mails every covering shop, and canceling one frees its place among the open ones.
const REQUESTS_PER_USER: RateLimit = { name: 'requests', maxPerHour: 60 };

async function readVehicle(
  { db, uid, plateTable }: UserContext,
  input: RequestInput,
): Promise<VehicleDetails> {
  if (input.vehicleId !== null) {
    const { id, ownerId, activeJobIds, ...details } = await requireDocument(
      getReference(db, getVehiclesPath(uid), input.vehicleId),
    );
    return details;
  }
  const describedVehicle = { ...createVehicleFromTires(input.tires), ...input.unsavedVehicle };
  return applyPlate(plateTable, describedVehicle, input.plate);
}

/** Returns the request that an earlier attempt of this call stored. */
async function findEarlierAttempt(
  { db, uid }: UserContext,
  requestId: string,
  transaction?: Transaction,
): Promise<Request | null> {
  const request = await findDocument(getRequestReference(db, requestId), transaction);
  if (request && request.customerId !== uid) throw new DomainError('common.errors.forbidden');
  return request;
}

function insertRequest(context: UserContext, request: Request): Promise<Request> {
  return context.db.runTransaction(async (transaction) => {
    const earlierAttempt = await findEarlierAttempt(context, request.id, transaction);
    if (earlierAttempt) return earlierAttempt;
    await checkOpenRequestLimit(context, transaction);
    transaction.create(getRequestReference(context.db, request.id), request);
    return request;
  });
}

async function sendNewRequest(context: UserContext, input: RequestInput): Promise<void> {
  const [shops, vehicle, profile] = await Promise.all([
    requireRecipients(context, input),
    readVehicle(context, input),
    requireDocument(getReference(context.db, PROFILES_PATH, context.uid)),
  ]);
  await consumeRateLimit(context, REQUESTS_PER_USER, context.uid);
  const { requestId, unsavedVehicle, plate, ...work } = input;
  const now = context.getNow();
  const shopIds = shops.map((shop) => shop.id);
  const request = await insertRequest(context, {
    ...work,
    ...createOpenState(shopIds, now),
    id: requestId,
    customerId: profile.id,
    customerName: profile.name,
    customerStreets: Object.values(profile.addresses).flatMap((address) => address?.street ?? []),
    vehicle,
    kind: KIND_BY_CATEGORY[work.category],
    area: requireZipArea(work.zip),
    photoUrls: [],
    jobId: null,
    createdAt: now,
  });
  await fanOutRequest(context, request, shops);
}

export async function createRequest(
  context: UserContext,
  input: RequestInput,
): Promise<HandlerOutput<'createRequest'>> {
  const earlierAttempt = await findEarlierAttempt(context, input.requestId);
  await (earlierAttempt ? fanOutRequest(context, earlierAttempt) : sendNewRequest(context, input));
  return {};
}
