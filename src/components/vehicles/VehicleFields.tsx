import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VehicleDetails } from '@/domain/vehicles/vehicle';
import type { VehicleFormValues } from '@/domain/vehicles/vehicle-form';
import { FieldRow, FormTextField } from '../ui/FormFields';
import { AxleSizeFields } from './AxleSizeFields';

/** A car's tire sizes, make, model and year. */
export function VehicleFields({
  control,
}: {
  control: Control<VehicleFormValues, unknown, VehicleDetails>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AxleSizeFields control={control} />
      <FieldRow>
        <FormTextField
          control={control}
          name="year"
          label={t('garage.year')}
          inputMode="numeric"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="make"
          label={t('garage.make')}
          autoCapitalize="words"
          className="flex-[2]"
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="model"
        label={t('garage.model')}
        autoCapitalize="words"
      />
    </>
  );
}
