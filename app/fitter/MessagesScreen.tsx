import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadRow } from '@/src/components/chat/ThreadRow';
import { useThreads } from '@/src/components/chat/useThreads';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { SplitView, useDetailSelection } from '@/src/components/ui/SplitView';
import { ChatView } from '../account/ChatScreen';

/** A shop's Messages tab. A customer opens the same screen from the top bar. */
export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { side, ...threads } = useThreads();
  // No thread is selected at first, as opening one marks it read for the whole shop.
  const { selectedId, openDetail } = useDetailSelection((threadId: string) =>
    navigation.navigate('Chat', { threadId }),
  );

  return (
    <SplitView
      placeholder={t('chat.pickThread')}
      isListEmpty={!threads.data?.length}
      detail={selectedId && <ChatView key={selectedId} threadId={selectedId} />}
    >
      <ListScreen
        eyebrow={t('booking.myJobs.eyebrow')}
        title={t('common.tabs.Messages')}
        detail={t(`chat.listDetail.${side}`)}
        source={threads}
        getKey={(thread) => thread.id}
        renderItem={(thread) => (
          <ThreadRow
            thread={thread}
            side={side}
            isSelected={thread.id === selectedId}
            onPress={() => openDetail(thread.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="message-circle"
            title={t('chat.empty')}
            detail={t(`chat.listEmpty.${side}`)}
          />
        }
      />
    </SplitView>
  );
}
