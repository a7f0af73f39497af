import { useRef, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import {
  editSizeText,
  SIZE_DIMENSIONS,
  splitSizeText,
  type SizeDimension,
} from '@/domain/tires/size-inputs';
import { translateFieldError } from '@/src/i18n/validation-messages';
import { Field } from '../ui/Field';
import { TextField } from '../ui/TextField';

interface TireSizeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** A field validated by `tireSizeSchema`. */
  name: FieldPath<Values>;
  label: string;
}

/** Width, aspect and rim inputs over one text value. The focus moves on as each one is filled. */
export function TireSizeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: TireSizeFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const texts = splitSizeText(value ?? '');
  const inputs = useRef<Partial<Record<SizeDimension, TextInput | null>>>({});

  function changeDimension(dimension: SizeDimension, text: string): void {
    const { sizeText, focusedDimension } = editSizeText(value ?? '', dimension, text);
    onChange(sizeText);
    inputs.current[focusedDimension]?.focus();
  }

  return (
    <Field label={label} error={translateFieldError(fieldState.error?.message)}>
      {/* The inputs keep the sidewall's order in every language. */}
      <View role="group" aria-label={label} className="flex-row gap-3" style={{ direction: 'ltr' }}>
        {SIZE_DIMENSIONS.map((dimension) => (
          <TextField
            key={dimension}
            ref={(input) => {
              inputs.current[dimension] = input;
              if (dimension === 'width') ref(input);
            }}
            label={t(`garage.size.${dimension}`)}
            isLabelHidden
            hint={t(`garage.size.${dimension}`)}
            value={texts[dimension]}
            onChangeText={(text) => changeDimension(dimension, text)}
            // The width can start with LT or ST, and the rim can end in .5 or C.
            keyboardType={dimension === 'aspect' ? 'number-pad' : 'numbers-and-punctuation'}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            className="flex-1"
          />
        ))}
      </View>
    </Field>
  );
}
