import { DomainError, type ErrorCode } from '@/domain/common/domain-error';
import { MAX_BATCH_EDITS } from '@/domain/jobs/job-edit';
import type { EditEntry, OutboxEntry, Refusal } from './outbox-entry';

/** At up to 3 bytes a character, this keeps a batch under the 512 KB limit of a trigger's event. */
const MAX_BATCH_LENGTH = 150_000;

const TRANSIENT_CODES: ErrorCode[] = [
  'common.errors.unreachable',
  'common.errors.signedOut',
  'fitter.errors.storageFull',
];
const FINAL_EDIT_CODES: ErrorCode[] = ['fitter.errors.removed', 'fitter.errors.handInClosed'];

/** Entries with the same key are sent in order. Queues do not wait for each other. */
export function getQueueKey(entry: OutboxEntry): string {
  if (entry.kind === 'photo') return 'photos';
  return entry.kind === 'edit' ? `job ${entry.jobId}` : `thread ${entry.threadId}`;
}

/** Returns the leading `edits` that fit one document. */
export function takeBatch(edits: EditEntry[]): EditEntry[] {
  const batch: EditEntry[] = [];
  let totalLength = 0;
  for (const edit of edits.slice(0, MAX_BATCH_EDITS)) {
    totalLength += JSON.stringify(edit).length;
    if (totalLength > MAX_BATCH_LENGTH) break;
    batch.push(edit);
  }
  return batch;
}

/**
 * Returns the refusal that a failed send amounts to, or null if it should be retried. An edit is
 * retried after any other failure, since its author cannot resend it in order. A photo or a
 * message is marked as refused instead, so that it does not block its queue.
 */
export function findSendRefusal(entry: OutboxEntry, error: unknown): Refusal | null {
  const failure =
    error instanceof DomainError ? error : new DomainError('common.errors.unexpected');
  const isFinal =
    entry.kind === 'edit'
      ? FINAL_EDIT_CODES.includes(failure.code)
      : !TRANSIENT_CODES.includes(failure.code);
  return isFinal ? failure : null;
}
