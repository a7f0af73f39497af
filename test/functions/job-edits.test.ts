import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildTestCard } from '@/dev/payments/test-cards';
import { insertFitter, insertJob } from '@/dev/sample-data/insert-records';
import { foldJobEdits, foldMissedBatches } from '@/functions/jobs/fold-job-edits';
import { bookJob, insertMarket, readStock } from '../support/book-job';
import {
  buildAnswerChange,
  buildEdits,
  buildNoteChange,
  buildStatusChange,
} from '../support/job-edits';
import { createTestServer } from '../support/server';

const START_CHANGES = ['en_route', 'in_progress'].map(buildStatusChange);
const WHOLE_JOB_CHANGES = [
  ...START_CHANGES,
  buildNoteChange('Done'),
  buildStatusChange('completed'),
];

const server = createTestServer();
const { context } = server;
let environment, market, fitter;

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId: context.db.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  market = await insertMarket(server);
  fitter = await insertFitter(context, market.shop.id);
});

afterAll(() => environment.cleanup());

const insertFitterJob = () => insertJob(context, { ...market, fitter });
const readJob = (job) => server.readDocument(`jobs/${job.id}`);

/** Writes through the rules as `author`, with none of the app's checks. */
async function writeBatch(author, job, edits) {
  const claims = { role: author.role, shopId: author.shopId };
  const db = environment.authenticatedContext(author.id, claims).firestore();
  const id = randomUUID();
  await setDoc(doc(db, `jobs/${job.id}/edits/${id}`), {
    id,
    jobId: job.id,
    authorId: author.id,
    edits,
    sentAt: 0,
    receivedAt: serverTimestamp(),
    isFolded: false,
  });
}

async function writeAndFold(author, job, changes) {
  await writeBatch(author, job, buildEdits(changes, 0));
  await foldJobEdits(context, job.id);
  return readJob(job);
}

describe('an edit written straight to Firestore', () => {
  test('cannot skip a state', async () => {
    const changes = [
      buildNoteChange('Done'),
      ...['in_progress', 'completed'].map(buildStatusChange),
    ];
    const job = await writeAndFold(fitter, await insertFitterJob(), changes);
    expect(job.status).toBe('booked');
  });

  test('cannot complete without the tasks or a note', async () => {
    const changes = [...START_CHANGES, buildNoteChange('  '), buildStatusChange('completed')];
    const job = await writeAndFold(fitter, await insertFitterJob(), changes);
    expect(job.status).toBe('in_progress');
  });

  test("cannot move another fitter's job", async () => {
    const otherFitter = await insertFitter(context, market.shop.id);
    const job = await writeAndFold(otherFitter, await insertFitterJob(), WHOLE_JOB_CHANGES);
    expect(job.status).toBe('booked');
  });

  test('cannot change the price or the payment', async () => {
    const change = { ...buildStatusChange('en_route'), agreedPriceCents: 1, paymentStatus: 'paid' };
    expect(await writeAndFold(fitter, await insertFitterJob(), [change])).toMatchObject({
      status: 'en_route',
      agreedPriceCents: 21_500,
      paymentStatus: 'unpaid',
    });
  });

  test("cannot make the server skip another author's edits by reusing their stream", async () => {
    const job = await insertFitterJob();
    const [edit] = buildEdits([buildStatusChange('en_route')], 0);
    await writeBatch(market.admin, job, [{ ...edit, sequence: 99, change: buildNoteChange('Hi') }]);
    await writeBatch(fitter, job, [edit]);
    await foldJobEdits(context, job.id);
    expect((await readJob(job)).status).toBe('en_route');
  });
});

describe('the trigger', () => {
  test('changes nothing when it fires twice', async () => {
    const job = await writeAndFold(fitter, await insertFitterJob(), WHOLE_JOB_CHANGES);
    await foldJobEdits(context, job.id);
    expect(await readJob(job)).toEqual(job);
  });

  test("folds in order of arrival when the last batch's event comes first", async () => {
    const job = await insertFitterJob();
    const texts = ['1', '2', '3', '4', '5', '6', '7'];
    for (const edit of buildEdits(texts.map(buildNoteChange), 0))
      await writeBatch(fitter, job, [edit]);
    await foldJobEdits(context, job.id);
    expect((await readJob(job)).notes.map((note) => note.text)).toEqual(texts);
  });

  test('takes tires out of stock once when several events overlap', async () => {
    const ownMarket = await insertMarket(server);
    const job = await bookJob(server, ownMarket);
    await writeBatch(ownMarket.admin, job, buildEdits(WHOLE_JOB_CHANGES, 0));
    await Promise.all([1, 2].map(() => foldJobEdits(context, job.id)));
    expect(await readStock(server, ownMarket.price)).toEqual({ stock: 8, reserved: 0 });
  });

  test('captures a held card on completion', async () => {
    const ownMarket = await insertMarket(server);
    const job = await bookJob(server, ownMarket, { card: buildTestCard() });
    const completedJob = await writeAndFold(ownMarket.admin, job, WHOLE_JOB_CHANGES);
    expect(completedJob).toMatchObject({ paymentStatus: 'paid', needsSettlement: false });
  });

  test('enters cash taken as payment', async () => {
    const job = await writeAndFold(fitter, await insertFitterJob(), [{ kind: 'cash' }]);
    expect(job.paymentStatus).toBe('paid');
  });

  test('releases the stock of a job that could not be completed', async () => {
    const ownMarket = await insertMarket(server);
    const job = await bookJob(server, ownMarket);
    await writeAndFold(ownMarket.admin, job, [{ kind: 'couldNotComplete', reason: 'No key' }]);
    expect(await readStock(server, ownMarket.price)).toEqual({ stock: 12, reserved: 0 });
  });

  test('tells the customer that the fitter is on the way', async () => {
    const job = await writeAndFold(fitter, await insertFitterJob(), [
      buildStatusChange('en_route'),
    ]);
    expect(await server.readCollection(`profiles/${job.customerId}/notices`)).toContainEqual(
      expect.objectContaining({ kind: 'fitter_on_the_way', targetId: job.id }),
    );
  });
});

test('the sweep folds a batch whose trigger never fired', async () => {
  const job = await insertFitterJob();
  await writeBatch(fitter, job, buildEdits([buildAnswerChange('torque', '90')], 0));
  await foldMissedBatches(context);
  expect((await readJob(job)).formAnswers).toEqual({ torque: '90' });
});
