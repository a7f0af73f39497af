import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { listQuickMessageIds } from '@/domain/jobs/quick-messages';
import { useQueueMessage, useWaitingMessages } from '@/src/offline/useOutbox';
import { PhraseChips } from '../../PhraseChips';
import { ErrorAlert } from '../../ui/Alert';
import { AppText } from '../../ui/AppText';
import { Field } from '../../ui/Field';
import { useOneTapAction } from './useOneTapAction';

const DELIVERY_TONES = { sent: 'success', waiting: 'warning', refused: 'danger' } as const;

export function QuickMessages({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const queueMessage = useQueueMessage();
  const [lastText, setLastText] = useState<string | null>(null);
  const unsentMessage = useWaitingMessages(job.threadId).findLast(({ body }) => body === lastText);
  const send = useOneTapAction(async (text: string) => {
    await queueMessage(job.threadId, text);
    setLastText(text);
  });

  const texts = listQuickMessageIds(job).map((id) => t(`fitter.quickMessages.${id}`));
  if (texts.length === 0) return null;
  const unsentState = unsentMessage?.refusal ? 'refused' : 'waiting';
  const delivery = unsentMessage ? unsentState : 'sent';
  return (
    <Field label={t('fitter.quickMessages.title')}>
      <PhraseChips phrases={texts} onSelect={send.run} />
      {lastText !== null && (
        <AppText variant="detail" tone={DELIVERY_TONES[delivery]} role="status" aria-live="polite">
          {t(`fitter.quickMessages.${delivery}`, { text: lastText })}
        </AppText>
      )}
      <ErrorAlert error={send.error} />
    </Field>
  );
}
