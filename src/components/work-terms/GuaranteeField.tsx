import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PresetChips } from './PresetChips';
import type { TermFieldProps } from './term-field-props';

const GUARANTEES_MONTHS = [0, 3, 6, 12, 24, 36, 60];

/** The field's value is a number of months. */
export function GuaranteeField<Values extends FieldValues, Output>(
  props: TermFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <PresetChips
      label={t('providers.terms.guarantee')}
      presets={GUARANTEES_MONTHS}
      formatValue={(count) =>
        count > 0 ? t('providers.terms.months', { count }) : t('common.noGuarantee')
      }
      {...props}
    />
  );
}
