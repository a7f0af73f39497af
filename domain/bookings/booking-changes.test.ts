import { expect, test } from 'vitest';
import { buildJob } from '@/dev/sample-data/build-records';
import { HOUR_MS } from '../common/time';
import { findCancelRefusal, findMoveRefusal } from './booking-changes';

const job = buildJob();
const deadline = job.slotStart - 2 * HOUR_MS;

test('a customer can cancel until exactly two hours before the slot', () => {
  expect(findCancelRefusal(job, 'customer', deadline)).toBeNull();
  expect(findCancelRefusal(job, 'customer', deadline + 1)).toBe('booking.errors.tooLate');
});

test('a customer cannot cancel a job that has started early', () => {
  expect(findCancelRefusal({ ...job, status: 'in_progress' }, 'customer', deadline)).toBe(
    'booking.errors.tooLate',
  );
});

test('the shop cannot cancel a completed job', () => {
  expect(findCancelRefusal({ ...job, status: 'completed' }, 'shop', deadline)).toBe(
    'booking.errors.closed',
  );
});

test.each([
  [{ status: 'paused' }, null],
  [{ status: 'in_progress' }, 'booking.errors.underway'],
  [{ parentJobId: 'parent' }, 'booking.errors.linkedJob'],
])('the shop moving a job with %o gets %s', (fields, expectedRefusal) => {
  expect(findMoveRefusal({ ...job, ...fields }, 'shop', job.slotStart)).toBe(expectedRefusal);
});
