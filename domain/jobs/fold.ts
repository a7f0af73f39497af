import { getChangedTaskLabel, getConflictNoteId, type ConflictNote } from './conflict-note';
import { correctDeviceTime, type ClockReading } from './edit-time';
import type { Job } from './job';
import {
  applyChange,
  findRefusal,
  getFieldValues,
  isRedundant,
  type EditAuthor,
} from './job-change';
import { editHeaderSchema, jobEditSchema, type EditHeader, type JobEdit } from './job-edit';
import type { EditCursor, RefusalReason } from './job-work';

/** Bounds the job's size. It is far above what one stream sends to one job. */
const MAX_CURSOR_REFUSALS = 1000;

interface EditDelivery extends ClockReading {
  author: EditAuthor;
  edits: readonly unknown[];
}

export interface FoldResult {
  job: Job;
  conflictNotes: ConflictNote[];
}

interface EditResult {
  job: Job;
  refusal: RefusalReason | null;
  conflictNote: ConflictNote | null;
}

function getCursorKey(authorId: string, edit: EditHeader): string {
  return `${authorId}_${edit.streamId}`;
}

function getCursor(job: Job, authorId: string, edit: EditHeader): EditCursor {
  return job.editCursors[getCursorKey(authorId, edit)] ?? { sequence: 0, refusals: [] };
}

export function getEditOutcome(
  job: Job,
  authorId: string,
  edit: EditHeader,
): 'waiting' | 'accepted' | RefusalReason {
  const { sequence, refusals } = getCursor(job, authorId, edit);
  if (edit.sequence > sequence) return 'waiting';
  return refusals.find((refusal) => refusal.sequence === edit.sequence)?.reason ?? 'accepted';
}

function advanceCursor({ job, refusal }: EditResult, authorId: string, edit: EditHeader): Job {
  const { sequence } = edit;
  const { refusals } = getCursor(job, authorId, edit);
  const cursor = {
    sequence,
    refusals: refusal
      ? [...refusals, { sequence, reason: refusal }].slice(-MAX_CURSOR_REFUSALS)
      : refusals,
  };
  return { ...job, editCursors: { ...job.editCursors, [getCursorKey(authorId, edit)]: cursor } };
}

function foldEdit(job: Job, edit: JobEdit, delivery: EditDelivery): EditResult {
  const { author } = delivery;
  const { change } = edit;
  if (isRedundant(job, change, author)) return { job, refusal: null, conflictNote: null };

  const at = correctDeviceTime(edit.at, delivery, job.createdAt);
  const refusal = findRefusal(job, change, author);
  const previousValue = getFieldValues(job, change)?.current ?? null;
  const overwritesUnseenValue = previousValue !== null && previousValue !== edit.replaces;
  const conflictNote: ConflictNote = {
    id: getConflictNoteId(author.id, edit.id),
    jobId: job.id,
    jobReference: job.reference,
    authorId: author.id,
    authorName: author.name,
    reason: refusal ?? 'overwritten',
    change,
    taskLabel: getChangedTaskLabel(job, change),
    previousValue,
    at,
    createdAt: delivery.receivedAt,
  };
  if (refusal) return { job, refusal, conflictNote: refusal === 'invalid' ? null : conflictNote };
  return {
    job: applyChange(job, change, { editId: edit.id, author, at }),
    refusal: null,
    conflictNote: overwritesUnseenValue ? conflictNote : null,
  };
}

/**
 * Folds one author's edits into a job, in order and once each. The server stores the result, and
 * the app shows the same result for the edits that still wait in its outbox.
 */
export function foldEdits(initialJob: Job, delivery: EditDelivery): FoldResult {
  const authorId = delivery.author.id;
  const conflictNotes: ConflictNote[] = [];
  let job = initialJob;
  for (const rawEdit of delivery.edits) {
    const edit = jobEditSchema.safeParse(rawEdit).data;
    const header = edit ?? editHeaderSchema.safeParse(rawEdit).data;
    if (!header || getEditOutcome(job, authorId, header) !== 'waiting') continue;
    const result: EditResult = edit
      ? foldEdit(job, edit, delivery)
      : { job, refusal: 'invalid', conflictNote: null };
    job = advanceCursor(result, authorId, header);
    if (result.conflictNote) conflictNotes.push(result.conflictNote);
  }
  return { job, conflictNotes };
}
