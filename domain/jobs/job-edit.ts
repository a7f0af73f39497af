import { z } from 'zod';
import type { CollectionPath } from '../common/collections';
import { messageSchema } from '../common/schemas';
import type { Instant } from '../common/time';
import { isStoredAnswer } from './answers';
import { PHOTO_STAGES } from './job-work';
import { WORK_STATUSES } from './transitions';

export const MAX_BATCH_EDITS = 200;
export const EDITS_COLLECTION_ID = 'edits';

/** Shorter than a document ID, because it becomes part of one. */
export const editIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);

export const jobChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('status'), status: z.enum(WORK_STATUSES) }),
  z.object({ kind: z.literal('couldNotComplete'), reason: messageSchema }),
  z.object({ kind: z.literal('task'), taskId: editIdSchema, done: z.boolean() }),
  z
    .object({ kind: z.literal('answer'), key: z.string(), value: z.string() })
    .refine(({ key, value }) => isStoredAnswer(key, value)),
  z.object({ kind: z.literal('note'), text: messageSchema }),
  z.object({
    kind: z.literal('photo'),
    stage: z.enum(PHOTO_STAGES),
    path: z.string().regex(/^jobs\/[\w-]{1,200}\/photos\/[1-3]?\d$/),
  }),
  z.object({ kind: z.literal('cash') }),
]);
export type JobChange = z.infer<typeof jobChangeSchema>;

/** An edit without its change, so that an edit with a malformed change can still be answered. */
export const editHeaderSchema = z.object({
  id: editIdSchema,
  /** Names one run of one outbox. Within it, `sequence` only rises. */
  streamId: editIdSchema,
  sequence: z.number().int().min(1),
  /** When it happened, by the device's clock. */
  at: z.number().int(),
  /** The value that the author saw in the changed field; null for a change that appends. */
  replaces: z.union([z.string().max(20_000), z.boolean()]).nullable(),
});
export type EditHeader = z.infer<typeof editHeaderSchema>;

export const jobEditSchema = editHeaderSchema.extend({ change: jobChangeSchema });
export type JobEdit = z.infer<typeof jobEditSchema>;

export interface EditBatch {
  id: string;
  jobId: string;
  authorId: string;
  /** The rules cannot check list items, so the fold parses each one. */
  edits: unknown[];
  /** The device's clock when it sent the batch. */
  sentAt: Instant;
  /** A Firestore server timestamp. */
  receivedAt: { toMillis: () => number };
  isFolded: boolean;
  /** Set by the fold, and read by Firestore's TTL policy. */
  deleteAt?: Date;
}

export function getEditsPath(jobId: string): CollectionPath<EditBatch> {
  return `jobs/${jobId}/${EDITS_COLLECTION_ID}`;
}
