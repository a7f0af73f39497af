import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { buildJob } from '@/dev/sample-data/build-records';
import { DomainError } from '@/domain/common/domain-error';
import { foldEdits } from '@/domain/jobs/fold';
import { createStatusChanges } from '@/domain/jobs/transitions';
import { buildAnswerChange, buildNoteChange, buildStatusChange } from '@/test/support/job-edits';
import { createMemoryStorage } from '@/test/support/memory-storage';
import { Outbox } from './outbox';

const author = { id: 'sam', name: 'Sam', role: 'fitter' };
const job = buildJob({ fitterId: author.id });
const photo = { id: 'photo', ownerId: author.id };
const NOTE = buildNoteChange('Nail in the tread');

function createOutbox({ uid = author.id, storage = createMemoryStorage() } = {}) {
  const transport = {
    sendEdits: vi.fn(async () => {}),
    uploadPhoto: vi.fn(async () => `jobs/${job.id}/photos/0`),
    sendMessage: vi.fn(async () => {}),
  };
  const deletePhoto = vi.fn(async () => {});
  const outbox = new Outbox(uid, {
    storage,
    transport,
    deletePhoto,
    createId: randomUUID,
    getNow: () => job.slotStart,
    reportError: () => {},
  });
  const readEntries = async () => {
    await outbox.flushQueues();
    return outbox.state.getState().entries;
  };
  const readBatches = async () => {
    await outbox.flushQueues();
    return transport.sendEdits.mock.calls.map(([, edits]) => edits);
  };
  return { outbox, storage, transport, deletePhoto, readEntries, readBatches };
}

function foldOnServer(serverJob, edits) {
  return foldEdits(serverJob, { author, edits, sentAt: 0, receivedAt: job.slotStart }).job;
}

test('a delivered edit waits until the job shows it', async () => {
  const { outbox, storage, readEntries, readBatches } = createOutbox();
  await outbox.queueChanges(job, [NOTE], author);
  const [edits] = await readBatches();

  await outbox.confirmEdits(job, author.id);
  expect(await readEntries()).toHaveLength(1);

  await outbox.confirmEdits(foldOnServer(job, edits), author.id);
  expect(storage.items.size).toBe(0);
});

test('a refused edit keeps its content and reason through a restart', async () => {
  const { outbox, storage, readBatches } = createOutbox();
  const answer = buildAnswerChange('torque', '90');
  await outbox.queueChanges(job, [answer, NOTE], author);
  const [edits] = await readBatches();
  await outbox.confirmEdits(foldOnServer({ ...job, fitterId: 'kim' }, edits), author.id);

  expect(await createOutbox({ storage }).readEntries()).toMatchObject([
    { change: answer, refusal: { code: 'fitter.errors.notAssigned' } },
  ]);
});

test('a full device says so and shows nothing as saved', async () => {
  const { outbox, storage, readEntries } = createOutbox();
  storage.isFull = true;
  await expect(outbox.queueChanges(job, [NOTE], author)).rejects.toThrow(
    'fitter.errors.storageFull',
  );
  expect(await readEntries()).toEqual([]);
});

test('another account on the device neither sees nor sends the entries', async () => {
  const { outbox, storage } = createOutbox();
  await outbox.queueChanges(job, [NOTE], author);
  const nextAccount = createOutbox({ uid: 'sa', storage });
  expect(await nextAccount.readEntries()).toEqual([]);
  expect(await nextAccount.readBatches()).toEqual([]);
});

test('one corrupt value does not hide the other entries', async () => {
  const { outbox, storage } = createOutbox();
  await outbox.queueChanges(job, [NOTE], author);
  storage.items.set(`outbox.${author.id}.0`, '{"id":');
  expect(await createOutbox({ storage }).readEntries()).toMatchObject([{ change: NOTE }]);
});

