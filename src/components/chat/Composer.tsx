import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '@/domain/common/limits';
import { messageSchema } from '@/domain/common/schemas';
import { useAction } from '@/src/hooks/useAction';
import { useStoredDraft } from '@/src/hooks/useStoredDraft';
import { useQueueMessage } from '@/src/offline/useOutbox';
import { ErrorAlert } from '../ui/Alert';
import { IconButton } from '../ui/IconButton';
import { MessageField } from './MessageField';

export function Composer({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useStoredDraft(`chat.${threadId}`);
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
        <MessageField
          label={t('chat.field')}
          value={draft}
          onChangeText={setDraft}
          error={
            isTooLong ? t('common.errors.inputTooLarge', { limit: MAX_MESSAGE_LENGTH }) : undefined
          }
        />

        <IconButton
          icon="send"
          tone="onAccent"
          label={t('chat.send')}
          isDisabled={!body.success}
          onPress={send.run}
        />
      </View>
    </>
  );
}
