import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_MESSAGE_LENGTH } from '@/domain/common/limits';
import { messageSchema } from '@/domain/common/schemas';
import type { Job } from '@/domain/jobs/job';
import { useAction } from '@/src/hooks/useAction';
import { useStoredDraft } from '@/src/hooks/useStoredDraft';
import { listWaitingEdits } from '@/src/offline/outbox-entry';
import { useOutboxEntries, useQueueJobChanges } from '@/src/offline/useOutbox';
import { ActionButton } from '../../ui/ActionButton';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import { NoteList } from '../NoteList';

export function NotesSection({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const queueChanges = useQueueJobChanges();
  const waitingIds = listWaitingEdits(useOutboxEntries(), job.id).map((edit) => edit.id);
  const [draft, saveDraft] = useStoredDraft(`note.${job.id}`);
  const isTooLong = draft.trim().length > MAX_MESSAGE_LENGTH;
  const addNote = useAction(async () => {
    await queueChanges(job, [{ kind: 'note', text: messageSchema.parse(draft) }]);
    saveDraft('');
  });
  return (
    <Section title={t('fitter.job.notes')}>
      <NoteList job={job} waitingIds={waitingIds} />
      <TextField
        label={t('fitter.job.noteLabel')}
        hint={t('fitter.job.noteHint')}
        error={
          isTooLong ? t('common.errors.inputTooLarge', { limit: MAX_MESSAGE_LENGTH }) : undefined
        }
        value={draft}
        onChangeText={saveDraft}
        multiline
      />
      <ActionButton
        label={t('fitter.job.addNote')}
        icon="plus"
        variant="secondary"
        isDisabled={!messageSchema.safeParse(draft).success}
        action={addNote}
      />
    </Section>
  );
}
