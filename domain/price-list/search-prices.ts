import { normalizeDigits } from '../common/normalize-digits';
import { getAvailableStock, type TirePrice, type TirePriceGroup } from '../tires/tire-price';
import { locateTireSize } from '../tires/tire-size';

/** With fewer, a shop drops out of searches for a full set. */
const FULL_SET_COUNT = 4;

export function listPrices(groups: TirePriceGroup[]): TirePrice[] {
  return groups.flatMap((group) => Object.values(group.prices));
}

export function isLowOnStock(price: TirePrice): boolean {
  return getAvailableStock(price) < FULL_SET_COUNT;
}

interface IndexedPrice {
  price: TirePrice;
  searchText: string;
}

/** Ends with the size as it is typed quickly (`2254517`), so that a part of that matches too. */
function getSearchText({ tireSize, brand, model }: TirePrice): string {
  const compactSize = tireSize.replace(/[/R]/g, '');
  return `${normalizeDigits(`${tireSize} ${brand} ${model}`)}\n${compactSize}`.toLowerCase();
}

/** Sorts by size, brand and model, and prepares the text once so that each keystroke only scans it. */
export function indexPrices(prices: TirePrice[]): IndexedPrice[] {
  return prices
    .map((price) => ({ price, searchText: getSearchText(price) }))
    .sort((a, b) => Number(a.searchText > b.searchText) - Number(a.searchText < b.searchText));
}

export function sortPrices(prices: TirePrice[]): TirePrice[] {
  return indexPrices(prices).map(({ price }) => price);
}

/** A whole size in `query`, in any spelling, must match exactly. Each other word must occur. */
export function searchPrices(index: IndexedPrice[], query: string): TirePrice[] {
  const match = locateTireSize(query);
  const tireSize = match && 'size' in match.result ? match.result.size : null;
  const otherText =
    match && tireSize ? `${match.textBefore} ${match.textAfter}` : normalizeDigits(query);
  const words = otherText.toLowerCase().split(' ').filter(Boolean);
  return index
    .filter(({ price }) => !tireSize || price.tireSize === tireSize)
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ price }) => price);
}
