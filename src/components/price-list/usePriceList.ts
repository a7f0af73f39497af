import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  getPriceListTotalsPath,
  PRICE_LIST_TOTALS_DOCUMENT_ID,
} from '@/domain/price-list/price-list-totals';
import { queryTirePriceGroups } from '@/domain/price-list/queries';
import {
  indexPrices,
  isLowOnStock,
  listPrices,
  searchPrices,
} from '@/domain/price-list/search-prices';
import type { TirePrice } from '@/domain/tires/tire-price';
import { useShopId } from '@/src/auth/useSession';
import { combineLoadStatus } from '@/src/hooks/loadable';
import { useLiveDocument, useLiveQuery, type LiveList } from '@/src/hooks/useLive';

const SIZES_PER_PAGE = 20;

interface PriceList {
  /** Counts the prices that are not loaded too. */
  priceCount: number;
  /** Null while only a part of the list is loaded. */
  lowStockCount: number | null;
  matches: LiveList<TirePrice>;
}

/** Pages through the list by size. Filters run on the device, so the first one loads all of it. */
export function usePriceList(query: string, isLowStockOnly: boolean): PriceList {
  const shopId = useShopId();
  const [needsWholeList, setNeedsWholeList] = useState(false);
  const totals = useLiveDocument(getPriceListTotalsPath(shopId), PRICE_LIST_TOTALS_DOCUMENT_ID);
  const spec = queryTirePriceGroups(shopId, needsWholeList ? undefined : SIZES_PER_PAGE);
  // Not while another screen is on top: each batch of an import would index the list again.
  const groups = useLiveQuery(useIsFocused() ? spec : null);

  const index = useMemo(() => indexPrices(listPrices(groups.data ?? [])), [groups.data]);
  // Not deferred: FlashList resizes its layouts as it renders, and throws if that is interrupted.
  const foundPrices = useMemo(() => searchPrices(index, query), [index, query]);
  const lowStockPrices = useMemo(() => foundPrices.filter(isLowOnStock), [foundPrices]);

  const priceCount = totals.data?.rowCount ?? index.length;
  const isPartial = index.length < priceCount;
  const isFiltered = query !== '' || isLowStockOnly;
  if (isPartial && isFiltered && !needsWholeList) setNeedsWholeList(true);

  return {
    priceCount,
    lowStockCount: isPartial ? null : lowStockPrices.length,
    matches: {
      data: groups.data && (isLowStockOnly ? lowStockPrices : foundPrices),
      loadMore: needsWholeList ? undefined : groups.loadMore,
      ...combineLoadStatus([groups, totals]),
    },
  };
}
