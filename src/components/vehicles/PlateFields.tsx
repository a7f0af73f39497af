import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../ui/FieldRow';
import { FormTextField } from '../ui/FormFields';

interface PlateFieldsProps<Values extends { plate: string; plateRegion: string }, Output> {
  control: Control<Values, unknown, Output>;
  onSubmit: () => unknown;
}

export function PlateFields<Values extends { plate: string; plateRegion: string }, Output>({
  control,
  onSubmit,
}: PlateFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const sharedProps = {
    control,
    autoCapitalize: 'characters',
    autoCorrect: false,
    onSubmitEditing: () => onSubmit(),
  } as const;
  return (
    <FieldRow>
      <FormTextField
        {...sharedProps}
        name={'plate' as FieldPath<Values>}
        label={t('garage.plate')}
        className="flex-[2]"
      />
      <FormTextField
        {...sharedProps}
        name={'plateRegion' as FieldPath<Values>}
        label={t('garage.state')}
        className="flex-1"
      />
    </FieldRow>
  );
}
