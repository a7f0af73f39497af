import { summarizeNearbyProvider } from '@/domain/providers/provider';
import { queryShopsCoveringZip } from '@/domain/shops/queries';
import { isShopListed } from '@/domain/shops/shop';
import type { UserContext } from '../core/context';
import { runQuery } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { findZipArea } from '../geo/zip-table';
import { listBlockedShopIds } from '../moderation/block-check';

export async function findProviders(
  context: UserContext,
  { zip }: HandlerInput<'findProviders'>,
): Promise<HandlerOutput<'findProviders'>> {
  const area = findZipArea(zip);
  if (!area) return { area: null, providers: [] };
  const [shops, blockedShopIds] = await Promise.all([
    runQuery(context.db, queryShopsCoveringZip(zip)),
    listBlockedShopIds(context, context.uid),
  ]);
  const providers = shops
    .filter((shop) => isShopListed(shop, context.gateway !== null) && !blockedShopIds.has(shop.id))
    .map((shop) => summarizeNearbyProvider(shop, area));
  return { area, providers };
}
