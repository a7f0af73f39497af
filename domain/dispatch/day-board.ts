import { addLocalDays, getInstant, type LocalDate } from '../common/local-date';
import { MINUTE_MS } from '../common/time';
import { getDrivingMinutes } from '../geo/distance';
import { getVisitId, type Job } from '../jobs/job';
import { isJobActive, type JobStatus } from '../jobs/job-work';
import type { Member } from '../members/member';
import { getSlotRange, type TimeRange } from '../scheduling/calendar';

/** In the order in which they say what a fitter is doing now. */
export const UNDER_WAY_STATUSES: JobStatus[] = ['en_route', 'in_progress', 'paused'];

interface DayBoard {
  unassignedJobs: Job[];
  lanes: { member: Member; jobs: Job[] }[];
  /** Closed jobs that never had a fitter, and those of a former member. */
  otherJobs: Job[];
}

export function getDayRange(date: LocalDate, timeZone: string): TimeRange {
  return {
    start: getInstant(date, 0, timeZone),
    end: getInstant(addLocalDays(date, 1), 0, timeZone),
  };
}

function needsFitter(job: Job): boolean {
  return job.fitterId === null && isJobActive(job);
}

/** Puts each of `jobs` in exactly one group. */
export function createDayBoard(jobs: Job[], members: Member[]): DayBoard {
  const memberIds = new Set<string | null>(members.map(({ id }) => id));
  return {
    unassignedJobs: jobs.filter(needsFitter),
    lanes: members.map((member) => ({
      member,
      jobs: jobs.filter((job) => job.fitterId === member.id),
    })),
    otherJobs: jobs.filter((job) => !needsFitter(job) && !memberIds.has(job.fitterId)),
  };
}

function doJobsOverlap(first: Job, second: Job): boolean {
  if (getVisitId(first) === getVisitId(second)) return false;
  if (!isJobActive(first) || !isJobActive(second)) return false;
  const driveMs = getDrivingMinutes(first, second) * MINUTE_MS;
  return (
    first.slotStart < getSlotRange(second).end + driveMs &&
    second.slotStart < getSlotRange(first).end + driveMs
  );
}

/** Finds one of `fitterJobs` that one person could not do as well as `job`, counting the drive. */
export function findOverlappingJob(job: Job, fitterJobs: Job[]): Job | null {
  return fitterJobs.find((other) => doJobsOverlap(job, other)) ?? null;
}

export function findCurrentJob(fitterId: string, jobs: Job[]): Job | null {
  const fitterJobs = jobs.filter((job) => job.fitterId === fitterId);
  const [currentJob] = UNDER_WAY_STATUSES.flatMap((status) =>
    fitterJobs.filter((job) => job.status === status),
  );
  return currentJob ?? null;
}

/** Returns the opening hours, widened to hold every job. Null on a closed day with no job. */
export function getTimelineRange(opening: TimeRange | null, jobs: Job[]): TimeRange | null {
  const ranges = [...(opening ? [opening] : []), ...jobs.map(getSlotRange)];
  if (ranges.length === 0) return null;
  return {
    start: Math.min(...ranges.map(({ start }) => start)),
    end: Math.max(...ranges.map(({ end }) => end)),
  };
}

/** Lists the jobs that get a pin: one for each visit that was not cancelled. */
export function listMappedJobs(jobs: Job[]): Job[] {
  const jobsByVisit = new Map<string, Job>();
  for (const job of jobs.filter(({ status }) => status !== 'cancelled')) {
    const shownJob = jobsByVisit.get(getVisitId(job));
    const shouldReplace =
      isJobActive(job) && (!job.parentJobId || shownJob?.status === 'completed');
    if (!shownJob || shouldReplace) jobsByVisit.set(getVisitId(job), job);
  }
  return [...jobsByVisit.values()];
}
