import { BUSINESS_DOCUMENT_ID, getBusinessPath, hasIdentityChanged } from '@/domain/shops/business';
import { SHOPS_PATH } from '@/domain/shops/shop';
import type { MemberContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { deleteVerification } from '../verification/verification-store';
import { locateShop } from './shop-location';

export async function updateShopDetails(
  { db, shopId }: MemberContext,
  details: HandlerInput<'updateShopDetails'>,
): Promise<HandlerOutput<'updateShopDetails'>> {
  const shopReference = getReference(db, SHOPS_PATH, shopId);
  const businessReference = getReference(db, getBusinessPath(shopId), BUSINESS_DOCUMENT_ID);

  await db.runTransaction(async (transaction) => {
    const { name, verified, bayCount } = await requireDocument(shopReference, transaction);
    const { businessId } = await requireDocument(businessReference, transaction);
    const isNewIdentity = hasIdentityChanged({ name, businessId }, details);
    if (isNewIdentity) deleteVerification(db, transaction, shopId);
    transaction.update(shopReference, {
      name: details.name,
      location: locateShop(details, bayCount),
      verified: verified && !isNewIdentity,
    });
    transaction.update(businessReference, {
      businessId: details.businessId,
      street: details.street,
    });
  });
  return {};
}
