import { isShopListed, type Shop } from '@/domain/shops/shop';
import { useProfile } from '@/src/auth/useSession';
import { useCapabilities } from '@/src/hooks/useCapabilities';
import { usePreferences } from '@/src/services/preferences';

/** `preview` is an admin viewing their own shop; `unlisted` is a shop that takes no bookings. */
export type ProviderMode = 'bookable' | 'preview' | 'unlisted';

export function useProviderMode(shop: Shop): ProviderMode {
  const { role, shopId } = useProfile();
  const isFitterMode = usePreferences(({ mode }) => mode === 'fitter');
  // Optimistic while loading: the server checks again when the driver books.
  const hasPaymentGateway = useCapabilities().data?.hasPaymentGateway ?? true;
  if (isFitterMode && role === 'admin' && shopId === shop.id) return 'preview';
  return isShopListed(shop, hasPaymentGateway) ? 'bookable' : 'unlisted';
}
