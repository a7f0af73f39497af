import type { CollectionPath } from '../common/collections';

/** Stored under the shop's ID. */
export interface ShortlistEntry {
  customerId: string;
  shopId: string;
}

export function getShortlistPath(uid: string): CollectionPath<ShortlistEntry> {
  return `profiles/${uid}/shortlist`;
}
