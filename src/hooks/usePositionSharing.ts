import { useEffect } from 'react';
import { AppState } from 'react-native';
import { queryFitterActiveJobs } from '@/domain/jobs/queries';
import { useProfile } from '../auth/useSession';
import { resumeShift, setEnRouteJobIds, useShift } from '../tracking/shift';
import { useLiveQuery } from './useLive';

/** Keeps position sharing in sync with the account, its shop and its jobs, on every screen. */
export function usePositionSharing(): void {
  const { id: uid, shopId } = useProfile();
  const isOnShift = useShift(({ shift }) => shift?.fitterId === uid);
  // The server's jobs, without waiting edits, since the rules go by the server's status.
  const { data: jobs } = useLiveQuery(
    isOnShift && shopId ? queryFitterActiveJobs(shopId, uid) : null,
  );

  useEffect(() => {
    void resumeShift(uid, shopId);
    // The user may have changed a permission in the system's settings meanwhile.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void resumeShift(uid, shopId);
    });
    return () => subscription.remove();
  }, [uid, shopId]);

  useEffect(() => {
    if (!jobs) return;
    void setEnRouteJobIds(jobs.filter((job) => job.status === 'en_route').map((job) => job.id));
  }, [jobs]);
}
