import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../ui/ToggleRows';
import { SidewallGuide } from './SidewallGuide';
import { TireSizeField } from './TireSizeField';

interface SizeValues {
  tireSize: string;
  /** Null while both axles have one size. */
  rearTireSize: string | null;
}

/** One tire size, or a front and a rear one, with the picture of where to read it. */
export function AxleSizeFields<Values extends SizeValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  const rearName = 'rearTireSize' as FieldPath<Values>;
  const { field: rearField } = useController({ control, name: rearName });
  const isStaggered = rearField.value !== null;
  return (
    <>
      <TireSizeField
        control={control}
        name={'tireSize' as FieldPath<Values>}
        label={t(isStaggered ? 'garage.size.front' : 'garage.size.label')}
      />
      {isStaggered && (
        <TireSizeField control={control} name={rearName} label={t('garage.size.rear')} />
      )}
      <SwitchRow
        label={t('garage.size.staggered')}
        value={isStaggered}
        onChange={(isOn) => rearField.onChange(isOn ? '' : null)}
      />
      <SidewallGuide />
    </>
  );
}
