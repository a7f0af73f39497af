import { getLocalDate, type LocalDate } from '../common/local-date';
import type { Instant } from '../common/time';
import { getDrivingKm, getDrivingMinutes } from '../geo/distance';
import { getCentsToCollect } from '../payments/amount-to-collect';
import type { Job } from './job';
import { isJobActive } from './job-work';

export interface DayPlan {
  /** Jobs of earlier days that are still open. */
  unfinished: Job[];
  /** Jobs that are due today or were closed today. */
  today: Job[];
  upcomingDays: { date: LocalDate; jobs: Job[] }[];
}

export interface DaySummary {
  activeCount: number;
  toDoCount: number;
  doneCount: number;
  unpaidCents: number;
  unpaidCount: number;
}

export interface Drive {
  minutes: number;
  km: number;
}

/** Orders by slot. Extra work follows the job whose visit it shares. */
export function compareJobs(first: Job, second: Job): number {
  return first.slotStart - second.slotStart || first.createdAt - second.createdAt;
}

/** Groups `jobs`, which are in slot order, by the calendar at each place of work. */
export function planDay(jobs: Job[], now: Instant): DayPlan {
  const plan: DayPlan = { unfinished: [], today: [], upcomingDays: [] };
  for (const job of jobs) {
    const today = getLocalDate(now, job.timeZone);
    const closedAt = isJobActive(job) ? undefined : job.statusHistory.at(-1)?.at;
    const date = getLocalDate(closedAt ?? job.slotStart, job.timeZone);
    if (date === today) plan.today.push(job);
    else if (!isJobActive(job)) continue;
    else if (date < today) plan.unfinished.push(job);
    else {
      const day = plan.upcomingDays.find((upcomingDay) => upcomingDay.date === date);
      if (day) day.jobs.push(job);
      else plan.upcomingDays.push({ date, jobs: [job] });
    }
  }
  return plan;
}

/** Returns the job under way, or else the next one due, which an overdue one does not displace. */
export function findNextJob(jobs: Job[], now: Instant): Job | null {
  const openJobs = jobs.filter(isJobActive);
  const isNotOverdue = ({ slotStart, timeZone }: Job): boolean =>
    getLocalDate(slotStart, timeZone) >= getLocalDate(now, timeZone);
  return (
    openJobs.find(({ status }) => status === 'in_progress' || status === 'en_route') ??
    openJobs.find(isNotOverdue) ??
    openJobs[0] ??
    null
  );
}

export function summarizeDay({ unfinished, today }: DayPlan): DaySummary {
  const jobs = [...unfinished, ...today].filter((job) => job.status !== 'cancelled');
  const unpaidAmounts = jobs.map(getCentsToCollect).filter((cents) => cents > 0);
  const toDoCount = jobs.filter((job) => job.status === 'booked').length;
  const doneCount = jobs.filter((job) => job.status === 'completed').length;
  return {
    activeCount: jobs.length - toDoCount - doneCount,
    toDoCount,
    doneCount,
    unpaidCents: unpaidAmounts.reduce((total, cents) => total + cents, 0),
    unpaidCount: unpaidAmounts.length,
  };
}

/** Returns the drive to `jobs[index]` from the stop before it, or null where none lies ahead. */
export function findDriveTo(jobs: Job[], index: number): Drive | null {
  const to = jobs[index];
  const from = jobs.slice(0, index).findLast((job) => job.status !== 'cancelled');
  if (!from || !to || !isJobActive(to)) return null;
  const km = getDrivingKm(from, to);
  return km > 0 ? { km, minutes: getDrivingMinutes(from, to) } : null;
}
