import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDate, type LocalDate } from '@/domain/common/local-date';
import { queryConflictNotes, queryFitterActiveJobs } from '@/domain/jobs/queries';
import type { Shop } from '@/domain/shops/shop';
import { useLiveQuery } from '@/src/hooks/useLive';
import { ListRow } from '../ui/ListRow';

interface DispatchAlertsProps {
  shop: Shop;
  date: LocalDate;
  onOpenDate: (date: LocalDate) => void;
}

/** What needs the office's attention outside the day on screen. */
export function DispatchAlerts({ shop, date, onOpenDate }: DispatchAlertsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: notes = [] } = useLiveQuery(queryConflictNotes(shop.id));
  const { data: unassignedJobs = [] } = useLiveQuery(queryFitterActiveJobs(shop.id, null));
  const otherDates = unassignedJobs
    .map((job) => getLocalDate(job.slotStart, shop.location.timeZone))
    .filter((jobDate) => jobDate !== date);
  const nextDate = otherDates.find((jobDate) => jobDate > date) ?? otherDates[0];
  return (
    <>
      {notes.length > 0 && (
        <ListRow
          icon="alert-triangle"
          iconTone="warning"
          title={t('dispatch.conflicts.waiting', { count: notes.length })}
          onPress={() => navigation.navigate('ConflictNotes')}
        />
      )}
      {nextDate !== undefined && (
        <ListRow
          icon="user-plus"
          title={t('dispatch.day.unassignedOtherDays', { count: otherDates.length })}
          onPress={() => onOpenDate(nextDate)}
        />
      )}
    </>
  );
}
