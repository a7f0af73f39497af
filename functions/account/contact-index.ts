import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type { CollectionPath } from '@/domain/common/collections';
import { getReference } from '../core/database';

interface ContactOwner {
  uid: string;
}

const CONTACTS_PATH: CollectionPath<ContactOwner> = 'contacts';

/**
 * Returns the document that gives an email address or phone number one owner.
 * The hash has no key, so that rotating HASH_SECRET detaches no account.
 */
export function getContactReference(
  db: Firestore,
  address: string,
): DocumentReference<ContactOwner> {
  return getReference(db, CONTACTS_PATH, createHash('sha256').update(address).digest('hex'));
}
