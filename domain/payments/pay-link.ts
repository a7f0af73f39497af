import type { CollectionPath } from '../common/collections';
import type { Language } from '../common/languages';
import { DAY_MS, type Instant } from '../common/time';

export const PAY_LINK_METHODS = ['link', 'qr'] as const;
export const PAY_LINK_LIFETIME_MS = DAY_MS;

export interface PayLink {
  /** A keyed hash of the token in the address. */
  id: string;
  jobId: string;
  method: (typeof PAY_LINK_METHODS)[number];
  collectorId: string;
  language: Language;
  /** Set once the link was texted or mailed, so that a repeated call sends nothing. */
  isSent: boolean;
  expiresAt: Instant;
  /** Read by Firestore's TTL policy. */
  deleteAt: Date;
}

export const PAY_LINKS_PATH: CollectionPath<PayLink> = 'payLinks';
