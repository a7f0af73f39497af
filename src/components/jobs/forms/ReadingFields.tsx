import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WHEEL_FIELDS } from '@/domain/jobs/answers';
import { FormTextField } from '../../ui/FormFields';
import { useJobLabels } from '../useJobLabels';
import type { AnswerFieldsProps } from './answer-fields-props';
import { WheelGrid } from './WheelGrid';

export function ReadingFields({ control }: AnswerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { getAnswerLabel } = useJobLabels();
  return (
    <>
      <WheelGrid>
        {(wheel) =>
          WHEEL_FIELDS.map((field) => (
            <FormTextField
              key={field}
              control={control}
              name={`${field}_${wheel}`}
              label={t(`fitter.answers.${field}`)}
              aria-label={getAnswerLabel(`${field}_${wheel}`)}
              inputMode="decimal"
            />
          ))
        }
      </WheelGrid>
      <FormTextField
        control={control}
        name="torque"
        label={t('fitter.answers.torque')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="odometer"
        label={t('fitter.answers.odometer')}
        inputMode="numeric"
      />
    </>
  );
}
