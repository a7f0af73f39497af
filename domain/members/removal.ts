import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';

/** Records that a member left or was removed, so that their unsent work can still be handed in. */
export interface Removal {
  /** The former member's uid. */
  id: string;
  name: string;
  removedAt: Instant;
  /** Read by Firestore's TTL policy. */
  deleteAt: Date;
}

export function getRemovalsPath(shopId: string): CollectionPath<Removal> {
  return `shops/${shopId}/removals`;
}
