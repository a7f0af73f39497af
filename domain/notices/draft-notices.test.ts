import { expect, test } from 'vitest';
import { buildJob } from '@/dev/sample-data/build-records';
import { draftNotices } from './draft-notices';

test('completing extra work does not tell the customer that the car is ready', () => {
  const job = buildJob({ parentJobId: 'parent' });
  expect(draftNotices({ kind: 'job_completed', job })).toEqual([]);
});

test('a booking moved back to an earlier slot gets a new notice', () => {
  const job = buildJob();
  const [firstDraft] = draftNotices({ kind: 'booking_moved', job });
  const [laterDraft] = draftNotices({
    kind: 'booking_moved',
    job: { ...job, updatedAt: job.updatedAt + 1 },
  });
  expect(laterDraft.key).not.toBe(firstDraft.key);
});

test('an assignment is addressed to the fitter alone', () => {
  const job = buildJob({ fitterId: 'fitter' });
  expect(draftNotices({ kind: 'job_assigned', job })).toMatchObject([
    { audience: { type: 'user', uid: 'fitter', shopId: job.shopId } },
  ]);
});
