import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Job } from '@/domain/jobs/job';
import { EXAMPLE_COMMANDS } from '@/domain/voice/example-commands';
import { useLanguage } from '@/src/i18n/language';
import { stopReadingAloud } from '@/src/services/speech/read-aloud';
import { useJobLabels } from '../jobs/useJobLabels';
import { MicrophoneButton } from '../speech/MicrophoneButton';
import { SpeechStatus } from '../speech/SpeechStatus';
import { useSpeech } from '../speech/useSpeech';
import { FormSheet } from '../ui/FormSheet';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { useVoiceDialog } from './useVoiceDialog';
import { VoiceChoices } from './VoiceChoices';
import { VoiceResponse } from './VoiceResponse';

export function VoiceAssistantSheet({
  job,
  onClose,
}: {
  job: Job;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const taskLabels = job.tasks.map(useJobLabels().getTaskLabel);
  const dialog = useVoiceDialog(job, taskLabels);
  const [typedText, setTypedText] = useState('');
  const speech = useSpeech(submitTranscript, [...EXAMPLE_COMMANDS[useLanguage()], ...taskLabels]);
  const { question } = dialog;
  const fieldLabel =
    question?.type === 'dictate'
      ? t(`voice.dictationLabel.${question.target}`)
      : t('voice.command');

  // The recognizer would transcribe the assistant's own voice.
  useEffect(() => {
    if (speech.isListening) void stopReadingAloud();
  }, [speech.isListening]);
  useEffect(() => () => void stopReadingAloud(), []);

  async function submitTranscript(text: string): Promise<void> {
    const isHandled = await dialog.submitInput({ text, isSpoken: true });
    // A failed dictation moves to the field, where it can be corrected and sent again.
    if (!isHandled) setTypedText((previous) => `${previous} ${text}`.trim());
  }

  async function submitTypedText(): Promise<void> {
    const text = typedText.trim();
    if (text && (await dialog.submitInput({ text, isSpoken: false }))) setTypedText('');
  }

  return (
    <FormSheet
      title={t('voice.title')}
      isDirty={typedText !== ''}
      isDismissible={typedText === '' && question === null && !speech.isListening}
      onClose={onClose}
    >
      <VoiceResponse dialog={dialog} />
      {/* The transcript takes their room, so that the held button stays on a small screen. */}
      {!speech.isListening && <VoiceChoices dialog={dialog} />}
      <View className="flex-row gap-2">
        <TextField
          label={fieldLabel}
          isLabelHidden
          placeholder={fieldLabel}
          hint={speech.isAvailable === false ? t('voice.speech.problems.unavailable') : undefined}
          value={typedText}
          enterKeyHint="go"
          onChangeText={setTypedText}
          onSubmitEditing={submitTypedText}
          className="flex-1"
        />
        <View className="pt-[3px]">
          <IconButton
            icon="arrow-right"
            label={t('common.continue')}
            isDisabled={!typedText.trim()}
            onPress={submitTypedText}
          />
        </View>
      </View>
      <SpeechStatus speech={speech} />
      <MicrophoneButton speech={speech} size="large" />
    </FormSheet>
  );
}
