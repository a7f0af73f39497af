import { deepStrictEqual, ok, strictEqual } from 'node:assert';
import { getFieldWrite } from '../job-edits';

const LEGAL_HISTORY =
  /^booked( en_route( in_progress( paused in_progress)*( paused)?( completed$)?)?)?( cancelled)?$/;

function listQueuedEntries({ devices }) {
  return devices.flatMap((device) => [...device.queuedEntries.values()]);
}

function listRefusedIds({ devices }) {
  return devices.flatMap((device) => device.getEntries()).map((entry) => entry.id);
}

function assertAllEntriesDelivered(result) {
  const { server, devices } = result;
  for (const { id, kind } of listQueuedEntries(result)) {
    const arrivedIds = kind === 'message' ? server.messageIds : server.arrivedEditIds;
    ok(arrivedIds.has(id), `${kind} ${id} never reached the server`);
  }
  for (const device of devices) {
    const waitingEntries = device.getEntries().filter((entry) => !entry.refusal);
    deepStrictEqual(waitingEntries, []);
    deepStrictEqual([...device.localPhotoIds], []);
    const errors = device.unexpectedErrors.filter(({ message }) => !message.includes('is full'));
    deepStrictEqual(errors, []);
  }
}

function assertArrivalOrder({ server, devices, jobs }) {
  for (const device of devices) {
    const entries = [...device.queuedEntries.values()];
    const assertOrder = (queue, arrivedIds) => {
      const ids = queue.map((entry) => entry.id);
      deepStrictEqual(
        [...arrivedIds].filter((id) => ids.includes(id)),
        ids,
      );
    };
    assertOrder(
      entries.filter(({ kind }) => kind === 'message'),
      server.messageIds,
    );
    for (const job of jobs) {
      const edits = entries.filter(({ kind, jobId }) => kind === 'edit' && jobId === job.id);
      assertOrder(edits, server.arrivedEditIds);
    }
  }
}

function assertLegalStatuses({ status, statusHistory }) {
  const statuses = statusHistory.map((change) => change.status);
  ok(LEGAL_HISTORY.test(statuses.join(' ')), `illegal history: ${statuses}`);
  strictEqual(status, statuses.at(-1));
  const times = statusHistory.map((change) => change.at);
  deepStrictEqual(
    times,
    times.toSorted((first, second) => first - second),
  );
}

function assertAppendedOnce(result, job) {
  const entries = listQueuedEntries(result).filter((entry) => entry.jobId === job.id);
  const expectedNotes = entries
    .filter((entry) => entry.change?.kind === 'note')
    .map(({ id, change, trueTime }) => `${id} ${change.text} ${trueTime}`);
  const notes = job.notes.map(({ id, text, at }) => `${id} ${text} ${at}`);
  deepStrictEqual(notes.sort(), expectedNotes.sort());
  const photoCount = entries.filter((entry) => entry.kind === 'photo').length;
  deepStrictEqual([job.photoUrls.length, new Set(job.photoUrls).size], [photoCount, photoCount]);
}

/** Replays a job's history on a plain map, and returns the fields and the conflict notes that it implies. */
function replayHistory(result, job) {
  const refusedIds = listRefusedIds(result);
  const fields = {
    status: 'booked',
    ...Object.fromEntries(job.tasks.map(({ id }) => [id, false])),
  };
  const conflicts = [];
  for (const event of result.server.history.filter(({ jobId }) => jobId === job.id)) {
    const { edit, authorId, isCancellation } = event;
    if (isCancellation) fields.status = 'cancelled';
    if (!edit) continue;
    const write = getFieldWrite(edit.change);
    if (refusedIds.includes(edit.id)) conflicts.push(`${authorId}_${edit.id} refused`);
    else if (write) {
      const previousValue = fields[write.field] ?? write.initialValue;
      if (previousValue !== edit.replaces && previousValue !== write.value) {
        conflicts.push(`${authorId}_${edit.id} overwrote ${previousValue}`);
      }
      fields[write.field] = write.value;
    }
  }
  return { fields, conflicts };
}

function assertLastWriteWins(result, job) {
  const expected = replayHistory(result, job);
  const taskFields = Object.fromEntries(job.tasks.map(({ id, done }) => [id, done]));
  deepStrictEqual({ status: job.status, ...taskFields, ...job.formAnswers }, expected.fields);
  const conflicts = result.conflictNotes
    .filter((note) => note.jobId === job.id)
    .map(({ id, reason, previousValue }) =>
      reason === 'overwritten' ? `${id} overwrote ${previousValue}` : `${id} refused`,
    );
  deepStrictEqual(conflicts.sort(), expected.conflicts.sort());
}

function assertSoleAuthorHasNoConflict({ server, conflictNotes }, job) {
  const events = server.history.filter((event) => event.jobId === job.id);
  const hasSoleAuthor = events.every(({ authorId }) => authorId && authorId === events[0].authorId);
  if (hasSoleAuthor)
    deepStrictEqual(
      conflictNotes.filter((note) => note.jobId === job.id),
      [],
    );
}

export function assertShiftInvariants(result) {
  assertAllEntriesDelivered(result);
  assertArrivalOrder(result);
  for (const job of result.jobs) {
    assertLegalStatuses(job);
    assertAppendedOnce(result, job);
    assertLastWriteWins(result, job);
    assertSoleAuthorHasNoConflict(result, job);
  }
}
