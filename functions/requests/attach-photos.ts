import { MAX_REQUEST_PHOTOS } from '@/domain/common/limits';
import { getPhotosPath } from '@/domain/photos/photo';
import { queryThumbnails } from '@/domain/photos/queries';
import { getRequestPath } from '@/domain/requests/request';
import type { UserContext } from '../core/context';
import { runQuery } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { findLeads, getLeadReference, getRequestReference, requireOwnRequest } from './references';

/** Lists the uploaded photos on the request and its leads. The rules allow an upload only once the request exists. */
export async function attachRequestPhotos(
  { db, uid }: UserContext,
  { requestId }: HandlerInput<'attachRequestPhotos'>,
): Promise<HandlerOutput<'attachRequestPhotos'>> {
  const parentPath = getRequestPath(requestId);
  await db.runTransaction(async (transaction) => {
    const request = await requireOwnRequest(db, { requestId, customerId: uid }, transaction);
    const thumbnails = await runQuery(
      db,
      queryThumbnails(parentPath, MAX_REQUEST_PHOTOS),
      transaction,
    );
    if (thumbnails.length === request.photoUrls.length) return;
    const photoUrls = thumbnails.map(({ id }) => `${getPhotosPath(parentPath)}/${id}`);
    for (const { shopId } of await findLeads(db, requestId, request.shopIds, transaction)) {
      transaction.update(getLeadReference(db, requestId, shopId), { photoUrls });
    }
    transaction.update(getRequestReference(db, requestId), { photoUrls });
  });
  return {};
}
