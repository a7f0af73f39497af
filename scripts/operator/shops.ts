import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Firestore } from 'firebase-admin/firestore';
import { formatAddress } from '@/domain/bookings/address';
import { getPhotosPath, parsePhotoPath } from '@/domain/photos/photo';
import { BUSINESS_DOCUMENT_ID, getBusinessPath } from '@/domain/shops/business';
import { SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import { queryPendingVerifications } from '@/domain/verification/queries';
import {
  findDocument,
  findDocuments,
  getReference,
  requireDocument,
  runQuery,
} from '@/functions/core/database';
import { getVerificationReference } from '@/functions/verification/verification-store';

const MAX_LISTED_SHOPS = 200;

async function requireShop(db: Firestore, shopId: string): Promise<Shop> {
  const shop = await findDocument(getReference(db, SHOPS_PATH, shopId));
  if (!shop) throw new Error(`No shop has the ID "${shopId}".`);
  return shop;
}

/** Writes the photos to a new temporary directory that only this user can read. */
async function downloadPhotos(db: Firestore, photoUrls: string[]): Promise<string[]> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lugline-papers-'));
  return Promise.all(
    photoUrls.map(parsePhotoPath).map(async ({ parentPath, id }) => {
      const { base64 } = await requireDocument(getReference(db, getPhotosPath(parentPath), id));
      const filePath = path.join(outputDirectory, `${id}.jpg`);
      await writeFile(filePath, base64, 'base64');
      return filePath;
    }),
  );
}

export async function listPendingShops(db: Firestore): Promise<object[]> {
  const verifications = await runQuery(db, queryPendingVerifications(MAX_LISTED_SHOPS));
  const shops = await findDocuments(
    verifications.map(({ shopId }) => getReference(db, SHOPS_PATH, shopId)),
  );
  return verifications.map(({ shopId, submittedAt }, index) => ({
    shopId,
    name: shops[index]?.name,
    submittedAt: new Date(submittedAt),
  }));
}

export async function describeShop(db: Firestore, shopId: string): Promise<object> {
  // Read first: a later change of name or business ID then makes this submissionId stale.
  const verification = await findDocument(getVerificationReference(db, shopId));
  const { name, location, verified, suspended } = await requireShop(db, shopId);
  const { businessId, street } = await requireDocument(
    getReference(db, getBusinessPath(shopId), BUSINESS_DOCUMENT_ID),
  );
  return {
    shopId,
    name,
    businessId,
    address: formatAddress(street, location),
    verified,
    suspended,
    verification: verification && {
      submissionId: verification.submissionId,
      status: verification.status,
      refusalReason: verification.refusalReason,
      paperFiles: await downloadPhotos(db, verification.photoUrls),
    },
  };
}

export async function setSuspended(
  db: Firestore,
  shopId: string,
  suspended: boolean,
): Promise<object> {
  const { name } = await requireShop(db, shopId);
  await getReference(db, SHOPS_PATH, shopId).update({ suspended });
  return { shopId, name, suspended };
}
