import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import type { JobChange } from '@/domain/jobs/job-edit';
import { noteFormSchema, optionalNoteFormSchema } from '@/domain/jobs/note-forms';
import { createStatusChanges, meetsCompletionRule } from '@/domain/jobs/transitions';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { useQueueJobChanges } from '@/src/offline/useOutbox';
import { ActionButton } from '../../ui/ActionButton';
import { Alert } from '../../ui/Alert';
import { AppText } from '../../ui/AppText';
import { FormTextField } from '../../ui/FormFields';
import { FormSheet } from '../../ui/FormSheet';
import { useJobLabels } from '../useJobLabels';

export function CompleteSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { getTaskLabel } = useJobLabels();
  const queueChanges = useQueueJobChanges();
  const openTasks = job.tasks.filter((task) => !task.done);
  const schema = meetsCompletionRule(job) ? optionalNoteFormSchema : noteFormSchema;
  const form = useZodForm(schema, { text: '' });
  const complete = useFormAction(form, async ({ text }) => {
    const notes: JobChange[] = text ? [{ kind: 'note', text }] : [];
    await queueChanges(job, [...notes, ...createStatusChanges(job, 'completed')]);
    onClose();
  });

  return (
    <FormSheet
      title={t('fitter.complete.title')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <AppText tone="muted">{t('fitter.complete.message')}</AppText>
      {openTasks.length > 0 && (
        <>
          <Alert tone="warning" message={t('fitter.complete.openTasks')}>
            <AppText isBold>
              {openTasks.map((task) => `• ${getTaskLabel(task)}`).join('\n')}
            </AppText>
          </Alert>
          <FormTextField
            control={form.control}
            name="text"
            label={t('fitter.complete.noteLabel')}
            hint={t('fitter.job.noteHint')}
            multiline
          />
        </>
      )}
      <ActionButton
        label={t('fitter.complete.confirm')}
        icon="check"
        size="large"
        action={complete}
      />
    </FormSheet>
  );
}
