import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { colors } from '@/src/constants/theme';
import { getFieldErrorProps } from './control-props';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  onBlur,
  selectTextOnFocus,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorder = isFocused ? 'border-accent' : 'border-outline';
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      className={className}
    >
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        // react-native-web selects on a timer, so the second key could overwrite a quick first one.
        selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
        onFocus={({ target }) => {
          setIsFocused(true);
          if (selectTextOnFocus && Platform.OS === 'web') {
            (target as unknown as HTMLInputElement).select();
          }
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`w-full rounded-md border bg-card px-3.5 py-3 font-body text-[16px] text-text ${inputProps.multiline ? 'max-h-60 min-h-24' : 'min-h-[50px]'} ${error ? 'border-danger' : idleBorder}`}
        {...getFieldErrorProps(error)}
        {...inputProps}
      />
    </Field>
  );
}
