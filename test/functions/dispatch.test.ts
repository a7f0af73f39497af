import { describe, expect, test } from 'vitest';
import { buildProfile } from '@/dev/sample-data/build-records';
import { insertFitter, insertJob, insertShop } from '@/dev/sample-data/insert-records';
import { DAY_MS, HOUR_MS } from '@/domain/common/time';
import { getBlockedTimesPath } from '@/domain/dispatch/blocked-time';
import { getConflictNotesPath } from '@/domain/jobs/conflict-note';
import { deleteOldPositions } from '@/functions/dispatch/delete-old-positions';
import { findFreeUnit } from '@/functions/scheduling/availability';
import { bookJob, insertMarket } from '../support/book-job';
import { foldChanges } from '../support/edit-batches';
import { buildStatusChange } from '../support/job-edits';
import { createTestServer, TEST_START_TIME } from '../support/server';

const NOON = TEST_START_TIME + 3 * HOUR_MS;
const BLOCK = { blockId: 'walk-in', resource: 'bay', slotStart: NOON, durationMin: 60, note: '' };

const server = createTestServer();
const { context } = server;

async function insertOffice(jobOverrides = {}) {
  const { shop, admin } = await insertShop(context);
  const fitter = await insertFitter(context, shop.id);
  const addJob = (overrides) => insertJob(context, { shop, customer: buildProfile() }, overrides);
  const job = await addJob(jobOverrides);
  const assignFitter = (fitterId, jobId = job.id) =>
    server.call(admin, 'assignJob', { jobId, fitterId });
  return { shop, admin, fitter, job, addJob, assignFitter };
}

function readJob({ id }) {
  return server.readDocument(`jobs/${id}`);
}

async function isBookable(shop, installPlace, slotStart = NOON) {
  const need = { installPlace, zip: '78745', durationMin: 60, slotStart };
  return (await findFreeUnit(context, shop, need)) !== null;
}

describe('assignJob', () => {
  test('gives the job to the fitter', async () => {
    const { fitter, job, assignFitter } = await insertOffice();
    await assignFitter(fitter.id);
    expect(await readJob(job)).toMatchObject({ fitterId: fitter.id, fitterName: 'Sam Tran' });
  });

  test('notifies the fitter once when the call is repeated', async () => {
    const { fitter, assignFitter } = await insertOffice();
    await assignFitter(fitter.id);
    server.clock.now += 1;
    await assignFitter(fitter.id);
    expect(await server.readCollection(`profiles/${fitter.id}/notices`)).toMatchObject([
      { kind: 'job_assigned' },
    ]);
  });

  test('moves open extra work with its booking, and leaves completed work as it was', async () => {
    const { fitter, job, addJob, assignFitter } = await insertOffice();
    const openWork = await addJob({ parentJobId: job.id });
    const doneWork = await addJob({ parentJobId: job.id, status: 'completed', fitterId: 'first' });
    await assignFitter(fitter.id);
    expect((await readJob(openWork)).fitterId).toBe(fitter.id);
    expect((await readJob(doneWork)).fitterId).toBe('first');
  });

  test('moves a booking with its extra work', async () => {
    const { fitter, job, addJob, assignFitter } = await insertOffice();
    await assignFitter(fitter.id, (await addJob({ parentJobId: job.id })).id);
    expect((await readJob(job)).fitterId).toBe(fitter.id);
  });

  test("unassigning removes the previous fitter's position from the job", async () => {
    const { job, assignFitter } = await insertOffice({ fitterId: 'first', status: 'en_route' });
    await context.db.doc(`jobs/${job.id}/positions/first`).set({ at: server.clock.now });
    await assignFitter(null);
    expect(await readJob(job)).toMatchObject({ fitterId: null, fitterName: '' });
    expect(await server.readCollection(`jobs/${job.id}/positions`)).toEqual([]);
  });

  test('refuses a closed job', async () => {
    const { fitter, assignFitter } = await insertOffice({ status: 'cancelled' });
    await expect(assignFitter(fitter.id)).rejects.toThrow('dispatch.errors.jobClosed');
  });

  test("refuses another shop's fitter", async () => {
    const [office, otherOffice] = await Promise.all([insertOffice(), insertOffice()]);
    await expect(office.assignFitter(otherOffice.fitter.id)).rejects.toThrow(
      'dispatch.errors.notMember',
    );
  });

  test("refuses another shop's job", async () => {
    const [office, otherOffice] = await Promise.all([insertOffice(), insertOffice()]);
    await expect(office.assignFitter(office.fitter.id, otherOffice.job.id)).rejects.toThrow(
      'common.errors.notFound',
    );
  });

  test('refuses a fitter who takes a job for themselves', async () => {
    const { fitter, job } = await insertOffice();
    await expect(
      server.call(fitter, 'assignJob', { jobId: job.id, fitterId: fitter.id }),
    ).rejects.toThrow('common.errors.forbidden');
  });
});

