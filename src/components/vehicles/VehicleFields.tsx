import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VehicleDetails } from '@/domain/vehicles/vehicle';
import type { VehicleFormValues } from '@/domain/vehicles/vehicle-form';
import { FieldRow, FormTextField } from '../ui/FormFields';
import { SwitchRow } from '../ui/ToggleRows';
import { SidewallGuide } from './SidewallGuide';
import { TireSizeField } from './TireSizeField';

/** A car's tire sizes, make, model and year. */
export function VehicleFields({
  control,
}: {
  control: Control<VehicleFormValues, unknown, VehicleDetails>;
}): ReactNode {
  const { t } = useTranslation();
  const { field: rearField } = useController({ control, name: 'rearTireSize' });
  const isStaggered = rearField.value !== null;
  return (
    <>
      <TireSizeField
        control={control}
        name="tireSize"
        label={t(isStaggered ? 'garage.size.front' : 'garage.size.label')}
      />
      {isStaggered && (
        <TireSizeField control={control} name="rearTireSize" label={t('garage.size.rear')} />
      )}
      <SwitchRow
        label={t('garage.size.staggered')}
        value={isStaggered}
        onChange={(isOn) => rearField.onChange(isOn ? '' : null)}
      />
      <SidewallGuide />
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
