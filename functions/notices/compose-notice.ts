import type { Language } from '@/domain/common/languages';
import { formatNoticeValues } from '@/domain/notices/format-values';
import type { Notice } from '@/domain/notices/notice';
import { getNoticeLink } from '@/domain/notices/notice-link';
import { getTranslate } from '../i18n/translate';

interface ComposedNotice {
  subject: string;
  mailText: string;
  smsText: string;
}

/** Mail has no HTML part, so nothing that a user wrote can become markup. */
export function composeNotice(notice: Notice, language: Language, appUrl: string): ComposedNotice {
  const t = getTranslate(language);
  const params = formatNoticeValues(notice.values, language, (category) =>
    t(`shared.category.${category}`),
  );
  const title = t(`shared.notice.${notice.kind}.title`, params);
  const detail = t(`shared.notice.${notice.kind}.detail`, params);
  const link = appUrl + getNoticeLink(notice);
  return {
    subject: title,
    mailText: t('notices.mailText', { detail, link, accountLink: `${appUrl}/account` }),
    smsText: t('notices.smsText', { title, detail, link }),
  };
}
