import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { Alert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { Speech } from './useSpeech';

/** Shows the words as they are heard, or why none were. */
export function SpeechStatus({ speech }: { speech: Speech }): ReactNode {
  const { t } = useTranslation();
  // Not an Alert: a screen reader's announcement would be recorded too.
  if (speech.isListening) {
    return (
      <Card tone="accent">
        <AppText>{speech.partialTranscript || t('voice.speech.speakNow')}</AppText>
      </Card>
    );
  }
  if (!speech.problem) return null;
  return (
    <Alert tone="warning" icon="mic-off" message={t(`voice.speech.problems.${speech.problem}`)}>
      {speech.problem === 'denied' && <OpenSettingsButton />}
    </Alert>
  );
}
