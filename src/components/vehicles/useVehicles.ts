import { queryVehicles } from '@/domain/vehicles/queries';
import type { Vehicle } from '@/domain/vehicles/vehicle';
import { useProfile } from '@/src/auth/useSession';
import type { Loadable } from '@/src/hooks/loadable';
import { useLiveQuery } from '@/src/hooks/useLive';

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
