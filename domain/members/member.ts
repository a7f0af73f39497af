import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';

export const MAX_MEMBERS = 100;

export interface Member {
  /** The member's uid. */
  id: string;
  shopId: string;
  name: string;
  role: 'fitter' | 'admin';
  joinedAt: Instant;
}

export function getMembersPath(shopId: string): CollectionPath<Member> {
  return `shops/${shopId}/members`;
}
