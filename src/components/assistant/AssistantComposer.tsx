import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMessageLimit } from '@/domain/requests/conversation';
import { MessageField } from '../chat/MessageField';
import { MicrophoneButton } from '../speech/MicrophoneButton';
import { SpeechStatus } from '../speech/SpeechStatus';
import { useSpeech } from '../speech/useSpeech';
import { Alert } from '../ui/Alert';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { DraftPhotoPicker } from './DraftPhotoPicker';
import type { DraftEditor } from './useRequestDraft';

interface AssistantComposerProps {
  editor: DraftEditor;
  onSend: (text: string) => void;
}

/** The message field, with photos and the microphone. */
export function AssistantComposer({ editor, onSend }: AssistantComposerProps): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = editor;
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const limit = getMessageLimit(draft.entries);
  const typedText = draft.unsentText.trim();

  /** Text over the limit stays in the field, to be shortened. */
  function sendText(text: string): void {
    const isWithinLimit = text.length <= limit;
    updateDraft(() => ({ unsentText: isWithinLimit ? '' : text }));
    if (isWithinLimit) onSend(text);
  }
  const speech = useSpeech((transcript) => sendText(`${typedText} ${transcript}`.trim()));
  const isMicrophoneShown = speech.isListening || (speech.isAvailable && typedText === '');

  return (
    <>
      <SpeechStatus speech={speech} />
      {typedText.length > limit && (
        <Alert tone="danger" message={t('validation.tooLong', { limit })} />
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon="camera"
          label={t('assistant.addPhotos')}
          onPress={() => setIsPhotoSheetOpen(true)}
        />
        <MessageField
          label={t('assistant.message')}
          value={draft.unsentText}
          onChangeText={(unsentText) => updateDraft(() => ({ unsentText }))}
        />
        {isMicrophoneShown ? (
          <MicrophoneButton speech={speech} />
        ) : (
          <IconButton
            icon="send"
            tone="onAccent"
            label={t('assistant.send')}
            isDisabled={typedText === ''}
            onPress={() => sendText(typedText)}
          />
        )}
      </View>
      {isPhotoSheetOpen && (
        <Sheet title={t('photos.title')} onClose={() => setIsPhotoSheetOpen(false)}>
          <DraftPhotoPicker editor={editor} />
          <Button
            label={t('assistant.done')}
            icon="check"
            onPress={() => setIsPhotoSheetOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}
