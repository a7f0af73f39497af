import { queryTirePriceGroups } from '@/domain/price-list/queries';
import { queryServicePages } from '@/domain/providers/queries';
import { listChecklistSteps, type ChecklistStep } from '@/domain/shops/checklist';
import { useShopId } from '@/src/auth/useSession';
import { combineLoadStatus, type Loadable } from '@/src/hooks/loadable';
import { useCapabilities } from '@/src/hooks/useCapabilities';
import { useLiveQuery } from '@/src/hooks/useLive';
import { useShop } from '@/src/hooks/useShop';

/** Listens to what still keeps the signed-in admin's shop out of search results. */
export function useChecklist(): Loadable<{ isSuspended: boolean; steps: ChecklistStep[] }> {
  const shopId = useShopId();
  const shop = useShop();
  const capabilities = useCapabilities();
  const priceGroups = useLiveQuery(queryTirePriceGroups(shopId, 1));
  const servicePages = useLiveQuery({ ...queryServicePages(shopId), limit: 1 });

  const status = combineLoadStatus([shop, capabilities, priceGroups, servicePages]);
  if (!shop.data || !capabilities.data || !priceGroups.data || !servicePages.data)
    return { ...status, data: undefined };

  const steps = listChecklistSteps({
    shop: shop.data,
    hasPaymentGateway: capabilities.data.hasPaymentGateway,
    hasTirePrices: priceGroups.data.length > 0,
    hasServicePages: servicePages.data.length > 0,
  });
  return { ...status, data: { isSuspended: shop.data.suspended, steps } };
}
