import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import {
  getTirePriceGroupId,
  getTirePricesPath,
  type TirePrice,
  type TirePriceGroup,
} from '@/domain/tires/tire-price';
import type { ServerContext } from '../core/context';
import { findDocuments, getReference } from '../core/database';

export function getPriceGroupReference(
  db: Firestore,
  shopId: string,
  tireSize: string,
): DocumentReference<TirePriceGroup> {
  return getReference(db, getTirePricesPath(shopId), getTirePriceGroupId(tireSize));
}

/** Reads the price of each of `tires`, in order, with null for one that the shop has deleted. */
export async function findTirePrices(
  { db }: ServerContext,
  shopId: string,
  tires: { tireSize: string; priceId: string }[],
  transaction?: Transaction,
): Promise<(TirePrice | null)[]> {
  const references = tires.map(({ tireSize }) => getPriceGroupReference(db, shopId, tireSize));
  const groups = await findDocuments(references, transaction);
  return tires.map(
    ({ priceId }, index) =>
      Object.values(groups[index]?.prices ?? {}).find(({ id }) => id === priceId) ?? null,
  );
}

/** Adds to the counts of `price`, which `transaction` must have read. Neither goes below zero. */
export function adjustStock(
  { db }: ServerContext,
  transaction: Transaction,
  price: TirePrice,
  { stockDelta = 0, reservedDelta }: { stockDelta?: number; reservedDelta: number },
): void {
  const counts = {
    stock: Math.max(0, price.stock + stockDelta),
    reserved: Math.max(0, price.reserved + reservedDelta),
  };
  transaction.set(
    getPriceGroupReference(db, price.shopId, price.tireSize),
    { prices: { [price.id]: counts } },
    { merge: true },
  );
}
