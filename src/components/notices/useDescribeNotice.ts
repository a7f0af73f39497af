import { useTranslation } from 'react-i18next';
import { formatNoticeValues } from '@/domain/notices/format-values';
import type { Notice } from '@/domain/notices/notice';
import { getNoticeLink } from '@/domain/notices/notice-link';
import { useLanguage } from '@/src/i18n/language';
import type { Notification } from '@/src/services/notification-service';

export function useDescribeNotice(): (notice: Notice) => Notification {
  const { t } = useTranslation();
  const language = useLanguage();
  return (notice) => {
    const params = formatNoticeValues(notice.values, language, (category) =>
      t(`shared.category.${category}`),
    );
    return {
      title: t(`shared.notice.${notice.kind}.title`, params),
      body: t(`shared.notice.${notice.kind}.detail`, params),
      link: getNoticeLink(notice),
    };
  };
}