describe('blockTime', () => {
  test('takes the bay and leaves the van', async () => {
    const { shop, admin } = await insertShop(context);
    await server.call(admin, 'blockTime', BLOCK);
    expect([await isBookable(shop, 'shop'), await isBookable(shop, 'home')]).toEqual([false, true]);
  });

  test('takes one bay when the call is repeated', async () => {
    const { shop, admin } = await insertShop(context, { bayCount: 2 });
    await server.call(admin, 'blockTime', BLOCK);
    await server.call(admin, 'blockTime', BLOCK);
    expect(await isBookable(shop, 'shop')).toBe(true);
  });

  test("leaves a job's time taken when a block with the job's ID is removed", async () => {
    const market = await insertMarket(server);
    const job = await bookJob(server, market, { slotStart: NOON });
    await server.call(market.admin, 'blockTime', { ...BLOCK, blockId: job.id });
    await server.call(market.admin, 'unblockTime', { blockId: job.id });
    expect(await isBookable(market.shop, 'home')).toBe(false);
  });

  test('refuses a bay when none is free', async () => {
    const { admin } = await insertShop(context);
    await server.call(admin, 'blockTime', BLOCK);
    await expect(server.call(admin, 'blockTime', { ...BLOCK, blockId: 'second' })).rejects.toThrow(
      'dispatch.errors.noFreeUnit.bay',
    );
  });

  test('blocking everything takes every bay and van', async () => {
    const { shop, admin } = await insertShop(context, { bayCount: 3, vanCount: 3 });
    await server.call(admin, 'blockTime', { ...BLOCK, resource: 'all' });
    expect([await isBookable(shop, 'shop'), await isBookable(shop, 'home')]).toEqual([
      false,
      false,
    ]);
  });

  test('a block until closing leaves the next morning free', async () => {
    const { shop, admin } = await insertShop(context);
    await server.call(admin, 'blockTime', { ...BLOCK, durationMin: 24 * 60 });
    expect(await isBookable(shop, 'shop', TEST_START_TIME + DAY_MS)).toBe(true);
  });

  test('refuses time that has passed', async () => {
    const { admin } = await insertShop(context);
    await expect(
      server.call(admin, 'blockTime', { ...BLOCK, slotStart: NOON - DAY_MS }),
    ).rejects.toThrow('dispatch.errors.blockInPast');
  });

  test('unblocking frees the time, and can be repeated', async () => {
    const { shop, admin } = await insertShop(context);
    await server.call(admin, 'blockTime', BLOCK);
    await server.call(admin, 'unblockTime', { blockId: BLOCK.blockId });
    await server.call(admin, 'unblockTime', { blockId: BLOCK.blockId });
    expect(await isBookable(shop, 'shop')).toBe(true);
    expect(await server.readCollection(getBlockedTimesPath(shop.id))).toEqual([]);
  });
});

test("clearConflictNote deletes only the caller's own shop's note", async () => {
  const { shop, admin } = await insertShop(context);
  const paths = [shop.id, 'other-shop'].map((shopId) => `${getConflictNotesPath(shopId)}/note`);
  await Promise.all(paths.map((path) => context.db.doc(path).set({ id: 'note' })));
  await server.call(admin, 'clearConflictNote', { noteId: 'note' });
  expect(await Promise.all(paths.map(server.readDocument))).toEqual([undefined, { id: 'note' }]);
});

test('clearConflictNote deletes the photo stored under the note', async () => {
  const { shop, admin } = await insertShop(context);
  const photoPath = `${getConflictNotesPath(shop.id)}/note/photos/0`;
  await context.db.doc(photoPath).set({ id: '0' });
  await server.call(admin, 'clearConflictNote', { noteId: 'note' });
  expect(await server.readDocument(photoPath)).toBeUndefined();
});

test('the sweep deletes positions older than a shift', async () => {
  const { now } = server.clock;
  await context.db.doc('jobs/finished/positions/sam').set({ at: new Date(now - DAY_MS) });
  await context.db.doc('shops/open/positions/sam').set({ at: new Date(now - HOUR_MS) });
  await deleteOldPositions(context);
  expect(await server.readCollection('jobs/finished/positions')).toEqual([]);
  expect(await server.readCollection('shops/open/positions')).toHaveLength(1);
});

test.each([
  [
    'starts',
    ({ admin, job }) => foldChanges(server, admin, job.id, [buildStatusChange('in_progress')]),
  ],
  [
    'is cancelled',
    ({ admin, job }) => server.call(admin, 'cancelShopBooking', { jobId: job.id, reason: 'Rain' }),
  ],
])("the fitter's position is deleted when an en-route job %s", async (_event, endDrive) => {
  const office = await insertOffice({ status: 'en_route', fitterId: 'fitter' });
  const positionsPath = `jobs/${office.job.id}/positions`;
  await context.db.doc(`${positionsPath}/fitter`).set({ fitterId: 'fitter' });
  await endDrive(office);
  expect(await server.readCollection(positionsPath)).toEqual([]);
});
