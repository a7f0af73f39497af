import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { noteFormSchema } from '@/domain/jobs/note-forms';
import { useProfile } from '@/src/auth/useSession';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { listWaitingEdits } from '@/src/offline/outbox-entry';
import { useOutboxEntries, useQueueJobChanges } from '@/src/offline/useOutbox';
import { ErrorAlert } from '../../ui/Alert';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormFields';
import { Section } from '../../ui/Section';
import { UnsavedChangesGuard } from '../../ui/UnsavedChangesGuard';
import { NoteList } from '../NoteList';

// A tablet swaps the job in its pane without leaving the screen, so no guard asks first.
const draftsByKey = new Map<string, string>();

export function NotesSection({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const queueChanges = useQueueJobChanges();
  const waitingIds = listWaitingEdits(useOutboxEntries(), job.id).map((edit) => edit.id);
  const draftKey = `${useProfile().id} ${job.id}`;
  const form = useZodForm(noteFormSchema, { text: draftsByKey.get(draftKey) ?? '' });
  const draft = useWatch({ control: form.control, name: 'text' });
  useEffect(() => void draftsByKey.set(draftKey, draft), [draftKey, draft]);
  const addNote = useFormAction(form, async ({ text }) => {
    await queueChanges(job, [{ kind: 'note', text }]);
    form.reset({ text: '' });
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
