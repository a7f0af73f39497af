import { beforeEach, expect, test } from 'vitest';
import { insertFitter, insertJob } from '@/dev/sample-data/insert-records';
import { DAY_MS } from '@/domain/common/time';
import { getConflictNotesPath } from '@/domain/jobs/conflict-note';
import { insertMarket } from '../support/book-job';
import { buildEdits, buildNoteChange, buildStatusChange } from '../support/job-edits';
import { createTestServer } from '../support/server';

const CHANGES = [buildStatusChange('en_route'), buildNoteChange('Valve replaced')];

const server = createTestServer();
let market, fitter, job, input;

beforeEach(async () => {
  market = await insertMarket(server);
  fitter = await insertFitter(server.context, market.shop.id);
  job = await insertJob(server.context, { ...market, fitter });
  input = { jobId: job.id, edits: buildEdits(CHANGES, 0), sentAt: 0 };
});

const removeFitter = () => server.call(market.admin, 'removeMember', { uid: fitter.id });
const readConflictNotes = () => server.readCollection(getConflictNotesPath(market.shop.id));

test("a removed fitter's edits arrive only as conflict notes, once each", async () => {
  await removeFitter();
  await server.call(fitter, 'handInJobEdits', input);
  await server.call(fitter, 'handInJobEdits', input);

  const notes = await readConflictNotes();
  expect(notes).toMatchObject(CHANGES.map(() => ({ reason: 'removed', authorName: fitter.name })));
  expect(notes.map((note) => note.change)).toEqual(expect.arrayContaining(CHANGES));
  expect(await server.readDocument(`jobs/${job.id}`)).toMatchObject({
    status: 'booked',
    notes: [],
  });
});

test("a removed fitter's photo is stored with its conflict note and not on the job", async () => {
  await removeFitter();
  const photo = { photoId: 'photo', stage: 'after', at: 0, full: 'AAAA', thumbnail: 'BBBB' };
  await server.call(fitter, 'handInJobPhoto', { ...photo, jobId: job.id, sentAt: 0 });

  const [note] = await readConflictNotes();
  expect(await server.readDocument(note.change.path)).toMatchObject({ base64: 'AAAA' });
  expect(await server.readCollection(`jobs/${job.id}/photos`)).toEqual([]);
});

test('the hand-in closes a day after the removal', async () => {
  await removeFitter();
  server.clock.now += DAY_MS + 1;
  await expect(server.call(fitter, 'handInJobEdits', input)).rejects.toThrow(
    'common.errors.notFound',
  );
  expect(await readConflictNotes()).toEqual([]);
});

test('someone who was never a member cannot hand in', async () => {
  const handIn = server.call(market.customer, 'handInJobEdits', input);
  await expect(handIn).rejects.toThrow('common.errors.notFound');
});

test("a current member's hand-in stores nothing, so the app sends the edits the usual way", async () => {
  expect(await server.call(fitter, 'handInJobEdits', input)).toEqual({ isHandedIn: false });
  expect(await server.readDocument(`jobs/${job.id}`)).toEqual(job);
});
