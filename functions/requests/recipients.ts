import { DomainError } from '@/domain/common/domain-error';
import { selectRecipients, type RecipientSelection } from '@/domain/requests/recipients';
import type { RequestRouting } from '@/domain/requests/request-form';
import { queryShopsCoveringZip } from '@/domain/shops/queries';
import { SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import type { UserContext } from '../core/context';
import { findDocument, getReference, runQuery } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireZipArea } from '../geo/zip-table';
import { listBlockedShopIds } from '../moderation/block-check';

async function listCandidates(
  { db }: UserContext,
  { zip, targetShopId }: RequestRouting,
): Promise<Shop[]> {
  if (targetShopId === null) return runQuery(db, queryShopsCoveringZip(zip));
  const shop = await findDocument(getReference(db, SHOPS_PATH, targetShopId));
  return shop ? [shop] : [];
}

async function findRecipients(
  context: UserContext,
  routing: RequestRouting,
): Promise<RecipientSelection> {
  const area = requireZipArea(routing.zip);
  const [candidates, blockedShopIds] = await Promise.all([
    listCandidates(context, routing),
    listBlockedShopIds(context, context.uid),
  ]);
  const allowedShops = candidates.filter((shop) => !blockedShopIds.has(shop.id));
  return selectRecipients(allowedShops, routing, area, context.gateway !== null);
}

/** Returns the shops that the caller's request goes to, nearest first, or throws why there are none. */
export async function requireRecipients(
  context: UserContext,
  routing: RequestRouting,
): Promise<Shop[]> {
  const selection = await findRecipients(context, routing);
  if ('shops' in selection) return selection.shops;
  const { mismatch } = selection;
  const params = { zip: routing.zip };
  if (routing.targetShopId) throw new DomainError(`requests.errors.targetShop.${mismatch}`, params);
  throw new DomainError(
    `requests.errors.noShop.${mismatch === 'unlisted' ? 'zip' : mismatch}`,
    params,
  );
}

export async function countRecipients(
  context: UserContext,
  routing: HandlerInput<'countRecipients'>,
): Promise<HandlerOutput<'countRecipients'>> {
  const shops = await requireRecipients(context, routing);
  return { shopCount: shops.length };
}
