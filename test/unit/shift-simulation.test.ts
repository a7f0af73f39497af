import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildJob } from '@/dev/sample-data/build-records';
import { foldEdits } from '@/domain/jobs/fold';
import { assertShiftInvariants } from '../support/shift/invariants';
import { runShift } from '../support/shift/run-shift';
import { JOBS_PER_SHIFT, shiftArbitrary } from '../support/shift/steps';

const fitter = { id: 'sam', name: 'Sam Tran', role: 'fitter' };
const admin = { id: 'alex', name: 'Alex Okafor', role: 'admin' };
const jobs = Array.from({ length: JOBS_PER_SHIFT }, (_, index) =>
  buildJob({ id: `job-${index}`, fitterId: fitter.id, installPlace: index ? 'home' : 'shop' }),
);

function createMemoryDatabase() {
  const jobsById = Object.fromEntries(jobs.map((job) => [job.id, job]));
  const batchesByJob = Object.fromEntries(jobs.map((job) => [job.id, []]));
  const conflictNotes = [];
  return {
    readJob: (jobId) => jobsById[jobId],
    updateJob: (jobId, changes) => (jobsById[jobId] = { ...jobsById[jobId], ...changes }),
    writeBatch: (batch) => batchesByJob[batch.jobId].push(batch),
    listConflictNotes: () => conflictNotes,
    foldBatches: (jobId) => {
      for (const batch of batchesByJob[jobId].splice(0)) {
        const result = foldEdits(jobsById[jobId], batch);
        jobsById[jobId] = result.job;
        conflictNotes.push(...result.conflictNotes);
      }
    },
  };
}

test('1,000 shifts with faults lose no edit, apply none twice and note every overwrite', async () => {
  const reachedOutcomes = new Set();
  const shiftProperty = fc.asyncProperty(shiftArbitrary, async (shift) => {
    const clock = { now: jobs[0].slotStart };
    const database = createMemoryDatabase();
    const result = await runShift(shift, { database, clock, jobs, fitter, admin });
    assertShiftInvariants(result);
    result.conflictNotes.forEach((note) => reachedOutcomes.add(note.reason));
    result.jobs.forEach((job) => reachedOutcomes.add(job.status));
  });

  await fc.assert(shiftProperty, { numRuns: 1000 });

  // Guards against a generator that no longer reaches the hard cases.
  const expectedOutcomes = [
    'overwritten',
    'notAssigned',
    'jobCancelled',
    'jobCompleted',
    'illegalTransition',
    'completed',
  ];
  expect([...reachedOutcomes]).toEqual(expect.arrayContaining(expectedOutcomes));
});
