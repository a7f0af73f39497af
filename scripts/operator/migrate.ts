import type { Firestore } from 'firebase-admin/firestore';
import { createCoverageFields } from '@/domain/shops/coverage-fields';
import { queryAllShopIds } from '@/domain/shops/queries';
import { SHOPS_PATH } from '@/domain/shops/shop';
import { generatePages, getReference, requireDocument } from '@/functions/core/database';

function indexCoverage(db: Firestore, shopId: string): Promise<void> {
  const reference = getReference(db, SHOPS_PATH, shopId);
  return db.runTransaction(async (transaction) => {
    const { coverageZips } = await requireDocument(reference, transaction);
    transaction.update(reference, { ...createCoverageFields(coverageZips) });
  });
}

/** Gives every shop its `coverageIndex`. It is safe to repeat, and to run while the app is in use. */
export async function migrateData(db: Firestore): Promise<object> {
  let shopCount = 0;
  for await (const shops of generatePages(db, queryAllShopIds())) {
    await Promise.all(shops.map(({ id }) => indexCoverage(db, id)));
    shopCount += shops.length;
  }
  return { shopCount };
}
