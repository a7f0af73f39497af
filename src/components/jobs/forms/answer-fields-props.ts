import type { Control } from 'react-hook-form';
import type { FormAnswers } from '@/domain/jobs/forms';
import type { Job } from '@/domain/jobs/job';

export type AnswersControl = Control<FormAnswers, unknown, FormAnswers>;

export interface AnswerFieldsProps {
  job: Job;
  control: AnswersControl;
}
