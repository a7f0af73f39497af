import type { QuerySpec } from '../common/collections';
import { getTirePricesPath, type TirePriceGroup } from '../tires/tire-price';
import { MAX_PRICED_SIZES } from './price-list-totals';

export function queryTirePriceGroups(
  shopId: string,
  limit: number = MAX_PRICED_SIZES,
): QuerySpec<TirePriceGroup> {
  return { path: getTirePricesPath(shopId), limit };
}
