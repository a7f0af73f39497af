import { useQueries } from '@tanstack/react-query';
import { queryShortlist } from '@/domain/providers/queries';
import { SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import { fetchDocument } from '@/src/api/documents';
import { useProfile } from '@/src/auth/useSession';
import { useLiveQuery, type LiveList } from '@/src/hooks/useLive';

/** Loads the user's shortlisted shops, sorted by name. A shop that was deleted is left out. */
export function useShortlistedShops(): LiveList<Shop> {
  const entries = useLiveQuery(queryShortlist(useProfile().id));
  const shopQueries = useQueries({
    queries: (entries.data ?? []).map(({ shopId }) => ({
      queryKey: ['shortlistedShop', shopId],
      queryFn: () => fetchDocument(SHOPS_PATH, shopId),
    })),
  });
  const shops = shopQueries
    .flatMap(({ data }) => data ?? [])
    .sort((first, second) => first.name.localeCompare(second.name));
  const hasResult = shops.length > 0 || shopQueries.every(({ isSuccess }) => isSuccess);

  return {
    data: entries.data && hasResult ? shops : undefined,
    error: entries.error ?? shopQueries.find(({ isError }) => isError)?.error,
    retry: () => Promise.all([entries.retry(), ...shopQueries.map(({ refetch }) => refetch())]),
    loadMore: entries.loadMore,
  };
}
