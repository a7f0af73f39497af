import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getChatSide, getOtherSide, getSideName, type Thread } from '@/domain/chat/thread';
import { useProfile } from '@/src/auth/useSession';
import { ModerationButton } from '../moderation/ModerationButton';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

// The chat is usually opened from the screen that its button leads to.
const RETURN_IF_OPEN = { pop: true };

function useOtherName(thread: Thread | undefined): string {
  const { t } = useTranslation();
  const uid = useProfile().id;
  if (!thread) return t('chat.title');
  return getSideName(thread, getOtherSide(getChatSide(thread, uid))) || t('chat.deletedUser');
}

export function ChatHeading({ thread }: { thread: Thread | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="subheading" headingLevel={1} numberOfLines={2}>
        {useOtherName(thread)}
      </AppText>
      {thread && (
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {t(`shared.category.${thread.category}`)}
        </AppText>
      )}
    </>
  );
}

export function ChatActions({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const otherName = useOtherName(thread);
  const isCustomer = thread.customerId === useProfile().id;
  const { id: threadId, jobId, requestId } = thread;

  function openSubject(): void {
    if (jobId) navigation.navigate(isCustomer ? 'Booking' : 'Job', { jobId }, RETURN_IF_OPEN);
    else if (requestId) {
      navigation.navigate(isCustomer ? 'Request' : 'Lead', { requestId }, RETURN_IF_OPEN);
    }
  }

  if (thread.isClosed) return null;
  return (
    <>
      <IconButton
        icon="clipboard"
        label={t(jobId ? 'chat.openJob' : 'chat.openRequest')}
        onPress={openSubject}
      />
      <ModerationButton content={{ type: 'thread', threadId }} authorName={otherName} />
    </>
  );
}
