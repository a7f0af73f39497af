import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { PROFILES_PATH, type Address, type Profile } from '@/domain/account/profile';
import type { BookableWork } from '@/domain/bookings/bookable-work';
import { canSaveVehicle, findSavedVehicle } from '@/domain/bookings/unsaved-vehicle';
import { DomainError } from '@/domain/common/domain-error';
import { MAX_VEHICLES } from '@/domain/common/limits';
import type { Job } from '@/domain/jobs/job';
import { queryVehicles } from '@/domain/vehicles/queries';
import { getVehiclesPath, type Vehicle } from '@/domain/vehicles/vehicle';
import type { UserContext } from '../core/context';
import { getReference, requireDocument, runQuery } from '../core/database';
import type { HandlerInput } from '../core/handlers';
import { applyPlate } from '../vehicles/look-up-plate';

type JobVehicle = Pick<Job, 'vehicleId' | 'vehicle'>;

interface CustomerRecords {
  profile: Profile;
  vehicles: Vehicle[];
}

export async function readCustomerRecords(
  { db, uid }: UserContext,
  transaction: Transaction,
): Promise<CustomerRecords> {
  const [profile, vehicles] = await Promise.all([
    requireDocument(getReference(db, PROFILES_PATH, uid), transaction),
    runQuery(db, queryVehicles(uid), transaction),
  ]);
  return { profile, vehicles };
}

function copyVehicle({ id, ownerId, activeJobIds, ...vehicle }: Vehicle): JobVehicle {
  return { vehicleId: id, vehicle };
}

/** Returns the chosen saved car, or else the one that the work and the searched plate describe. */
export function resolveJobVehicle(
  { plateTable }: UserContext,
  vehicles: Vehicle[],
  work: BookableWork,
  { key, vehicleId, plate }: HandlerInput<'createBooking'>,
): JobVehicle {
  if (vehicleId) {
    const chosenVehicle = vehicles.find(({ id }) => id === vehicleId);
    if (!chosenVehicle) throw new DomainError('common.errors.notFound');
    return copyVehicle(chosenVehicle);
  }
  if (!work.vehicle) throw new DomainError('booking.errors.vehicleRequired');
  const vehicle = applyPlate(plateTable, work.vehicle, plate);
  const savedVehicle = findSavedVehicle(vehicles, vehicle);
  return savedVehicle ? copyVehicle(savedVehicle) : { vehicleId: key, vehicle };
}

/** Marks the car as booked, saving it first if it is new, and remembers `address` for next time. */
export function updateCustomerRecords(
  { db, uid }: UserContext,
  transaction: Transaction,
  { profile, vehicles }: CustomerRecords,
  job: Job,
  address: Address | null,
): void {
  const profileReference = getReference(db, PROFILES_PATH, uid);
  const vehicleReference = getReference(db, getVehiclesPath(uid), job.vehicleId);

  if (vehicles.some(({ id }) => id === job.vehicleId)) {
    transaction.update(vehicleReference, { activeJobIds: FieldValue.arrayUnion(job.id) });
  } else if (canSaveVehicle(job.vehicle) && vehicles.length < MAX_VEHICLES) {
    const vehicle = { ...job.vehicle, id: job.vehicleId, ownerId: uid, activeJobIds: [job.id] };
    transaction.create(vehicleReference, vehicle);
    transaction.update(profileReference, {
      defaultVehicleId: profile.defaultVehicleId ?? vehicle.id,
    });
  }
  if (address && job.installPlace !== 'shop') {
    transaction.update(profileReference, {
      addresses: { ...profile.addresses, [job.installPlace]: address },
    });
  }
}
