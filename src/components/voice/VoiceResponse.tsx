import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VoiceStep } from '@/domain/voice/voice-dialog';
import type { Tone } from '@/src/constants/theme';
import { Alert, ErrorAlert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import type { VoiceDialog } from './useVoiceDialog';

const TONE_BY_STEP_TYPE: Record<VoiceStep['type'], Tone> = {
  perform: 'success',
  reply: 'warning',
  confirm: 'accent',
  dictate: 'accent',
};

/** Shows what the assistant heard and what it made of it. */
export function VoiceResponse({ dialog }: { dialog: VoiceDialog }): ReactNode {
  const { t } = useTranslation();
  const { lastTurn, question, error } = dialog;
  // An earlier success must not show beside a failure, but an open question can be answered again.
  if (error && !question) return <ErrorAlert error={error} />;
  if (!lastTurn) return <AppText tone="muted">{t('voice.prompt')}</AppText>;
  return (
    <>
      {lastTurn.input && (
        <AppText tone="muted">{t('voice.heard', { text: lastTurn.input.text })}</AppText>
      )}
      <Alert
        tone={TONE_BY_STEP_TYPE[lastTurn.step.type]}
        icon={question ? 'help-circle' : undefined}
        message={lastTurn.response}
      />
      <ErrorAlert error={error} />
    </>
  );
}
