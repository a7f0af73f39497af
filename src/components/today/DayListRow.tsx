import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Drive } from '@/domain/jobs/day-plan';
import { useFormat } from '@/src/i18n/useFormat';
import { listWaitingJobIds } from '@/src/offline/outbox-entry';
import { useOutboxEntries } from '@/src/offline/useOutbox';
import { JobCard } from '../jobs/JobCard';
import { WaitingPill } from '../offline/WaitingPill';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import type { DayRow } from './day-rows';
import { TodayHeading } from './TodayHeading';

function DriveLine({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();
  return (
    <View className="flex-row items-center gap-2 px-4">
      <Icon name="truck" size={14} tone="muted" />
      <AppText variant="detail" tone="muted" className="shrink">
        {t('fitter.today.drive', {
          duration: formatDuration(drive.minutes),
          distance: formatDistance(drive.km),
        })}
      </AppText>
    </View>
  );
}

function JobSyncPill({ jobId }: { jobId: string }): ReactNode {
  return listWaitingJobIds(useOutboxEntries()).includes(jobId) && <WaitingPill />;
}

interface DayListRowProps {
  row: DayRow;
  selectedJobId: string | null;
  onOpenJob: (jobId: string) => void;
}

export function DayListRow({ row, selectedJobId, onOpenJob }: DayListRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormat();
  switch (row.type) {
    case 'unfinishedHeading':
      return <Section title={t('fitter.today.unfinished')} />;
    case 'todayHeading':
      return <TodayHeading />;
    case 'dateHeading':
      return <Section title={formatLocalDate(row.date, 'day')} />;
    case 'empty':
      return (
        <EmptyState
          icon="coffee"
          title={t('fitter.today.emptyTitle')}
          detail={t('fitter.today.emptyDetail')}
        />
      );
    case 'job':
      return (
        <View className="gap-3">
          {row.drive && <DriveLine drive={row.drive} />}
          <JobCard
            job={row.job}
            audience="shop"
            isSelected={row.job.id === selectedJobId}
            onPress={() => onOpenJob(row.job.id)}
          >
            <JobSyncPill jobId={row.job.id} />
          </JobCard>
        </View>
      );
  }
}
