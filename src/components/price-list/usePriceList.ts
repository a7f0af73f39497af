import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { queryTirePriceGroups } from '@/domain/price-list/queries';
import {
  indexPrices,
  isLowOnStock,
  listPrices,
  searchPrices,
} from '@/domain/price-list/search-prices';
import type { TirePrice } from '@/domain/tires/tire-price';
import { useShopId } from '@/src/auth/useSession';
import type { Loadable } from '@/src/hooks/loadable';
import { useLiveQuery } from '@/src/hooks/useLive';

interface PriceList {
  allPrices: TirePrice[];
  lowStockCount: number;
  matches: Loadable<TirePrice[]>;
}

export function usePriceList(query: string, isLowStockOnly: boolean): PriceList {
  const shopId = useShopId();
  // Not while another screen is on top: each batch of an import would index the whole list again.
  const {
    data: groups,
    error,
    retry,
  } = useLiveQuery(useIsFocused() ? queryTirePriceGroups(shopId) : null);
  const deferredQuery = useDeferredValue(query);
  const index = useMemo(() => indexPrices(listPrices(groups ?? [])), [groups]);
  const allPrices = useMemo(() => index.map(({ price }) => price), [index]);
  const foundPrices = useMemo(() => searchPrices(index, deferredQuery), [index, deferredQuery]);
  const lowStockPrices = useMemo(() => foundPrices.filter(isLowOnStock), [foundPrices]);
  return {
    allPrices,
    lowStockCount: lowStockPrices.length,
    matches: { data: groups && (isLowStockOnly ? lowStockPrices : foundPrices), error, retry },
  };
}
