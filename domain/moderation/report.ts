import { z } from 'zod';
import { threadIdSchema } from '../chat/thread';
import type { CollectionPath } from '../common/collections';
import { idSchema, optionalMessageSchema } from '../common/schemas';
import type { Instant } from '../common/time';
import type { Party } from './party';

export const REPORT_REASONS = ['abuse', 'spam', 'fraud', 'other'] as const;

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  comment: optionalMessageSchema,
});

export const contentLocatorSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('thread'), threadId: threadIdSchema }),
  z.object({ type: z.enum(['review', 'reply']), shopId: idSchema, jobId: idSchema }),
]);

/** Names something that another party wrote. */
export type ContentLocator = z.infer<typeof contentLocatorSchema>;

/** A user's complaint about a chat, a review or a reply, for the platform's operator. */
export interface Report extends z.infer<typeof reportFormSchema> {
  id: string;
  reporterId: string;
  reportedParty: Party;
  reportedName: string;
  /** The document path of the thread or review. */
  contentPath: string;
  /** A copy of the reported text, which outlives an edit or a deleted account. */
  contentText: string;
  at: Instant;
}

export const REPORTS_PATH: CollectionPath<Report> = 'reports';
