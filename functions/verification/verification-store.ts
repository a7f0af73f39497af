import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { MAX_VERIFICATION_PHOTOS } from '@/domain/common/limits';
import { getPhotosPath, getThumbnailsPath } from '@/domain/photos/photo';
import {
  getVerificationDocumentPath,
  getVerificationPath,
  VERIFICATION_DOCUMENT_ID,
  type Verification,
} from '@/domain/verification/verification';
import { findDocuments, getReference } from '../core/database';

const PHOTO_IDS = Array.from({ length: MAX_VERIFICATION_PHOTOS }, (_, index) => String(index));

export function getVerificationReference(
  db: Firestore,
  shopId: string,
): DocumentReference<Verification> {
  return getReference(db, getVerificationPath(shopId), VERIFICATION_DOCUMENT_ID);
}

/** Lists the document paths of the uploaded photos, reading only their thumbnails. */
export async function listVerificationPhotoPaths(
  db: Firestore,
  transaction: Transaction,
  shopId: string,
): Promise<string[]> {
  const parentPath = getVerificationDocumentPath(shopId);
  const references = PHOTO_IDS.map((id) => getReference(db, getThumbnailsPath(parentPath), id));
  const thumbnails = await findDocuments(references, transaction);
  return thumbnails.flatMap((thumbnail) =>
    thumbnail ? `${getPhotosPath(parentPath)}/${thumbnail.id}` : [],
  );
}

/** Deletes the submission and its photos. */
export function deleteVerification(db: Firestore, transaction: Transaction, shopId: string): void {
  const reference = getVerificationReference(db, shopId);
  transaction.delete(reference);
  for (const path of [getPhotosPath(reference.path), getThumbnailsPath(reference.path)]) {
    for (const id of PHOTO_IDS) transaction.delete(getReference(db, path, id));
  }
}
