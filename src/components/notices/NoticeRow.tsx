import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TARGET_BY_NOTICE_KIND, type Notice, type NoticeTarget } from '@/domain/notices/notice';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconCircle, type IconName } from '../ui/Icon';
import { RecentTime } from './RecentTime';
import { useDescribeNotice } from './useDescribeNotice';

const TARGET_ICONS: Record<NoticeTarget, IconName> = {
  lead: 'inbox',
  request: 'tag',
  thread: 'message-circle',
  job: 'calendar',
  reviews: 'star',
  verification: 'shield',
};

interface NoticeRowProps {
  notice: Notice;
  onOpen: (link: string) => void;
}

export function NoticeRow({ notice, onOpen }: NoticeRowProps): ReactNode {
  const { t } = useTranslation();
  const { title, body, link } = useDescribeNotice()(notice);
  return (
    <Card onPress={() => onOpen(link)} className="flex-row">
      <IconCircle
        name={TARGET_ICONS[TARGET_BY_NOTICE_KIND[notice.kind]]}
        tone={notice.isRead ? 'neutral' : 'accent'}
      />
      <View className="flex-1 gap-0.5">
        <AppText isBold={!notice.isRead}>{title}</AppText>
        <AppText variant="detail" tone="muted">
          {body}
        </AppText>
        <View className="flex-row gap-2 pt-1">
          {!notice.isRead && (
            <AppText variant="caption" tone="accent" isBold>
              {t('notices.unread')}
            </AppText>
          )}
          <RecentTime at={notice.at} />
        </View>
      </View>
    </Card>
  );
}
