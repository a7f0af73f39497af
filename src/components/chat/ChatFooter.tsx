import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getChatSide, getOtherSide, type Thread } from '@/domain/chat/thread';
import { findBlock, type Block } from '@/domain/moderation/block';
import { getThreadParty } from '@/domain/moderation/party';
import { useProfile } from '@/src/auth/useSession';
import { UnblockButton } from '../moderation/UnblockButton';
import { useBlocks } from '../moderation/useBlocks';
import { Alert } from '../ui/Alert';
import { Composer } from './Composer';

function useOwnBlock(thread: Thread | undefined): Block | undefined {
  const uid = useProfile().id;
  const blocks = useBlocks().data;
  if (!thread || !blocks) return undefined;
  const side = getChatSide(thread, uid);
  return findBlock(
    blocks,
    getThreadParty(thread, side),
    getThreadParty(thread, getOtherSide(side)),
  );
}

interface ChatFooterProps {
  threadId: string;
  /** Undefined while it loads. A message can be written and queued without it. */
  thread: Thread | undefined;
}

/** The message field, or the reason why there is none. */
export function ChatFooter({ threadId, thread }: ChatFooterProps): ReactNode {
  const { t } = useTranslation();
  const block = useOwnBlock(thread);
  if (thread?.isClosed) return <Alert tone="neutral" message={t('chat.errors.closed')} />;
  if (!block) return <Composer threadId={threadId} />;
  return (
    <Alert tone="neutral" icon="slash" message={t('chat.blockedByYou', { name: block.targetName })}>
      <UnblockButton block={block} />
    </Alert>
  );
}
