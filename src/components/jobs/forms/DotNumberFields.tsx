import type { ReactNode } from 'react';
import { listFormKeys } from '@/domain/jobs/forms';
import { FormTextField } from '../../ui/FormFields';
import { useJobLabels } from '../useJobLabels';
import type { AnswerFieldsProps } from './answer-fields-props';

export function DotNumberFields({ job, control }: AnswerFieldsProps): ReactNode {
  const { getAnswerLabel } = useJobLabels();
  return listFormKeys(job, 'dotNumbers').map((key) => (
    <FormTextField
      key={key}
      control={control}
      name={key}
      label={getAnswerLabel(key)}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  ));
}
