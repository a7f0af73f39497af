import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseTireSize } from '@/domain/tires/tire-size';
import { translateFieldError } from '@/src/i18n/validation-messages';
import { Field } from '../ui/Field';
import { TextField } from '../ui/TextField';

const DIMENSIONS = ['width', 'aspect', 'rim'] as const;
type SizeTexts = Record<(typeof DIMENSIONS)[number], string>;

function splitSizeText(sizeText: string): SizeTexts {
  const [width = '', aspect = '', rim = ''] = sizeText.split(/[/R]/);
  return { width, aspect, rim };
}

interface TireSizeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** A field validated by `tireSizeSchema`. */
  name: FieldPath<Values>;
  label: string;
}

/** Width, aspect and rim inputs over one text value. A whole size pasted into any of them fills all. */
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

  function changeDimension(dimension: keyof SizeTexts, text: string): void {
    const wholeSize = parseTireSize(text);
    const { width, aspect, rim }: SizeTexts = {
      ...texts,
      [dimension]: text.replace(/[/RZ]/gi, ''),
    };
    onChange('size' in wholeSize ? wholeSize.size : `${width}/${aspect}R${rim}`);
  }

  return (
    <Field label={label} error={translateFieldError(fieldState.error?.message)}>
      {/* The inputs keep the sidewall's order in every language. */}
      <View role="group" aria-label={label} className="flex-row gap-3" style={{ direction: 'ltr' }}>
        {DIMENSIONS.map((dimension) => (
          <TextField
            key={dimension}
            ref={dimension === 'width' ? ref : undefined}
            label={t(`garage.size.${dimension}`)}
            isLabelHidden
            hint={t(`garage.size.${dimension}`)}
            value={texts[dimension]}
            onChangeText={(text) => changeDimension(dimension, text)}
            // The width can start with LT or ST, and the rim can end in .5 or C.
            keyboardType={dimension === 'aspect' ? 'number-pad' : 'numbers-and-punctuation'}
            autoCapitalize="characters"
            autoCorrect={false}
            className="flex-1"
          />
        ))}
      </View>
    </Field>
  );
}
