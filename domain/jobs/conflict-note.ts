import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';
import type { Job } from './job';
import type { JobChange } from './job-edit';
import type { RefusalReason } from './job-work';

/** Tells the office of a value that an edit overwrote, or of an edit that was refused. */
export interface ConflictNote {
  id: string;
  jobId: string;
  jobReference: string;
  authorId: string;
  authorName: string;
  reason: 'overwritten' | RefusalReason;
  change: JobChange;
  /** The changed task's own label, so that the note reads without its job. */
  taskLabel: string;
  /** What the field held when the edit arrived; null for a change that appends. */
  previousValue: string | boolean | null;
  /** When the change was made. */
  at: Instant;
  createdAt: Instant;
}

export function getConflictNotesPath(shopId: string): CollectionPath<ConflictNote> {
  return `shops/${shopId}/office/conflicts/conflictNotes`;
}

export function getConflictNoteId(authorId: string, editId: string): string {
  return `${authorId}_${editId}`;
}

export function getChangedTaskLabel(job: Job, change: JobChange): string {
  if (change.kind !== 'task') return '';
  return job.tasks.find((task) => task.id === change.taskId)?.label ?? '';
}
