import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryFitterActiveJobs } from '@/domain/jobs/queries';
import { useShopId } from '@/src/auth/useSession';
import { useLiveQuery } from '@/src/hooks/useLive';
import { ListRow } from '../ui/ListRow';

/** Tells an admin that jobs await dispatch. */
export function UnassignedJobsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: jobs } = useLiveQuery(queryFitterActiveJobs(useShopId(), null));
  if (!jobs?.length) return null;
  return (
    <ListRow
      icon="user-plus"
      iconTone="warning"
      title={t('fitter.today.unassigned', { count: jobs.length })}
      detail={t('fitter.today.unassignedDetail')}
      onPress={() => navigation.navigate('FitterTabs', { screen: 'Dispatch' }, { pop: true })}
    />
  );
}
