import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listExpectedSizes, listFormKeys, type FormAnswers } from '@/domain/jobs/forms';
import { useFormat } from '@/src/i18n/useFormat';
import { DetailList } from '../../ui/DetailList';
import { FormTextField } from '../../ui/FormFields';
import { useJobLabels } from '../useJobLabels';
import type { AnswerFieldsProps } from './answer-fields-props';
import { SizeMismatchAlert } from './SizeMismatchAlert';

export function SidewallFields({ job, control }: AnswerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  const { getAnswerLabel } = useJobLabels();
  const answers = useWatch({ control }) as FormAnswers;
  const bookedRows = listExpectedSizes(job).map((size) => ({
    label: t('fitter.forms.bookedSize'),
    value: formatCode(size),
  }));
  return (
    <>
      <DetailList rows={bookedRows} />
      {listFormKeys(job, 'sidewall').map((key) => (
        <FormTextField
          key={key}
          control={control}
          name={key}
          label={getAnswerLabel(key)}
          hint={t('fitter.forms.sizeHint')}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ))}
      <SizeMismatchAlert job={job} answers={answers} />
    </>
  );
}
