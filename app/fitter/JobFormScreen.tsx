import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createFormSchema,
  getFormAnswers,
  listAnswerChanges,
  listJobForms,
  type JobFormId,
} from '@/domain/jobs/forms';
import type { Job } from '@/domain/jobs/job';
import type { AnswerFieldsProps } from '@/src/components/jobs/forms/answer-fields-props';
import { DotNumberFields } from '@/src/components/jobs/forms/DotNumberFields';
import { ReadingFields } from '@/src/components/jobs/forms/ReadingFields';
import { SidewallFields } from '@/src/components/jobs/forms/SidewallFields';
import { SignOffFields } from '@/src/components/jobs/forms/SignOffFields';
import { WheelLockFields } from '@/src/components/jobs/forms/WheelLockFields';
import { useJobLabels } from '@/src/components/jobs/useJobLabels';
import { SyncBanner } from '@/src/components/offline/SyncBanner';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { useFitterJob } from '@/src/offline/useFitterJobs';
import { useQueueJobChanges } from '@/src/offline/useOutbox';

const FIELDS_BY_FORM: Record<JobFormId, ComponentType<AnswerFieldsProps>> = {
  sidewall: SidewallFields,
  wheelLock: WheelLockFields,
  dotNumbers: DotNumberFields,
  readings: ReadingFields,
  signOff: SignOffFields,
};

function JobFormEditor({ job, formId }: { job: Job; formId: JobFormId }): ReactNode {
  const { t } = useTranslation();
  const { getReferenceLabel } = useJobLabels();
  const goBack = useGoBack();
  const queueChanges = useQueueJobChanges();
  // Edits name the values that the fitter saw, so overwriting a newer one leaves a conflict note.
  const [openedJob] = useState(job);
  const initialAnswers = getFormAnswers(openedJob, formId);
  const [schema] = useState(() => createFormSchema(Object.keys(initialAnswers)));
  const form = useZodForm(schema, initialAnswers);
  const save = useFormAction(form, async (answers) => {
    await queueChanges(openedJob, listAnswerChanges(initialAnswers, answers));
    goBack();
  });
  const Fields = FIELDS_BY_FORM[formId];

  return (
    <Screen
      eyebrow={getReferenceLabel(job)}
      title={t(`fitter.forms.${formId}.title`)}
      detail={t(`fitter.forms.${formId}.detail`)}
      banner={<SyncBanner />}
      hasUnsavedChanges={form.formState.isDirty && !save.isPending}
      footer={<ActionButton label={t('common.save')} icon="check" size="large" action={save} />}
    >
      <Fields job={job} control={form.control} />
    </Screen>
  );
}

export function JobFormScreen({
  route: { params },
}: StaticScreenProps<{ jobId: string; formId: JobFormId }>): ReactNode {
  const { t } = useTranslation();
  const job = useFitterJob(params.jobId);
  const isUnknownForm = job.data && !listJobForms(job.data).includes(params.formId);
  return (
    <LoadedScreen
      source={isUnknownForm ? { ...job, data: null } : job}
      title={t('fitter.job.forms')}
    >
      {(data) => <JobFormEditor key={params.formId} job={data} formId={params.formId} />}
    </LoadedScreen>
  );
}