test('two browser tabs on one storage both get their edits folded', async () => {
  const storage = createMemoryStorage();
  const tabs = [createOutbox({ storage }), createOutbox({ storage })];
  await Promise.all(tabs.map(({ outbox }) => outbox.queueChanges(job, [NOTE], author)));
  const batches = await Promise.all(tabs.map((tab) => tab.readBatches()));
  expect(foldOnServer(job, batches.flat(2)).notes).toHaveLength(2);
});

test('a double tap queues one status', async () => {
  const { outbox, readEntries } = createOutbox();
  const queueStatusChange = () => outbox.queueChanges(job, [buildStatusChange('en_route')], author);
  await Promise.all([queueStatusChange(), queueStatusChange()]);
  expect(await readEntries()).toHaveLength(1);
});

test('starting a booked job passes through en_route', async () => {
  const { outbox, readEntries } = createOutbox();
  await outbox.queueChanges(job, createStatusChanges(job, 'in_progress'), author);
  expect(await readEntries()).toMatchObject([
    { replaces: 'booked', change: { status: 'en_route' } },
    { replaces: 'en_route', change: { status: 'in_progress' } },
  ]);
});

test('changes that include an illegal one are not queued at all', async () => {
  const { outbox, readEntries } = createOutbox();
  const queueing = outbox.queueChanges(job, [NOTE, buildStatusChange('completed')], author);
  await expect(queueing).rejects.toThrow('fitter.errors.illegalTransition');
  expect(await readEntries()).toEqual([]);
});

test('500 edits of one job go out in batches that the rules allow', async () => {
  const { outbox, readBatches } = createOutbox();
  const changes = Array.from({ length: 500 }, (_, i) => buildAnswerChange('odometer', String(i)));
  await outbox.queueChanges(job, changes, author);
  expect((await readBatches()).map((edits) => edits.length)).toEqual([200, 200, 100]);
});

test("a batch of the longest notes fits a trigger's event", async () => {
  const { outbox, readBatches } = createOutbox();
  await outbox.queueChanges(job, Array(100).fill(buildNoteChange('胎'.repeat(2000))), author);
  const batches = await readBatches();
  const byteCounts = batches.map((edits) => Buffer.byteLength(JSON.stringify(edits)));
  expect(batches.flat()).toHaveLength(100);
  expect(Math.max(...byteCounts)).toBeLessThan(500_000);
});

test('a stalled photo upload does not hold back a later status', async () => {
  const { outbox, transport } = createOutbox();
  transport.uploadPhoto.mockReturnValue(new Promise(() => {}));
  await outbox.queuePhoto(job, photo, 'before');
  await outbox.queueChanges(job, [buildStatusChange('en_route')], author);
  await vi.waitFor(() => expect(transport.sendEdits).toHaveBeenCalledOnce());
});

test('a refused photo keeps its file until it is discarded', async () => {
  const { outbox, transport, deletePhoto, readEntries } = createOutbox();
  transport.uploadPhoto.mockRejectedValue(new DomainError('photos.errors.limitReached'));
  await outbox.queuePhoto(job, photo, 'after');
  const [entry] = await readEntries();
  expect(deletePhoto).not.toHaveBeenCalled();

  await outbox.discardEntry(entry.id);
  expect(deletePhoto).toHaveBeenCalledWith(photo);
});

test('a refused message does not block the next one', async () => {
  const { outbox, transport, readEntries } = createOutbox();
  transport.sendMessage.mockRejectedValueOnce(new DomainError('common.errors.rateLimited'));
  await outbox.queueMessage('thread', 'First');
  await outbox.queueMessage('thread', 'Second');
  expect(await readEntries()).toMatchObject([
    { body: 'First', refusal: { code: 'common.errors.rateLimited' } },
  ]);
});

test('a refused message can be sent again', async () => {
  const { outbox, transport, readEntries } = createOutbox();
  transport.sendMessage.mockRejectedValueOnce(new DomainError('common.errors.rateLimited'));
  await outbox.queueMessage('thread', 'First');
  const [entry] = await readEntries();
  await outbox.retryEntry(entry.id);
  expect(await readEntries()).toEqual([]);
});
