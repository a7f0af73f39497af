import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';
import type { NoticeDraft } from './draft-notices';

/** The notices of one committed transaction, until each recipient has a copy. */
export interface PendingNotices {
  id: string;
  drafts: NoticeDraft[];
  /** Null where no call caused them. */
  callerId: string | null;
  at: Instant;
}

export const PENDING_NOTICES_PATH: CollectionPath<PendingNotices> = 'pendingNotices';
