import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SEARCH_METHODS } from '@/domain/tires/search-form';
import type { Vehicle } from '@/domain/vehicles/vehicle';
import { Alert } from '../ui/Alert';
import { RadioChips } from '../ui/Chips';
import { FormRadioChips } from '../ui/FormFields';
import { AxleSizeFields } from '../vehicles/AxleSizeFields';
import { PlateFields } from '../vehicles/PlateFields';
import { useVehicleOptions } from '../vehicles/useVehicleOptions';
import { VehicleCard } from '../vehicles/VehicleCard';
import type { TireSearchForm } from './useTireSearchForm';

const METHOD_ICONS = { vehicle: 'truck', plate: 'hash', size: 'disc' } as const;

/** The part of the search form that settles the tire size: a saved car, a plate or the size itself. */
export function SearchCarFields({
  form,
  vehicles,
  savedVehicle,
  foundVehicle,
  isPlateUnknown,
  search,
}: TireSearchForm & { vehicles: Vehicle[] }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const method = useWatch({ control, name: 'method' });
  const vehicleOptions = useVehicleOptions(vehicles);
  const methods = SEARCH_METHODS.filter((value) => value !== 'vehicle' || vehicles.length > 0);
  const vehicle = savedVehicle ?? foundVehicle;
  return (
    <>
      <FormRadioChips
        control={control}
        name="method"
        label={t('tires.search.method')}
        isLabelHidden
        isStretched
        options={methods.map((value) => ({
          value,
          label: t(`tires.search.methods.${value}`),
          icon: METHOD_ICONS[value],
        }))}
      />
      {savedVehicle && vehicles.length > 1 && (
        <RadioChips
          label={t('booking.car')}
          options={vehicleOptions}
          value={savedVehicle.id}
          onChange={(vehicleId) => form.setValue('vehicleId', vehicleId)}
        />
      )}
      {method === 'plate' && <PlateFields control={control} onSubmit={search.run} />}
      {vehicle && <VehicleCard vehicle={vehicle} />}
      {isPlateUnknown && <Alert tone="warning" message={t('garage.plateNotFound')} />}
      {method === 'size' && <AxleSizeFields control={control} />}
    </>
  );
}
