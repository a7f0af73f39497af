import type { Profile } from '@/domain/account/profile';
import { getVehiclesPath, type Vehicle, type VehicleDetails } from '@/domain/vehicles/vehicle';
import { updateProfile } from './account';
import { deleteDocument, setDocument, updateDocument } from './documents';

/** Adds a car under the caller's `id`, so a retry adds it once. The first car becomes the default. */
export async function addVehicle(
  profile: Profile,
  id: string,
  details: VehicleDetails,
): Promise<void> {
  await setDocument(getVehiclesPath(profile.id), id, {
    ...details,
    id,
    ownerId: profile.id,
    activeJobIds: [],
  });
  if (!profile.defaultVehicleId) await updateProfile(profile.id, { defaultVehicleId: id });
}

export function updateVehicle(vehicle: Vehicle, details: VehicleDetails): Promise<void> {
  return updateDocument(getVehiclesPath(vehicle.ownerId), vehicle.id, details);
}

export async function deleteVehicle(profile: Profile, vehicleId: string): Promise<void> {
  await deleteDocument(getVehiclesPath(profile.id), vehicleId);
  if (profile.defaultVehicleId === vehicleId)
    await updateProfile(profile.id, { defaultVehicleId: null });
}
