import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '@/domain/common/time';
import { findNextJob, planDay } from '@/domain/jobs/day-plan';
import { SyncBanner } from '@/src/components/offline/SyncBanner';
import { listDayRows } from '@/src/components/today/day-rows';
import { DayListRow } from '@/src/components/today/DayListRow';
import { DayOverview } from '@/src/components/today/DayOverview';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { SplitView, useDetailSelection } from '@/src/components/ui/SplitView';
import { useNow } from '@/src/hooks/useNow';
import { useFitterJobs } from '@/src/offline/useFitterJobs';
import { useSyncStatus } from '@/src/offline/useSyncStatus';
import { JobView } from './JobScreen';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { data: jobs, error, retry } = useFitterJobs();
  const { isOffline } = useSyncStatus();
  const plan = useMemo(() => jobs && planDay(jobs, now), [jobs, now]);
  const { selectedId, openDetail } = useDetailSelection<string>(
    (jobId) => navigation.navigate('Job', { jobId }),
    jobs && findNextJob(jobs, now)?.id,
  );

  return (
    <SplitView
      placeholder={t('fitter.today.chooseJob')}
      isListEmpty={!jobs?.length}
      detail={selectedId && <JobView jobId={selectedId} onOpenJob={openDetail} />}
    >
      <ListScreen
        title={plan ? undefined : t('common.tabs.Today')}
        banner={plan && <SyncBanner />}
        header={
          jobs && plan && <DayOverview jobs={jobs} plan={plan} now={now} onOpenJob={openDetail} />
        }
        // While saved jobs are shown, the banner reports an outage instead of an error alert.
        source={{ data: plan && listDayRows(plan), error: plan && isOffline ? null : error, retry }}
        getKey={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={(row) => (
          <DayListRow row={row} selectedJobId={selectedId} onOpenJob={openDetail} />
        )}
        emptyState={null}
      />
    </SplitView>
  );
}
