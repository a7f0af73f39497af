import { SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import { useShopId } from '../auth/useSession';
import type { Loadable } from './loadable';
import { useLiveDocument } from './useLive';

/** Listens to the signed-in member's own shop. */
export function useShop(): Loadable<Shop | null> {
  return useLiveDocument(SHOPS_PATH, useShopId());
}
