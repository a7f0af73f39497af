import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { FormRadioChips } from '../ui/FormFields';
import type { TermFieldProps } from './term-field-props';

interface PresetChipsProps<Values extends FieldValues, Output> extends TermFieldProps<
  Values,
  Output
> {
  label: string;
  presets: number[];
  formatValue: (value: number) => string;
}

/** Chooses a number among `presets`. A saved value that is not one of them stays available. */
export function PresetChips<Values extends FieldValues, Output>({
  presets,
  formatValue,
  ...fieldProps
}: PresetChipsProps<Values, Output>): ReactNode {
  const currentValue: unknown = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const [initialValue] = useState(currentValue);
  const options = [...new Set([...presets, initialValue, currentValue])]
    .filter((value) => typeof value === 'number')
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatValue(value) }));
  return <FormRadioChips options={options} isStretched {...fieldProps} />;
}
