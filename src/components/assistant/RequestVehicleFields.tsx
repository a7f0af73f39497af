import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { switchTireSizes } from '@/domain/requests/requested-tires';
import type { Vehicle } from '@/domain/vehicles/vehicle';
import type { RequestForm } from '@/src/hooks/useRequestForm';
import { useVehicleOptions } from '../bookings/useVehicleOptions';
import { Button } from '../ui/Button';
import { RadioChips } from '../ui/Chips';
import { FieldRow, FormTextField } from '../ui/FormFields';
import { Section } from '../ui/Section';

/** Picks a saved car or describes another, which needs no plate or tire size. */
export function RequestVehicleFields({
  form,
  vehicles,
}: {
  form: RequestForm;
  vehicles: Vehicle[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = form;
  const { field } = useController({ control, name: 'vehicleId' });
  const options = [
    ...useVehicleOptions(vehicles),
    { value: null, label: t('assistant.summary.otherCar') },
  ];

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
      {vehicles.length > 0 && (
        <RadioChips
          label={t('requests.details.car')}
          isLabelHidden
          options={options}
          value={field.value}
          onChange={changeVehicle}
        />
      )}
      {field.value === null && (
        <>
          <FieldRow>
            <FormTextField
              control={control}
              name="unsavedVehicle.year"
              label={t('garage.year')}
              inputMode="numeric"
              className="flex-1"
            />
            <FormTextField
              control={control}
              name="unsavedVehicle.make"
              label={t('garage.make')}
              autoCapitalize="words"
              className="flex-[2]"
            />
          </FieldRow>
          <FormTextField
            control={control}
            name="unsavedVehicle.model"
            label={t('garage.model')}
            autoCapitalize="words"
          />
        </>
      )}
      {vehicles.length === 0 && (
        <Button
          label={t('assistant.summary.addByPlate')}
          icon="plus"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Vehicle', {})}
        />
      )}
    </Section>
  );
}
