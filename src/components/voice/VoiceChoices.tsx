import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EXAMPLE_COMMANDS } from '@/domain/voice/example-commands';
import { useLanguage } from '@/src/i18n/language';
import { PhraseChips } from '../PhraseChips';
import { Button } from '../ui/Button';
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
    <PhraseChips
      phrases={EXAMPLE_COMMANDS[language]}
      onSelect={(text) => dialog.submitInput({ text, isSpoken: false })}
    />
  );
}
