import { queryVehicles } from '@/domain/vehicles/queries';
import type { Vehicle } from '@/domain/vehicles/vehicle';
import { useProfile } from '../auth/useSession';
import type { Loadable } from './loadable';
import { useLiveQuery } from './useLive';

/** Listens to the user's cars. The first is the default one. */
export function useVehicles(): Loadable<Vehicle[]> {
  const { id, defaultVehicleId } = useProfile();
  const { data, error, retry } = useLiveQuery(queryVehicles(id));
  const getRank = (vehicle: Vehicle): number => (vehicle.id === defaultVehicleId ? 0 : 1);
  return {
    data: data && [...data].sort((first, second) => getRank(first) - getRank(second)),
    error,
    retry,
  };
}
