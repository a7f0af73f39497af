import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { VehicleDetails } from '@/domain/vehicles/vehicle';
import { getVehicleFormValues, type VehicleFormValues } from '@/domain/vehicles/vehicle-form';
import { callServer } from '@/src/api/call-server';
import { useAction, type Action } from '@/src/hooks/useAction';

interface PlateLookup {
  lookUp: Action;
  lookupResult: 'found' | 'notFound' | null;
}

/** Fills `form` with the car of its plate. */
export function usePlateLookup(
  form: UseFormReturn<VehicleFormValues, unknown, VehicleDetails>,
): PlateLookup {
  const [lookupResult, setLookupResult] = useState<PlateLookup['lookupResult']>(null);
  const lookUp = useAction(async () => {
    const { plate, plateRegion } = form.getValues();
    // The schema allows a car with no plate.
    if (!plate.trim()) return form.setError('plate', { message: 'validation.plateInvalid' });
    if (!plateRegion.trim())
      return form.setError('plateRegion', { message: 'validation.regionInvalid' });
    if (!(await form.trigger(['plate', 'plateRegion']))) return;
    const { vehicle } = await callServer('lookUpPlate', { plate, plateRegion });
    if (vehicle) {
      const values = getVehicleFormValues({ ...vehicle, plate, plateRegion });
      form.reset(values, { keepDefaultValues: true });
    }
    setLookupResult(vehicle ? 'found' : 'notFound');
  });
  return { lookUp, lookupResult };
}
