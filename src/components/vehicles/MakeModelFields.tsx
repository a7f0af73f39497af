import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../ui/FieldRow';
import { FormTextField } from '../ui/FormFields';

interface MakeModelFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  names: Record<'year' | 'make' | 'model', FieldPath<Values>>;
}

export function MakeModelFields<Values extends FieldValues, Output>({
  control,
  names,
}: MakeModelFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const nameProps = { control, autoCapitalize: 'words' } as const;
  return (
    <>
      <FieldRow>
        <FormTextField
          control={control}
          name={names.year}
          label={t('garage.year')}
          inputMode="numeric"
          className="flex-1"
        />
        <FormTextField
          {...nameProps}
          name={names.make}
          label={t('garage.make')}
          className="flex-[2]"
        />
      </FieldRow>
      <FormTextField {...nameProps} name={names.model} label={t('garage.model')} />
    </>
  );
}
