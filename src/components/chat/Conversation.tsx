import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Thread } from '@/domain/chat/thread';
import { useProfile } from '@/src/auth/useSession';
import { COLUMN_CLASSES } from '@/src/constants/theme';
import type { Loadable } from '@/src/hooks/loadable';
import { useWaitingMessages } from '@/src/offline/useOutbox';
import { useNetwork } from '@/src/services/network';
import { Alert, ErrorAlert } from '../ui/Alert';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { createMessageRows } from './message-rows';
import { MessageList } from './MessageList';
import { useMessages } from './useMessages';

function LoadFailure({ source }: { source: Loadable<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useNetwork();
  if (isOnline) return <ErrorAlert error={source.error} onRetry={source.retry} />;
  return <Alert tone="neutral" message={t('chat.offlineNote')} />;
}

interface ConversationProps {
  threadId: string;
  thread: Loadable<Thread>;
}

/** A thread's stored and unsent messages. The unsent ones show even when the rest cannot load. */
export function Conversation({ threadId, thread }: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const uid = useProfile().id;
  const messages = useMessages(threadId, thread.data);
  const unsentMessages = useWaitingMessages(threadId);
  const rows = useMemo(
    () => createMessageRows(thread.data, messages.data ?? [], unsentMessages, uid),
    [thread.data, messages.data, unsentMessages, uid],
  );
  const failedSource = [thread, messages].find((source) => source.error);
  const isLoaded = messages.data !== undefined;

  return (
    <View className="flex-1 overflow-hidden">
      <View className={`gap-3 ${COLUMN_CLASSES}`}>
        {failedSource ? <LoadFailure source={failedSource} /> : !isLoaded && <Skeleton />}
        {isLoaded && !failedSource && rows.length === 0 && !thread.data?.isClosed && (
          <EmptyState
            icon="message-circle"
            title={t('chat.empty')}
            detail={t('chat.emptyDetail')}
          />
        )}
      </View>
      {rows.length > 0 && (
        // The list opens at its end only when it mounts, so it mounts again with the history.
        <MessageList key={String(isLoaded)} rows={rows} onLoadOlder={messages.loadMore} />
      )}
    </View>
  );
}
