import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addLocalDays, getLocalDate } from '@/domain/common/local-date';
import { MINUTE_MS } from '@/domain/common/time';
import { getOpeningRange } from '@/domain/scheduling/opening-hours';
import type { Shop } from '@/domain/shops/shop';
import { useNow } from '@/src/hooks/useNow';
import { useFormat } from '@/src/i18n/useFormat';
import { DetailList } from '../ui/DetailList';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';

const SHOWN_DAY_COUNT = 7;

/** The coming week by date, so that a holiday closure shows, in the shop's own time zone. */
export function ProviderHours({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatLocalDate } = useFormat();
  const now = useNow(MINUTE_MS);
  const { timeZone } = shop.location;
  const today = getLocalDate(now, timeZone);
  const todayRange = getOpeningRange(shop, today, timeZone);
  const isOpen = todayRange !== null && todayRange.start <= now && now < todayRange.end;

  const rows = Array.from({ length: SHOWN_DAY_COUNT }, (_, dayOffset) => {
    const date = addLocalDays(today, dayOffset);
    const range = getOpeningRange(shop, date, timeZone);
    const value = range
      ? t('providers.hours.range', {
          open: formatInstant(range.start, 'time', timeZone),
          close: formatInstant(range.end, 'time', timeZone),
        })
      : t('providers.hours.closed');
    return { label: formatLocalDate(date, 'day'), value };
  });

  return (
    <Section
      title={t('providers.hours.title')}
      action={
        <Pill
          icon="clock"
          tone={isOpen ? 'success' : 'neutral'}
          label={t(isOpen ? 'providers.hours.openNow' : 'providers.hours.closedNow')}
        />
      }
    >
      <DetailList rows={rows} />
    </Section>
  );
}
