import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildJob } from '@/dev/sample-data/build-records';
import {
  buildAnswerChange,
  buildEdits,
  buildNoteChange,
  buildStatusChange,
  buildTaskChange,
} from '@/test/support/job-edits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/time';
import { foldEdits, getEditOutcome } from './fold';
import { MAX_JOB_NOTES } from './job-change';

const fitter = { id: 'sam', name: 'Sam', role: 'fitter' };
const admin = { id: 'alex', name: 'Alex', role: 'admin' };
const bookedJob = buildJob({ id: 'job', fitterId: fitter.id });
const startedJob = { ...bookedJob, status: 'in_progress' };
const NOW = bookedJob.createdAt + 5 * HOUR_MS;
const PHOTO_CHANGE = { kind: 'photo', stage: 'before', path: 'jobs/job/photos/0' };

function foldChanges(job, changes, author = fitter) {
  const edits = buildEdits(changes, NOW);
  const result = foldEdits(job, { author, edits, sentAt: NOW, receivedAt: NOW });
  return { ...result, outcomes: edits.map((edit) => getEditOutcome(result.job, author.id, edit)) };
}

describe('status', () => {
  test.each([
    ['booked', 'in_progress'],
    ['booked', 'completed'],
    ['en_route', 'paused'],
    ['en_route', 'completed'],
    ['in_progress', 'en_route'],
  ])('cannot go from %s to %s', (from, to) => {
    const { outcomes } = foldChanges({ ...bookedJob, status: from }, [buildStatusChange(to)]);
    expect(outcomes).toEqual(['illegalTransition']);
  });

  test('cannot be completed with an open task and no note', () => {
    const changes = [buildTaskChange('task-0'), buildStatusChange('completed')];
    expect(foldChanges(startedJob, changes).outcomes).toEqual(['accepted', 'tasksOpen']);
  });

  test.each([
    ['every task done', [buildTaskChange('task-0'), buildTaskChange('task-1')]],
    ['a note', [buildNoteChange('No gauge on the van')]],
  ])('can be completed with %s', (_name, changes) => {
    const { job } = foldChanges(startedJob, [...changes, buildStatusChange('completed')]);
    expect(job.status).toBe('completed');
  });

  test('"could not complete" cancels the job with its reason', () => {
    const { job } = foldChanges(bookedJob, [{ kind: 'couldNotComplete', reason: 'No key' }]);
    expect(job).toMatchObject({
      status: 'cancelled',
      cancellation: { by: 'shop', couldNotComplete: true, reason: 'No key' },
    });
  });
});

describe('conflicts', () => {
  test('the last write wins, and the value that it overwrote goes into a note', () => {
    const officeJob = foldChanges(bookedJob, [buildAnswerChange('torque', '90')], admin).job;
    const { job, conflictNotes } = foldChanges(officeJob, [buildAnswerChange('torque', '100')]);
    expect(job.formAnswers.torque).toBe('100');
    expect(conflictNotes).toMatchObject([{ reason: 'overwritten', previousValue: '90' }]);
  });

  test("correcting one's own value leaves no note", () => {
    const changes = [buildAnswerChange('torque', '90'), buildAnswerChange('torque', '100')];
    expect(foldChanges(bookedJob, changes).conflictNotes).toEqual([]);
  });

  test.each([
    ['jobCancelled', { status: 'cancelled' }],
    ['notAssigned', { fitterId: 'kim' }],
  ])('%s beats a late status, while notes and photos still arrive', (reason, officeChanges) => {
    const officeJob = { ...bookedJob, ...officeChanges };
    const changes = [buildStatusChange('en_route'), buildNoteChange('Gate locked'), PHOTO_CHANGE];
    const { job, conflictNotes } = foldChanges(officeJob, changes);
    expect(job).toMatchObject({
      status: officeJob.status,
      notes: [{ text: 'Gate locked' }],
      photoUrls: [PHOTO_CHANGE.path],
    });
    expect(conflictNotes).toMatchObject([{ reason, change: changes[0] }]);
  });

  test('cash taken on a job that was cancelled meanwhile reaches the office', () => {
    const { conflictNotes } = foldChanges({ ...bookedJob, status: 'cancelled' }, [
      { kind: 'cash' },
    ]);
    expect(conflictNotes).toMatchObject([{ change: { kind: 'cash' }, authorName: 'Sam' }]);
  });

  test('a completed job takes cash and answers but keeps its checklist', () => {
    const changes = [
      { kind: 'cash' },
      buildAnswerChange('torque', '90'),
      buildTaskChange('task-0'),
    ];
    const { outcomes } = foldChanges({ ...bookedJob, status: 'completed' }, changes);
    expect(outcomes).toEqual(['accepted', 'accepted', 'jobCompleted']);
  });

  test('a note past the limit goes to the office instead of the job', () => {
    const changes = Array.from({ length: MAX_JOB_NOTES + 1 }, (_, i) => buildNoteChange(`N${i}`));
    const { job, conflictNotes } = foldChanges(bookedJob, changes);
    expect(job.notes).toHaveLength(MAX_JOB_NOTES);
    expect(conflictNotes).toMatchObject([{ reason: 'noteLimit', change: changes.at(-1) }]);
  });
});

describe('malformed edits', () => {
  test.each([
    ['an unknown kind', { kind: 'price', agreedPriceCents: 1 }],
    ['an unknown task', buildTaskChange('task-9')],
    ['an unknown answer', buildAnswerChange('__proto__', '1')],
    ['a reading out of range', buildAnswerChange('tread_frontLeft', '80')],
    ["another job's photo", { ...PHOTO_CHANGE, path: 'jobs/other/photos/0' }],
    ['an oversized note', buildNoteChange('x'.repeat(2001))],
  ])('%s is refused and does not block the next edit', (_name, change) => {
    const { outcomes } = foldChanges(bookedJob, [change, buildNoteChange('Next')]);
    expect(outcomes).toEqual(['invalid', 'accepted']);
  });

  test('arbitrary data leaves the job unchanged', () => {
    const property = fc.property(fc.array(fc.jsonValue()), (edits) => {
      const { job } = foldEdits(bookedJob, { author: fitter, edits, sentAt: NOW, receivedAt: NOW });
      expect(job).toBe(bookedJob);
    });
    fc.assert(property);
  });
});

describe('times', () => {
  function foldNoteTime(at, sentAt) {
    const edits = buildEdits([buildNoteChange('Arrived')], at);
    return foldEdits(bookedJob, { author: fitter, edits, sentAt, receivedAt: NOW }).job.notes[0].at;
  }

  test.each([-365 * DAY_MS, 3 * HOUR_MS])('a clock wrong by %d ms is corrected', (errorMs) => {
    const trueTime = NOW - 40 * MINUTE_MS;
    expect(foldNoteTime(trueTime + errorMs, NOW + errorMs)).toBe(trueTime);
  });

  test('a clock set back before sending gives no time in the future', () => {
    expect(foldNoteTime(NOW + DAY_MS, NOW)).toBe(NOW);
  });

  test('a clock set forward before sending gives no time before the booking', () => {
    expect(foldNoteTime(0, NOW)).toBe(bookedJob.createdAt);
  });
});
