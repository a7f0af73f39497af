import { getLocalDate, type LocalDate } from '@/domain/common/local-date';
import type { Instant } from '@/domain/common/time';
import { findCurrentJob, listMappedJobs } from '@/domain/dispatch/day-board';
import { queryJobsUnderWay } from '@/domain/dispatch/queries';
import type { Job } from '@/domain/jobs/job';
import { convertToPosition } from '@/domain/positions/position';
import { queryShopPositions } from '@/domain/positions/queries';
import type { Shop } from '@/domain/shops/shop';
import { combineLoadStatus, type Loadable } from '@/src/hooks/loadable';
import { useLiveQuery } from '@/src/hooks/useLive';
import type { FitterStatus } from './FitterStatusRow';
import { useDayRoster } from './useDayRoster';

export interface LiveMapData {
  jobs: Job[];
  /** Those who share a position come first. */
  fitters: FitterStatus[];
}

export function useLiveMap(shop: Shop, date: LocalDate, now: Instant): Loadable<LiveMapData> {
  const { timeZone } = shop.location;
  const roster = useDayRoster(date, timeZone);
  const underWay = useLiveQuery(queryJobsUnderWay(shop.id));
  const live = useLiveQuery(queryShopPositions(shop.id));

  function combineData(): LiveMapData | undefined {
    const positions = live.data?.map(convertToPosition);
    const { data: jobsUnderWay } = underWay;
    if (!roster.data || !jobsUnderWay || !positions) return undefined;
    const isToday = date === getLocalDate(now, timeZone);
    const fitters = roster.data.members.map((member) => ({
      member,
      position: positions.find(({ fitterId }) => fitterId === member.id) ?? null,
      currentJob: findCurrentJob(member.id, jobsUnderWay),
    }));
    return {
      jobs: listMappedJobs([...roster.data.jobs, ...(isToday ? jobsUnderWay : [])]),
      fitters: fitters.sort((first, second) => Number(!first.position) - Number(!second.position)),
    };
  }

  return { data: combineData(), ...combineLoadStatus([roster, underWay, live]) };
}
