import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';
import { MAX_MESSAGE_LENGTH } from '@/domain/common/limits';
import { messageSchema } from '@/domain/common/schemas';
import { useProfile } from '@/src/auth/useSession';
import { useAction } from '@/src/hooks/useAction';
import { useQueueMessage } from '@/src/offline/useOutbox';
import { ErrorAlert } from '../ui/Alert';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

const FIELD_STYLE = { minHeight: 50, maxHeight: 132 };

const useDrafts = create<Record<string, string>>(() => ({}));

/** Holds the text outside the screen, so that leaving a chat does not lose it. */
function useDraft(threadId: string): [string, (text: string) => void] {
  const key = `${useProfile().id} ${threadId}`;
  return [useDrafts((drafts) => drafts[key] ?? ''), (text) => useDrafts.setState({ [key]: text })];
}

export function Composer({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useDraft(threadId);
  const queueMessage = useQueueMessage();
  const body = messageSchema.safeParse(draft);
  const isTooLong = body.error?.issues[0]?.code === 'too_big';
  const send = useAction(async () => {
    await queueMessage(threadId, messageSchema.parse(draft));
    setDraft('');
  });
  return (
    <>
      <ErrorAlert error={send.error} />
      <View className="flex-row items-end gap-2">
        <TextField
          label={t('chat.field')}
          placeholder={t('chat.field')}
          isLabelHidden
          multiline
          value={draft}
          onChangeText={setDraft}
          error={
            isTooLong ? t('common.errors.inputTooLarge', { limit: MAX_MESSAGE_LENGTH }) : undefined
          }
          className="flex-1"
          style={FIELD_STYLE}
        />
        <View className="pb-[3px]">
          <IconButton
            icon="send"
            tone="onAccent"
            label={t('chat.send')}
            isDisabled={!body.success}
            onPress={send.run}
          />
        </View>
      </View>
    </>
  );
}
