import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { switchTireSizes } from '@/domain/requests/requested-tires';
import type { Vehicle } from '@/domain/vehicles/vehicle';
import { useFormat } from '@/src/i18n/useFormat';
import { RadioChips } from '../ui/Chips';
import { Section } from '../ui/Section';
import { AddCarButton } from '../vehicles/AddCarButton';
import { MakeModelFields } from '../vehicles/MakeModelFields';
import { useVehicleOptions } from '../vehicles/useVehicleOptions';
import type { RequestForm } from './useRequestForm';

interface RequestVehicleFieldsProps {
  form: RequestForm;
  vehicles: Vehicle[];
  /** The car of the tire search that led here, if its lookup found one. */
  searchedVehicleTitle: string | undefined;
}

/** Picks a saved car or describes another, which needs no plate or tire size. */
export function RequestVehicleFields({
  form,
  vehicles,
  searchedVehicleTitle,
}: RequestVehicleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { field } = useController({ control, name: 'vehicleId' });
  const { formatCode } = useFormat();
  const plate = form.getValues('plate')?.plate;
  const isIdentifiedByPlate = Boolean(plate && searchedVehicleTitle);
  const unsavedLabel = plate
    ? formatCode([searchedVehicleTitle, plate].filter(Boolean).join(' · '))
    : t('assistant.summary.otherCar');
  const options = [...useVehicleOptions(vehicles), { value: null, label: unsavedLabel }];
  const hasKnownCar = vehicles.length > 0 || Boolean(plate);

  function changeVehicle(vehicleId: string | null): void {
    const previousVehicle = vehicles.find(({ id }) => id === field.value);
    const nextVehicle = vehicles.find(({ id }) => id === vehicleId);
    field.onChange(vehicleId);
    if (nextVehicle)
      form.setValue(
        'tires',
        switchTireSizes(form.getValues('tires'), previousVehicle, nextVehicle),
      );
  }

  return (
    <Section title={t('requests.details.car')}>
      {hasKnownCar && (
        <RadioChips
          label={t('requests.details.car')}
          isLabelHidden
          isStretched
          options={options}
          value={field.value}
          onChange={changeVehicle}
        />
      )}
      {field.value === null && !isIdentifiedByPlate && (
        <MakeModelFields
          control={control}
          names={{
            year: 'unsavedVehicle.year',
            make: 'unsavedVehicle.make',
            model: 'unsavedVehicle.model',
          }}
        />
      )}
      {!hasKnownCar && (
        <AddCarButton label={t('assistant.summary.addByPlate')} variant="text" size="small" />
      )}
    </Section>
  );
}
