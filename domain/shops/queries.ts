import type { QuerySpec } from '../common/collections';
import { SHOP_LISTING_FIELDS, SHOPS_PATH, type Shop, type ShopListing } from './shop';

const MAX_SHOPS_PER_ZIP = 1000;
const PAGE_SIZE = 50;

export function queryListingsCoveringZip(zip: string): QuerySpec<ShopListing> {
  return {
    path: SHOPS_PATH,
    select: SHOP_LISTING_FIELDS,
    where: [[`coverageIndex.${zip}`, '==', true]],
    limit: MAX_SHOPS_PER_ZIP,
  };
}

export function queryShopsCoveringZip(
  zip: string,
): QuerySpec<ShopListing & Pick<Shop, 'coverageZips'>> {
  return {
    ...queryListingsCoveringZip(zip),
    path: SHOPS_PATH,
    select: [...SHOP_LISTING_FIELDS, 'coverageZips'],
  };
}

export function queryAllShopIds(): QuerySpec<Pick<Shop, 'id'>> {
  return { path: SHOPS_PATH, select: ['id'], limit: PAGE_SIZE };
}
