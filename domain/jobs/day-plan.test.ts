import { expect, test } from 'vitest';
import { buildJob } from '@/dev/sample-data/build-records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/time';
import { findDriveTo, findNextJob, planDay, summarizeDay } from './day-plan';
import { getTimeWorkedMs } from './time-worked';

/** 20:00 on February 1 in Austin, which is already February 2 in UTC. */
const NOW = Date.UTC(2027, 1, 2, 2);
const overdueJob = buildJob({ slotStart: NOW - DAY_MS });
const morningJob = buildJob({ slotStart: NOW - 11 * HOUR_MS });
const tomorrowJob = buildJob({ slotStart: NOW + 12 * HOUR_MS });

function closeJob(job, status, at) {
  return { ...job, status, statusHistory: [...job.statusHistory, { status, at }] };
}

test('jobs are grouped by the calendar at the place of work', () => {
  expect(planDay([overdueJob, morningJob, tomorrowJob], NOW)).toEqual({
    unfinished: [overdueJob],
    today: [morningJob],
    upcomingDays: [{ date: '2027-02-02', jobs: [tomorrowJob] }],
  });
});

test('a closed job belongs to the day on which it was closed', () => {
  const closedToday = closeJob(overdueJob, 'completed', NOW);
  const closedYesterday = closeJob(overdueJob, 'completed', NOW - DAY_MS);
  expect(planDay([closedYesterday, closedToday], NOW)).toEqual({
    unfinished: [],
    today: [closedToday],
    upcomingDays: [],
  });
});

test('money to collect leaves out held cards, cash taken, cancelled jobs and coming days', () => {
  const jobs = [
    morningJob,
    closeJob(morningJob, 'completed', NOW),
    closeJob(morningJob, 'cancelled', NOW),
    { ...morningJob, paymentStatus: 'authorized' },
    { ...morningJob, cashReport: { fitterId: 'sam', at: NOW } },
    tomorrowJob,
  ];
  expect(summarizeDay(planDay(jobs, NOW))).toMatchObject({ unpaidCents: 43_000, unpaidCount: 2 });
});

test('the job under way is next, whatever its slot', () => {
  const startedJob = { ...tomorrowJob, status: 'in_progress' };
  expect(findNextJob([morningJob, startedJob], NOW)).toBe(startedJob);
});

test("a job left from an earlier day does not displace today's as next", () => {
  expect(findNextJob([overdueJob, morningJob], NOW)).toBe(morningJob);
});

test('a drive starts at the last stop that was not cancelled', () => {
  const cancelledJob = { ...morningJob, status: 'cancelled', lat: 35 };
  const jobs = [morningJob, cancelledJob, { ...morningJob, lat: morningJob.lat + 0.1 }];
  expect(findDriveTo(jobs, 2).km).toBeCloseTo(11.12 * 1.417, 1);
});

test('time worked leaves out travel and pauses, and runs until now', () => {
  const statusHistory = [
    ['en_route', 0],
    ['in_progress', 20],
    ['paused', 50],
    ['in_progress', 80],
  ].map(([status, minute]) => ({ status, at: minute * MINUTE_MS }));
  expect(getTimeWorkedMs({ statusHistory }, 95 * MINUTE_MS)).toBe(45 * MINUTE_MS);
});
