import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/i18n/useFormat';
import { PresetChips } from './PresetChips';
import type { TermFieldProps } from './term-field-props';

const DURATIONS_MIN = [15, 30, 45, 60, 90, 120, 180, 240, 360, 480];

/** The field's value is a number of minutes. */
export function DurationField<Values extends FieldValues, Output>(
  props: TermFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  return (
    <PresetChips
      label={t('providers.terms.duration')}
      presets={DURATIONS_MIN}
      formatValue={formatDuration}
      {...props}
    />
  );
}
