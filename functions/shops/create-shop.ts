import { PROFILES_PATH } from '@/domain/account/profile';
import { DomainError } from '@/domain/common/domain-error';
import { BUSINESS_DOCUMENT_ID, getBusinessPath } from '@/domain/shops/business';
import { createCoverageFields } from '@/domain/shops/coverage-fields';
import { SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import { syncClaims } from '../account/claims';
import type { UserContext } from '../core/context';
import { findDocument, getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireZipArea } from '../geo/zip-table';
import { addMember } from '../members/add-member';
import { locateShop } from './shop-location';

export async function createShop(
  context: UserContext,
  { shopId, details, settings, coverageZips }: HandlerInput<'createShop'>,
): Promise<HandlerOutput<'createShop'>> {
  const { db, uid } = context;
  const shop: Shop = {
    ...settings,
    id: shopId,
    name: details.name,
    ownerId: uid,
    location: locateShop(details, settings.bayCount),
    ...createCoverageFields(coverageZips.map((zip) => requireZipArea(zip).zip)),
    verified: false,
    suspended: false,
    rating: 0,
    ratingCount: 0,
    createdAt: context.getNow(),
  };
  const shopReference = getReference(db, SHOPS_PATH, shopId);

  await db.runTransaction(async (transaction) => {
    const profile = await requireDocument(getReference(db, PROFILES_PATH, uid), transaction);
    if (profile.shopId === shopId) return;
    if (await findDocument(shopReference, transaction))
      throw new DomainError('common.errors.forbidden');
    addMember(context, transaction, profile, { shopId, role: 'admin' });
    transaction.create(shopReference, shop);
    transaction.create(getReference(db, getBusinessPath(shopId), BUSINESS_DOCUMENT_ID), {
      businessId: details.businessId,
      street: details.street,
    });
  });
  await syncClaims(context, uid);
  return {};
}
