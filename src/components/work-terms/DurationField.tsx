import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getLongestOpeningMin } from '@/domain/scheduling/opening-hours';
import { useShop } from '@/src/hooks/useShop';
import { useFormat } from '@/src/i18n/useFormat';
import { Alert } from '../ui/Alert';
import { PresetChips } from './PresetChips';
import type { TermFieldProps } from './term-field-props';

const DURATIONS_MIN = [15, 30, 45, 60, 90, 120, 180, 240, 360, 480];

/** The field's value is a number of minutes. */
export function DurationField<Values extends FieldValues, Output>({
  needsSlot = true,
  ...props
}: TermFieldProps<Values, Output> & { needsSlot?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const shop = useShop().data;
  const durationMin: number = useWatch({ control: props.control, name: props.name });
  return (
    <>
      <PresetChips
        label={t('providers.terms.duration')}
        presets={DURATIONS_MIN}
        formatValue={formatDuration}
        {...props}
      />
      {needsSlot && shop && durationMin > getLongestOpeningMin(shop) && (
        <Alert tone="warning" message={t('providers.terms.durationTooLong')} />
      )}
    </>
  );
}
