import fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { insertFitter, insertJob } from '@/dev/sample-data/insert-records';
import { getConflictNotesPath } from '@/domain/jobs/conflict-note';
import { foldJobEdits } from '@/functions/jobs/fold-job-edits';
import { insertMarket } from '../support/book-job';
import { createTestServer } from '../support/server';
import { assertShiftInvariants } from '../support/shift/invariants';
import { runShift } from '../support/shift/run-shift';
import { JOBS_PER_SHIFT, shiftArbitrary } from '../support/shift/steps';

const server = createTestServer();
const { context, clock } = server;

function createEmulatorDatabase(shopId) {
  return {
    readJob: (jobId) => server.readDocument(`jobs/${jobId}`),
    updateJob: (jobId, changes) => context.db.doc(`jobs/${jobId}`).update(changes),
    listConflictNotes: () => server.readCollection(getConflictNotesPath(shopId)),
    foldBatches: (jobId) => foldJobEdits(context, jobId),
    writeBatch: ({ author, receivedAt, ...fields }) => {
      const id = randomUUID();
      return context.db.doc(`jobs/${fields.jobId}/edits/${id}`).create({
        ...fields,
        id,
        authorId: author.id,
        receivedAt: Timestamp.fromMillis(receivedAt),
        isFolded: false,
      });
    },
  };
}

test.each(fc.sample(shiftArbitrary, 4))(
  'simulated shift %# holds on the emulator',
  async (shift) => {
    const { shop, admin, customer } = await insertMarket(server);
    const fitter = await insertFitter(context, shop.id);
    const jobs = await Promise.all(
      Array.from({ length: JOBS_PER_SHIFT }, () => insertJob(context, { shop, customer, fitter })),
    );
    const database = createEmulatorDatabase(shop.id);
    assertShiftInvariants(await runShift(shift, { database, clock, jobs, fitter, admin }));
  },
);
