import type { LocalDate } from '@/domain/common/local-date';
import { findDriveTo, type DayPlan, type Drive } from '@/domain/jobs/day-plan';
import type { Job } from '@/domain/jobs/job';

export type DayRow = { key: string } & (
  | { type: 'unfinishedHeading' | 'todayHeading' | 'empty' }
  | { type: 'dateHeading'; date: LocalDate }
  | { type: 'job'; job: Job; drive: Drive | null }
);

function listJobRows(jobs: Job[], hasDrives: boolean): DayRow[] {
  return jobs.map((job, index) => ({
    key: job.id,
    type: 'job',
    job,
    drive: hasDrives ? findDriveTo(jobs, index) : null,
  }));
}

/** Flattens `plan` into the rows of one recycled list. */
export function listDayRows({ unfinished, today, upcomingDays }: DayPlan): DayRow[] {
  const rows: DayRow[] = [];
  if (unfinished.length > 0) {
    rows.push({ key: 'unfinished', type: 'unfinishedHeading' }, ...listJobRows(unfinished, false));
  }
  rows.push({ key: 'today', type: 'todayHeading' }, ...listJobRows(today, true));
  if (today.length === 0) rows.push({ key: 'empty', type: 'empty' });
  for (const { date, jobs } of upcomingDays) {
    rows.push({ key: date, type: 'dateHeading', date }, ...listJobRows(jobs, true));
  }
  return rows;
}
