import { expect, test, vi } from 'vitest';
import { insertJob } from '@/dev/sample-data/insert-records';
import { DAY_MS } from '@/domain/common/time';
import { queryDueReminders } from '@/domain/bookings/queries';
import { queryAllUnfoldedBatches } from '@/domain/jobs/queries';
import { generatePages } from '@/functions/core/database';
import { runSweep } from '@/functions/sweep';
import { insertEditBatch } from '../support/edit-batches';
import { buildEdits, buildStatusChange } from '../support/job-edits';
import { insertHeldJob, insertParties } from '../support/payments';
import { createTestServer } from '../support/server';

test('a full page of batches that cannot be folded does not hide a later one', async () => {
  const server = createTestServer();
  const parties = await insertParties(server);
  const job = await insertJob(server.context, parties);
  const edits = buildEdits([buildStatusChange('en_route')], server.clock.now);
  await Promise.all(
    Array.from({ length: queryAllUnfoldedBatches().limit }, () =>
      insertEditBatch(server, parties.fitter, 'missing-job', edits),
    ),
  );
  await insertEditBatch(server, parties.fitter, job.id, edits);

  await runSweep(server.context);

  expect(await server.readDocument(`jobs/${job.id}`)).toMatchObject({ status: 'en_route' });
});

test('a processor that does not answer holds up no other task', async () => {
  const server = createTestServer();
  const { db, gateway } = server.context;
  const job = await insertHeldJob(server, await insertParties(server));
  await db.doc(`jobs/${job.id}`).update({ status: 'completed', needsSettlement: true });
  await db.doc('shops/shop/positions/fitter').set({ at: new Date(server.clock.now - DAY_MS) });
  const capturePayment = vi.spyOn(gateway, 'capturePayment').mockReturnValue(new Promise(() => {}));

  void runSweep(server.context);

  await vi.waitFor(
    async () => {
      expect(capturePayment).toHaveBeenCalled();
      expect(await server.readCollection('shops/shop/positions')).toEqual([]);
    },
    { timeout: 30_000 },
  );
});

test('paging reaches every result once while the caller removes them from the query', async () => {
  const { db } = createTestServer().context;
  const jobIds = ['a', 'b', 'c', 'd', 'e'];
  await Promise.all(jobIds.map((id) => db.doc(`jobs/${id}`).set({ id, remindAt: 1 })));

  const visitedIds = [];
  for await (const jobs of generatePages(db, { ...queryDueReminders(1), limit: 2 })) {
    visitedIds.push(...jobs.map(({ id }) => id));
    await db.doc(`jobs/${jobs.at(-1).id}`).update({ remindAt: null });
  }

  expect(visitedIds).toEqual(jobIds);
});
