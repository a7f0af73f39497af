import type { CollectionPath } from '../common/collections';
import type { TireSeason } from './tire-season';

export interface TirePrice {
  id: string;
  shopId: string;
  tireSize: string;
  brand: string;
  model: string;
  /** Cents for one tire, with tax and disposal. */
  unitPrice: number;
  /** Cents for one tire. */
  fittingFee: number;
  /** Tires on the shelf, including the reserved ones. */
  stock: number;
  /** Tires held for active bookings. Only bookings change it. */
  reserved: number;
  season: TireSeason | null;
  loadIndex: string | null;
  speedRating: string | null;
  runFlat: boolean;
}

/** All of a shop's prices for one size, so that a search reads one document for each shop. */
export interface TirePriceGroup {
  id: string;
  shopId: string;
  tireSize: string;
  prices: Record<string, TirePrice>;
}

export function getTirePricesPath(shopId: string): CollectionPath<TirePriceGroup> {
  return `shops/${shopId}/tirePrices`;
}

export function getTirePriceGroupId(tireSize: string): string {
  return tireSize.replace('/', '-');
}

export function getAvailableStock(price: TirePrice): number {
  return Math.max(0, price.stock - price.reserved);
}
