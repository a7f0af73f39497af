import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseZipList } from '@/domain/geo/zip-list';
import { formatZipList } from '@/domain/shops/coverage';
import { useZipList } from '@/src/hooks/useZipList';
import { useFormat } from '@/src/i18n/useFormat';
import { translateFieldError } from '@/src/i18n/validation-messages';
import { Alert } from '../ui/Alert';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

const MAX_LISTED_PROBLEMS = 8;
const MAX_INPUT_HEIGHT = 160;

interface ZipListFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** A text field validated by `zipListSchema`. */
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** Takes ZIPs typed or pasted in any form, and flags each entry that is not a known ZIP. */
export function ZipListField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: ZipListFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { rejected, lookup } = useZipList(value);
  const unknownZips = lookup.data?.unknownZips ?? [];
  const flagged = [
    ...rejected,
    ...unknownZips.map((text) => ({ text, problem: 'unknown' as const })),
  ];
  const problems = flagged
    .slice(0, MAX_LISTED_PROBLEMS)
    .map(({ text, problem }) => t(`office.zips.problem.${problem}`, { text: formatCode(text) }));

  function removeFlagged(): void {
    onChange(formatZipList(parseZipList(value).zips.filter((zip) => !unknownZips.includes(zip))));
  }

  return (
    <View className="gap-2">
      <TextField
        ref={ref}
        label={label}
        hint={hint ?? t('office.zips.hint')}
        error={translateFieldError(fieldState.error?.message)}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        multiline
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        style={{ maxHeight: MAX_INPUT_HEIGHT }}
      />
      {flagged.length > 0 && (
        <Alert tone="warning" message={problems.join('\n')}>
          <Button
            label={t('office.zips.removeFlagged', { number: flagged.length })}
            variant="secondary"
            size="small"
            onPress={removeFlagged}
          />
        </Alert>
      )}
    </View>
  );
}
