import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EXAMPLE_COMMANDS } from '@/domain/voice/example-commands';
import { useLanguage } from '@/src/i18n/language';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chips';
import type { VoiceDialog } from './useVoiceDialog';

/** Offers the answers to the open question, or else every command, to tap instead of saying it. */
export function VoiceChoices({ dialog }: { dialog: VoiceDialog }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { question } = dialog;

  if (question) {
    return (
      <>
        {question.type === 'confirm' && (
          <Button
            label={t(`voice.confirmLabel.${question.action.kind}`)}
            icon="check"
            size="large"
            onPress={() => dialog.answerQuestion(true)}
          />
        )}
        <Button
          label={t('voice.cancel')}
          variant="secondary"
          onPress={() => dialog.answerQuestion(false)}
        />
      </>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {EXAMPLE_COMMANDS[language].map((text) => (
        <Chip
          key={text}
          label={text}
          className="grow"
          onPress={() => dialog.submitInput({ text, isSpoken: false })}
        />
      ))}
    </View>
  );
}
