import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { VehicleDetails } from '@/domain/vehicles/vehicle';
import type { VehicleFormValues } from '@/domain/vehicles/vehicle-form';
import { AxleSizeFields } from './AxleSizeFields';
import { MakeModelFields } from './MakeModelFields';

/** A car's tire sizes, make, model and year. */
export function VehicleFields({
  control,
}: {
  control: Control<VehicleFormValues, unknown, VehicleDetails>;
}): ReactNode {
  return (
    <>
      <AxleSizeFields control={control} />
      <MakeModelFields control={control} names={{ year: 'year', make: 'make', model: 'model' }} />
    </>
  );
}
