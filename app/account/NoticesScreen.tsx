import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markNoticesRead } from '@/src/api/notices';
import { useProfile } from '@/src/auth/useSession';
import { NoticeRow } from '@/src/components/notices/NoticeRow';
import { useNotices, useUnreadNotices } from '@/src/components/notices/useNotices';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { useAction } from '@/src/hooks/useAction';

export function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const uid = useProfile().id;
  const openLink = useLinkTo();
  const unreadNotices = useUnreadNotices();
  const markAllRead = useAction(() => markNoticesRead(uid, unreadNotices));

  return (
    <ListScreen
      title={t('notices.title')}
      detail={t('notices.detail')}
      source={useNotices()}
      getKey={(notice) => notice.id}
      renderItem={(notice) => <NoticeRow notice={notice} onOpen={openLink} />}
      emptyState={
        <EmptyState icon="bell" title={t('notices.empty')} detail={t('notices.emptyDetail')} />
      }
      footer={
        unreadNotices.length > 0 && (
          <ActionButton
            label={t('notices.markAllRead')}
            icon="check"
            variant="secondary"
            action={markAllRead}
          />
        )
      }
    />
  );
}
