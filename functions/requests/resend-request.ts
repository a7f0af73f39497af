import { DomainError } from '@/domain/common/domain-error';
import type { Request } from '@/domain/requests/request';
import { createOpenState, isRequestLive } from '@/domain/requests/request-state';
import type { UserContext } from '../core/context';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { applyLapses } from './apply-lapses';
import { fanOutRequest } from './fan-out';
import { checkOpenRequestLimit } from './open-request-limit';
import { requireRecipients } from './recipients';
import { getLeadReference, getRequestReference, requireOwnRequest } from './references';

/**
 * Reopens an expired request, or sends a live one to the recipients that it has not reached.
 * The ID stays the same, so its photos and chats are retained.
 */
export async function resendRequest(
  context: UserContext,
  { requestId, isForAllShops }: HandlerInput<'resendRequest'>,
): Promise<HandlerOutput<'resendRequest'>> {
  const { db } = context;
  const requestKey = { requestId, customerId: context.uid };
  const stored = await requireOwnRequest(db, requestKey);
  await applyLapses(context, stored);
  const targetShopId = isForAllShops ? null : stored.targetShopId;
  const shops = await requireRecipients(context, { ...stored, targetShopId });
  const shopIds = shops.map((shop) => shop.id);

  const resent = await db.runTransaction(async (transaction) => {
    const request = await requireOwnRequest(db, requestKey, transaction);
    const now = context.getNow();
    let changes: Partial<Request>;
    if (request.status === 'expired') {
      await checkOpenRequestLimit(context, transaction);
      changes = { targetShopId, ...createOpenState(shopIds, now) };
      // `shopIds` must keep listing every lead, or an account deletion would miss one.
      for (const droppedShopId of request.shopIds.filter((shopId) => !shopIds.includes(shopId))) {
        transaction.delete(getLeadReference(db, requestId, droppedShopId));
      }
    } else if (isRequestLive(request, now)) {
      changes = {
        targetShopId,
        shopIds: [...new Set([...request.shopIds, ...shopIds])],
        isFanOutPending: true,
      };
    } else {
      throw new DomainError('requests.errors.closed');
    }
    transaction.update(getRequestReference(db, requestId), changes);
    return { ...request, ...changes };
  });
  await fanOutRequest(context, resent, shops);
  return {};
}
