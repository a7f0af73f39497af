import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getOtherSide,
  getSideName,
  getUnreadCount,
  type ChatSide,
  type Thread,
} from '@/domain/chat/thread';
import { RecentTime } from '../notices/RecentTime';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill, PillRow } from '../ui/Pill';

interface ThreadRowProps {
  thread: Thread;
  /** The reader's side. */
  side: ChatSide;
  isSelected: boolean;
  onPress: () => void;
}

export function ThreadRow({ thread, side, isSelected, onPress }: ThreadRowProps): ReactNode {
  const { t } = useTranslation();
  const unreadCount = getUnreadCount(thread, side);
  const text = thread.lastMessage?.excerpt ?? '';
  return (
    <Card onPress={onPress} isSelected={isSelected}>
      <View className="gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="large" isBold numberOfLines={2} className="flex-1">
            {getSideName(thread, getOtherSide(side))}
          </AppText>
          <RecentTime at={thread.lastMessageAt ?? 0} />
        </View>
        <AppText tone={unreadCount > 0 ? 'neutral' : 'muted'} numberOfLines={2}>
          {thread.lastMessage?.side === side ? t('chat.ownExcerpt', { text }) : text}
        </AppText>
      </View>
      <PillRow>
        <Pill
          icon={thread.jobId ? 'calendar' : 'inbox'}
          label={t(`shared.category.${thread.category}`)}
        />
        {unreadCount > 0 && <Pill tone="accent" label={t('chat.unread', { count: unreadCount })} />}
      </PillRow>
    </Card>
  );
}
