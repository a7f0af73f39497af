import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLUMN_CLASSES } from '@/src/constants/theme';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import type { MessageRow } from './message-rows';
import { MessageBubble } from './MessageBubble';

interface MessageListProps {
  rows: MessageRow[];
  onLoadOlder: (() => void) | undefined;
}

// Follows new messages only while the reader is near the end, and holds still as older ones load.
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

export function MessageList({ rows, onLoadOlder }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const list = useRef<FlashListRef<MessageRow>>(null);
  const lastRow = rows.at(-1);
  const justWrittenId = lastRow?.delivery === 'waiting' ? lastRow.id : null;

  useAnnouncement(lastRow?.isOwnSide ? undefined : lastRow?.body);
  useEffect(() => {
    if (justWrittenId) list.current?.scrollToEnd({ animated: false });
  }, [justWrittenId]);

  return (
    <FlashList
      ref={list}
      role="log"
      aria-label={t('common.tabs.Messages')}
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => (
        <View className={`pb-2.5 ${COLUMN_CLASSES}`}>
          {!isSameDay(item.at, rows[index - 1]?.at ?? 0) && (
            <AppText variant="caption" tone="muted" isBold className="self-center py-3">
              {formatInstant(item.at, 'day')}
            </AppText>
          )}
          <MessageBubble row={item} />
        </View>
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={onLoadOlder}
      onStartReachedThreshold={1}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}
