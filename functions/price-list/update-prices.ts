import type { Transaction } from 'firebase-admin/firestore';
import {
  countTotals,
  checkPriceListLimits,
  getPriceListTotalsPath,
  groupRowsBySize,
  PRICE_LIST_TOTALS_DOCUMENT_ID,
  type PriceListTotals,
} from '@/domain/price-list/price-list-totals';
import { queryTirePriceGroups } from '@/domain/price-list/queries';
import { listPrices } from '@/domain/price-list/search-prices';
import type { TirePrice } from '@/domain/tires/tire-price';
import type { MemberContext } from '../core/context';
import { findDocument, findDocuments, getReference, runQuery } from '../core/database';
import { getPriceGroupReference } from '../tires/stock';

async function countStoredPrices(
  { db, shopId }: MemberContext,
  transaction: Transaction,
): Promise<PriceListTotals> {
  return countTotals(listPrices(await runQuery(db, queryTirePriceGroups(shopId), transaction)));
}

/**
 * Replaces the prices of `tireSizes` with the result of `update`. Bookings reserve stock in the
 * same documents, so this is one transaction, which also holds the list to its limits.
 */
export async function updatePrices(
  context: MemberContext,
  tireSizes: string[],
  update: (prices: TirePrice[]) => TirePrice[],
): Promise<void> {
  const { db, shopId } = context;
  const totalsReference = getReference(
    db,
    getPriceListTotalsPath(shopId),
    PRICE_LIST_TOTALS_DOCUMENT_ID,
  );
  const referencesBySize = new Map(
    tireSizes.map((size) => [size, getPriceGroupReference(db, shopId, size)]),
  );

  await db.runTransaction(async (transaction) => {
    const storedTotals =
      (await findDocument(totalsReference, transaction)) ??
      (await countStoredPrices(context, transaction));
    const groups = await findDocuments([...referencesBySize.values()], transaction);
    const oldPrices = listPrices(groups.filter((group) => group !== null));
    const newPrices = update(oldPrices);

    const oldTotals = countTotals(oldPrices);
    const newTotals = countTotals(newPrices);
    const totals = {
      rowCount: storedTotals.rowCount - oldTotals.rowCount + newTotals.rowCount,
      sizeCount: storedTotals.sizeCount - oldTotals.sizeCount + newTotals.sizeCount,
    };
    checkPriceListLimits(newPrices, totals);

    transaction.set(totalsReference, totals);
    const newPricesBySize = groupRowsBySize(newPrices);
    for (const [tireSize, reference] of referencesBySize) {
      const sizePrices = newPricesBySize.get(tireSize);
      if (sizePrices) {
        const prices = Object.fromEntries(sizePrices.map((price) => [price.id, price]));
        transaction.set(reference, { id: reference.id, shopId, tireSize, prices });
      } else {
        transaction.delete(reference);
      }
    }
  });
}
