import type { LocalDate } from '@/domain/common/local-date';
import { getDayRange } from '@/domain/dispatch/day-board';
import type { Job } from '@/domain/jobs/job';
import { queryShopJobsInRange } from '@/domain/jobs/queries';
import type { Member } from '@/domain/members/member';
import { queryMembers } from '@/domain/members/queries';
import { useShopId } from '@/src/auth/useSession';
import { combineLoadStatus, type Loadable } from '@/src/hooks/loadable';
import { useLiveQuery } from '@/src/hooks/useLive';

export interface DayRoster {
  jobs: Job[];
  members: Member[];
}

/** Listens to the shop's members and to its jobs on `date`. */
export function useDayRoster(date: LocalDate, timeZone: string): Loadable<DayRoster> {
  const shopId = useShopId();
  const { start, end } = getDayRange(date, timeZone);
  const jobs = useLiveQuery(queryShopJobsInRange(shopId, start, end));
  const members = useLiveQuery(queryMembers(shopId));
  return {
    data: jobs.data && members.data && { jobs: jobs.data, members: members.data },
    ...combineLoadStatus([jobs, members]),
  };
}
