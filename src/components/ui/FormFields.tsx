import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateFieldError } from '@/src/i18n/validation-messages';
import { CheckboxChips, RadioChips, type ChipGroupProps } from './Chips';
import { Stepper, type StepperProps } from './Stepper';
import { TextField, type TextFieldProps } from './TextField';
import { SwitchRow, type ToggleRowProps } from './ToggleRows';

/** A kit control's props, with its value bound to one field of a react-hook-form form. */
type BoundProps<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={translateFieldError(fieldState.error?.message)}
      {...props}
    />
  );
}

export function FormZipField<Values extends FieldValues, Output>(
  props: BoundProps<Omit<TextFieldProps, 'label'>, Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('common.zip')}
      inputMode="numeric"
      autoComplete="postal-code"
      {...props}
    />
  );
}

export function FormRadioChips<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChipGroupProps<unknown>, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <RadioChips
      value={field.value}
      onChange={field.onChange}
      error={translateFieldError(fieldState.error?.message)}
      {...props}
    />
  );
}

export function FormCheckboxChips<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChipGroupProps<unknown>, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <CheckboxChips
      values={field.value}
      onChange={field.onChange}
      error={translateFieldError(fieldState.error?.message)}
      {...props}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ToggleRowProps, Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}

export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<StepperProps, Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <Stepper value={field.value} onChange={field.onChange} {...props} />;
}
