import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import {
  createSearchParams,
  searchFormSchema,
  type SearchFormValues,
} from '@/domain/tires/search-form';
import type { SearchParams } from '@/domain/tires/search-params';
import { getPlateKey, plateLookupSchema } from '@/domain/vehicles/plate';
import { getVehicleTitle, type Vehicle, type VehicleDetails } from '@/domain/vehicles/vehicle';
import { callServer } from '@/src/api/call-server';
import type { Action } from '@/src/hooks/useAction';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import type { SearchPlace } from './useLastSearchPlace';

const DEFAULT_QUANTITY = 4;

interface PlateLookup {
  plate: z.output<typeof plateLookupSchema>;
  vehicle: VehicleDetails | null;
}

export interface TireSearchForm {
  form: UseFormReturn<SearchFormValues, unknown, z.output<typeof searchFormSchema>>;
  /** The saved car that is searched for. */
  savedVehicle: Vehicle | null;
  /** The car of the typed plate, once it has been looked up. */
  foundVehicle: VehicleDetails | null;
  isPlateUnknown: boolean;
  isStaggered: boolean;
  search: Action;
}

export function useTireSearchForm(
  vehicles: Vehicle[],
  place: SearchPlace,
  onSearch: (params: SearchParams) => void,
): TireSearchForm {
  const form = useZodForm(searchFormSchema, {
    method: vehicles.length > 0 ? 'vehicle' : 'plate',
    vehicleId: null,
    plate: '',
    plateRegion: '',
    tireSize: '',
    rearTireSize: null,
    quantity: DEFAULT_QUANTITY,
    axles: 'both',
    ...place,
  });
  const { method, vehicleId, rearTireSize, ...typed } = useWatch({ control: form.control });
  const [lastLookup, setLastLookup] = useState<PlateLookup | null>(null);
  const typedPlate = plateLookupSchema.safeParse(typed).data;
  const isLookupCurrent =
    lastLookup && typedPlate && getPlateKey(lastLookup.plate) === getPlateKey(typedPlate);
  const lookup = isLookupCurrent ? lastLookup : null;
  const unknownPlate = method === 'size' && lookup && !lookup.vehicle ? lookup.plate : null;
  const foundVehicle = method === 'plate' ? (lookup?.vehicle ?? null) : null;
  const chosenVehicle = vehicles.find(({ id }) => id === vehicleId) ?? vehicles[0] ?? null;
  const savedVehicle = method === 'vehicle' ? chosenVehicle : null;

  async function searchByPlate(values: SearchFormValues): Promise<void> {
    const plate = { plate: values.plate, plateRegion: values.plateRegion };
    const vehicle = foundVehicle ?? (await callServer('lookUpPlate', plate)).vehicle;
    setLastLookup({ plate, vehicle: vehicle && { ...vehicle, ...plate } });
    if (!vehicle) return form.setValue('method', 'size');
    // A car with two sizes raises the question of which tires, so the form shows that first.
    if (vehicle.rearTireSize && !foundVehicle) return;
    const vehicleTitle = getVehicleTitle(vehicle);
    onSearch({ ...createSearchParams(vehicle, values), ...plate, vehicleTitle });
  }

  const search = useFormAction(form, (values) => {
    if (values.method === 'plate') return searchByPlate(values);
    if (!savedVehicle) return onSearch({ ...createSearchParams(values, values), ...unknownPlate });
    const car = { vehicleId: savedVehicle.id, vehicleTitle: getVehicleTitle(savedVehicle) };
    return onSearch({ ...createSearchParams(savedVehicle, values), ...car });
  });

  const isStaggered =
    method === 'size'
      ? rearTireSize !== null
      : Boolean((savedVehicle ?? foundVehicle)?.rearTireSize);
  return {
    form,
    savedVehicle,
    foundVehicle,
    isPlateUnknown: unknownPlate !== null,
    isStaggered,
    search,
  };
}
