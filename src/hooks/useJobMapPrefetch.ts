import { useQuery } from '@tanstack/react-query';
import { SINGLE_POINT_ZOOM } from '@/domain/geo/map-camera';
import { getTileKey } from '@/domain/geo/map-tile';
import { isJobActive } from '@/domain/jobs/job-work';
import { prefetchMapTiles } from '../api/map-tiles';
import { useFitterJobs } from '../offline/useFitterJobs';

/** About one day's work. */
const MAX_JOB_COUNT = 8;

/** Saves the outline map around a fitter's next jobs, for when they arrive with no signal. */
export function useJobMapPrefetch(): void {
  const { data: jobs = [] } = useFitterJobs();
  const keys = jobs
    .filter((job) => isJobActive(job) && job.installPlace !== 'shop')
    .slice(0, MAX_JOB_COUNT)
    .map((job) => getTileKey({ center: job, zoom: SINGLE_POINT_ZOOM }));
  // As a query, a failed attempt runs again on reconnect.
  useQuery({
    queryKey: ['mapTilePrefetch', keys],
    queryFn: () => prefetchMapTiles(keys).then(() => null),
    enabled: keys.length > 0,
  });
}
