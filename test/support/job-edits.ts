import { randomUUID } from 'node:crypto';

export const buildStatusChange = (status) => ({ kind: 'status', status });
export const buildNoteChange = (text) => ({ kind: 'note', text });
export const buildTaskChange = (taskId, done = true) => ({ kind: 'task', taskId, done });
export const buildAnswerChange = (key, value) => ({ kind: 'answer', key, value });

/** Wraps `changes` as one new stream's edits, by an author who last saw a job that was just booked. */
export function buildEdits(changes, at) {
  const streamId = randomUUID();
  const seenValues = new Map();
  return changes.map((change, index) => {
    const write = getFieldWrite(change);
    const replaces = write ? (seenValues.get(write.field) ?? write.initialValue) : null;
    if (write) seenValues.set(write.field, write.value);
    return { id: randomUUID(), streamId, sequence: index + 1, at, replaces, change };
  });
}

/** Says which field `change` writes, without using the code under test. */
export function getFieldWrite(change) {
  switch (change.kind) {
    case 'status':
      return { field: 'status', value: change.status, initialValue: 'booked' };
    case 'couldNotComplete':
      return { field: 'status', value: 'cancelled', initialValue: 'booked' };
    case 'task':
      return { field: change.taskId, value: change.done, initialValue: false };
    case 'answer':
      return { field: change.key, value: change.value, initialValue: '' };
    default:
      return null;
  }
}
