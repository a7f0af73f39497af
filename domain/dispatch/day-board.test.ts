import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildJob } from '@/dev/sample-data/build-records';
import { HOUR_MS } from '../common/time';
import { JOB_STATUSES } from '../jobs/job-work';
import {
  createDayBoard,
  findCurrentJob,
  findOverlappingJob,
  getDayRange,
  listMappedJobs,
} from './day-board';

const job = buildJob({ fitterId: 'sam', durationMin: 60 });
const jobEnd = job.slotStart + HOUR_MS;

test('every job is on the board exactly once', () => {
  const anyJob = fc
    .record({
      fitterId: fc.constantFrom(null, 'sam', 'mia', 'former-member'),
      status: fc.constantFrom(...JOB_STATUSES),
    })
    .map(buildJob);
  fc.assert(
    fc.property(fc.array(anyJob), (jobs) => {
      const board = createDayBoard(jobs, [{ id: 'sam' }, { id: 'mia' }]);
      const laneJobs = board.lanes.flatMap((lane) => lane.jobs);
      const shownIds = [...board.unassignedJobs, ...laneJobs, ...board.otherJobs].map(
        ({ id }) => id,
      );
      expect(shownIds.sort()).toEqual(jobs.map(({ id }) => id).sort());
    }),
  );
});

test('the day that clocks go forward has 23 hours', () => {
  const { start, end } = getDayRange('2027-03-14', 'America/Chicago');
  expect(end - start).toBe(23 * HOUR_MS);
});

test('back-to-back jobs at one place do not overlap', () => {
  expect(findOverlappingJob(job, [buildJob({ slotStart: jobEnd })])).toBeNull();
});

test('back-to-back jobs with a drive between them overlap', () => {
  const distantJob = buildJob({ slotStart: jobEnd, lat: job.lat + 0.1 });
  expect(findOverlappingJob(job, [distantJob])).toBe(distantJob);
});

test('a job overlaps neither itself nor its extra work', () => {
  expect(findOverlappingJob(job, [job, buildJob({ parentJobId: job.id })])).toBeNull();
});

test('a cancelled job overlaps nothing', () => {
  expect(findOverlappingJob(job, [buildJob({ status: 'cancelled' })])).toBeNull();
});

test('a fitter who paused one job and drives to another is on the second', () => {
  const nextJob = buildJob({ fitterId: 'sam', status: 'en_route' });
  expect(findCurrentJob('sam', [{ ...job, status: 'paused' }, nextJob])).toBe(nextJob);
});

test('a visit with extra work gets one pin', () => {
  expect(listMappedJobs([buildJob({ parentJobId: job.id }), job, job])).toEqual([job]);
});

test('a visit is not pinned as completed while its extra work goes on', () => {
  const extraWork = buildJob({ parentJobId: job.id, status: 'in_progress' });
  expect(listMappedJobs([{ ...job, status: 'completed' }, extraWork])).toEqual([extraWork]);
});
