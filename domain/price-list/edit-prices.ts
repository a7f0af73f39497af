import { DomainError } from '../common/domain-error';
import type { TirePrice } from '../tires/tire-price';
import { mergeImportedRow } from './diff-price-list';
import type { PriceListRow } from './price-list-row';
import { getTireKey } from './tire-key';

/** A price as an admin saves it. A null `stock` keeps the stored count, which jobs also change. */
type PriceEdit = Omit<PriceListRow, 'stock'> & { id: string; stock: number | null };

function createTirePrice(row: PriceListRow, id: string, shopId: string): TirePrice {
  return { ...row, id, shopId, fittingFee: row.fittingFee ?? 0, reserved: 0 };
}

/** Adds or replaces one price. Its ID never changes, because bookings refer to it. */
export function applyPriceEdit(prices: TirePrice[], edit: PriceEdit, shopId: string): TirePrice[] {
  const current = prices.find(({ id }) => id === edit.id);
  const otherPrices = prices.filter((price) => price !== current);
  const tireKey = getTireKey(edit);
  if (otherPrices.some((price) => getTireKey(price) === tireKey)) {
    throw new DomainError('prices.errors.duplicate');
  }

  const stock = edit.stock ?? current?.stock;
  if (stock === undefined) throw new DomainError('common.errors.notFound');
  const reserved = current?.reserved ?? 0;
  if (stock < reserved) throw new DomainError('prices.errors.reserved', { count: reserved });
  return [...otherPrices, { ...createTirePrice({ ...edit, stock }, edit.id, shopId), reserved }];
}

export function removePrice(prices: TirePrice[], priceId: string): TirePrice[] {
  const reserved = prices.find(({ id }) => id === priceId)?.reserved ?? 0;
  if (reserved > 0) throw new DomainError('prices.errors.reserved', { count: reserved });
  return prices.filter(({ id }) => id !== priceId);
}

/** Updates the prices that `rows` describe again, and adds the rest under IDs from `createId`. */
export function applyImportedRows(
  prices: TirePrice[],
  rows: PriceListRow[],
  { shopId, createId }: { shopId: string; createId: () => string },
): TirePrice[] {
  const result = [...prices];
  const indexByTireKey = new Map(prices.map((price, index) => [getTireKey(price), index]));
  for (const row of rows) {
    const tireKey = getTireKey(row);
    const index = indexByTireKey.get(tireKey) ?? result.length;
    const current = result[index];
    result[index] = current
      ? mergeImportedRow(current, row)
      : createTirePrice(row, createId(), shopId);
    indexByTireKey.set(tireKey, index);
  }
  return result;
}
