import { expect, test } from 'vitest';
import { buildJob, buildShop } from '@/dev/sample-data/build-records';
import { getInstant } from '../common/local-date';
import { listConflictingJobs } from './conflicting-jobs';

const shop = buildShop({ vanCount: 2 });
const buildVanJob = (hour: number) =>
  buildJob({ slotStart: getInstant('2027-02-01', hour * 60, 'America/Chicago') });
const job = buildVanJob(16);

test.each([
  ['earlier closing', { hours: Array(7).fill({ openMin: 8 * 60, closeMin: 16.5 * 60 }) }],
  ['a holiday', { closedDates: ['2027-02-01'] }],
  ['giving up vans', { vanCount: 0 }],
  ['dropping its ZIP', { coverageZips: ['78704'] }],
])('%s strands a job', (_name, changes) => {
  expect(listConflictingJobs(shop, { ...shop, ...changes }, [job])).toEqual([job]);
});

test('one van fewer strands only the job that overlaps an earlier one', () => {
  const jobs = [buildVanJob(9), buildVanJob(10), buildVanJob(10.5)];
  expect(listConflictingJobs(shop, { ...shop, vanCount: 1 }, jobs)).toEqual([jobs[2]]);
});

test('a job that already conflicted is not reported again', () => {
  const closedShop = { ...shop, closedDates: ['2027-02-01'] };
  expect(listConflictingJobs(closedShop, { ...closedShop, bayCount: 0 }, [job])).toEqual([]);
});
