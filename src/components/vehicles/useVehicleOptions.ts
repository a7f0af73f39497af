import { getVehicleTitle, type Vehicle } from '@/domain/vehicles/vehicle';
import { useFormat } from '@/src/i18n/useFormat';
import type { ChipOption } from '../ui/Chips';

/** Labels saved cars for a chip group. The plate tells two cars of one model apart. */
export function useVehicleOptions(vehicles: Vehicle[]): ChipOption<string | null>[] {
  const { formatCode } = useFormat();
  return vehicles.map((vehicle) => ({
    value: vehicle.id,
    label: formatCode([getVehicleTitle(vehicle), vehicle.plate].filter(Boolean).join(' · ')),
  }));
}
