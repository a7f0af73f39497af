import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { noteFormSchema } from '@/domain/jobs/note-forms';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { useQueueJobChanges } from '@/src/offline/useOutbox';
import { PhraseChips } from '../../PhraseChips';
import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormFields';
import { FormSheet } from '../../ui/FormSheet';

const COMMON_REASON_IDS = ['noShow', 'noKey', 'wrongParts', 'unsafe'] as const;

function ReasonSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const queueChanges = useQueueJobChanges();
  const form = useZodForm(noteFormSchema, { text: '' });
  const cancel = useFormAction(form, async ({ text }) => {
    await queueChanges(job, [{ kind: 'couldNotComplete', reason: text }]);
    onClose();
  });
  const reasons = COMMON_REASON_IDS.map((id) => t(`fitter.couldNotComplete.reasons.${id}`));

  /** Replaces another common reason, but adds to typed text. */
  function selectReason(reason: string): void {
    const text = form.getValues('text');
    const newText = reasons.includes(text) ? reason : `${text}\n${reason}`.trim();
    form.setValue('text', newText, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      title={t('fitter.couldNotComplete.title')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <AppText tone="muted">{t('fitter.couldNotComplete.message')}</AppText>
      <PhraseChips phrases={reasons} onSelect={selectReason} />
      <FormTextField
        control={form.control}
        name="text"
        label={t('fitter.couldNotComplete.reasonLabel')}
        multiline
      />
      <ActionButton label={t('fitter.couldNotComplete.confirm')} variant="danger" action={cancel} />
    </FormSheet>
  );
}

export function CouldNotCompleteButton({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('fitter.couldNotComplete.title')}
        icon="slash"
        variant="danger"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReasonSheet job={job} onClose={() => setIsOpen(false)} />}
    </>
  );
}
