import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { noteFormSchema } from '@/domain/jobs/note-forms';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { listWaitingEdits } from '@/src/offline/outbox-entry';
import { useOutboxEntries, useQueueJobChanges } from '@/src/offline/useOutbox';
import { ErrorAlert } from '../../ui/Alert';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormFields';
import { Section } from '../../ui/Section';
import { UnsavedChangesGuard } from '../../ui/UnsavedChangesGuard';
import { NoteList } from '../NoteList';

export function NotesSection({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const queueChanges = useQueueJobChanges();
  const waitingIds = listWaitingEdits(useOutboxEntries(), job.id).map((edit) => edit.id);
  const form = useZodForm(noteFormSchema, { text: '' });
  const addNote = useFormAction(form, async ({ text }) => {
    await queueChanges(job, [{ kind: 'note', text }]);
    form.reset();
  });
  return (
    <Section title={t('fitter.job.notes')}>
      <NoteList job={job} waitingIds={waitingIds} />
      <FormTextField
        control={form.control}
        name="text"
        label={t('fitter.job.noteLabel')}
        hint={t('fitter.job.noteHint')}
        multiline
      />
      <ErrorAlert error={addNote.error} />
      <Button
        label={t('fitter.job.addNote')}
        icon="plus"
        variant="secondary"
        onPress={addNote.run}
      />
      {form.formState.isDirty && <UnsavedChangesGuard />}
    </Section>
  );
}
