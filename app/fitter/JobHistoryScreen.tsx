import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryFitterClosedJobs } from '@/domain/jobs/queries';
import { useProfile, useShopId } from '@/src/auth/useSession';
import { JobCard } from '@/src/components/jobs/JobCard';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { SplitView, useDetailSelection } from '@/src/components/ui/SplitView';
import { useLiveQuery } from '@/src/hooks/useLive';
import { JobView } from './JobScreen';

export function JobHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobs = useLiveQuery(queryFitterClosedJobs(useShopId(), useProfile().id));
  const { selectedId, openDetail } = useDetailSelection<string>(
    (jobId) => navigation.navigate('Job', { jobId }),
    jobs.data?.[0]?.id,
  );
  return (
    <SplitView
      placeholder={t('fitter.today.chooseJob')}
      isListEmpty={!jobs.data?.length}
      detail={selectedId && <JobView jobId={selectedId} />}
    >
      <ListScreen
        title={t('fitter.history.title')}
        detail={t('fitter.history.detail')}
        source={jobs}
        getKey={(job) => job.id}
        renderItem={(job) => (
          <JobCard
            job={job}
            audience="shop"
            isSelected={job.id === selectedId}
            onPress={() => openDetail(job.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="archive"
            title={t('fitter.history.emptyTitle')}
            detail={t('fitter.history.emptyDetail')}
          />
        }
      />
    </SplitView>
  );
}
