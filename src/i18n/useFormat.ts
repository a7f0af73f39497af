import { useTranslation } from 'react-i18next';
import { getFormatter, isolateLeftToRight, type Formatter } from '@/domain/common/format';
import { convertKmToMiles } from '@/domain/geo/distance';
import type { Job } from '@/domain/jobs/job';
import { useLanguage } from './language';

interface AppFormatter extends Formatter {
  /** "1 h 30 min" */
  formatDuration: (totalMinutes: number) => string;
  /** "about 4.2 mi" */
  formatDistance: (km: number) => string;
  /** "12-month guarantee" or "No guarantee" */
  formatGuarantee: (months: number) => string;
  /** The work's own title, or else its category's name. */
  formatWorkTitle: (work: Pick<Job, 'title' | 'category'>) => string;
  /** Keeps a size, plate or phone number in its own order inside Arabic text. */
  formatCode: (text: string) => string;
  /** "#1001" */
  formatReference: (jobReference: string) => string;
}

export function useFormat(): AppFormatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatter = getFormatter(language);

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('common.units.minutes', { minutes });
    return t(minutes === 0 ? 'common.units.hours' : 'common.units.hoursMinutes', {
      hours,
      minutes,
    });
  }

  return {
    ...formatter,
    formatDuration,
    formatDistance: (km) =>
      convertKmToMiles(km) < 1
        ? t('common.units.underOneMile')
        : t('common.units.aboutMiles', { miles: formatter.formatMiles(km) }),
    formatGuarantee: (months) =>
      months > 0 ? t('common.guarantee', { count: months }) : t('common.noGuarantee'),
    formatWorkTitle: ({ title, category }) => title || t(`shared.category.${category}`),
    formatCode: (text) => isolateLeftToRight(text, language),
    formatReference: (jobReference) => isolateLeftToRight(`#${jobReference}`, language),
  };
}
