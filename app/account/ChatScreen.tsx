import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/domain/common/domain-error';
import { UNREACHABLE_CODE } from '@/src/api/errors';
import { ChatFooter } from '@/src/components/chat/ChatFooter';
import { ChatActions, ChatHeading } from '@/src/components/chat/ChatHeader';
import { Conversation } from '@/src/components/chat/Conversation';
import { useSeenThread, useThread } from '@/src/components/chat/useThread';
import { useSeenTarget } from '@/src/components/notices/useSeenNotices';
import { Banner } from '@/src/components/ui/Banner';
import { ScreenFrame } from '@/src/components/ui/ScreenFrame';

type ChatParams = { threadId: string };

/** Give it `key={threadId}`. */
export function ChatView({ threadId }: ChatParams): ReactNode {
  const { t } = useTranslation();
  const thread = useThread(threadId);
  useSeenThread(thread.data);
  useSeenTarget('thread', threadId);
  const canWrite = !thread.error || hasErrorCode(thread.error, UNREACHABLE_CODE);
  const isMasked = thread.data?.jobId === null && !thread.data.isClosed;

  return (
    <ScreenFrame
      heading={<ChatHeading thread={thread.data} />}
      actions={thread.data && <ChatActions thread={thread.data} />}
      footer={canWrite && <ChatFooter threadId={threadId} thread={thread.data} />}
    >
      {isMasked && <Banner icon="lock" tone="info" message={t('chat.maskedNote')} />}
      <Conversation threadId={threadId} thread={thread} />
    </ScreenFrame>
  );
}

export function ChatScreen({ route }: StaticScreenProps<ChatParams>): ReactNode {
  const { threadId } = route.params;
  return <ChatView key={threadId} threadId={threadId} />;
}
