import { formatAddress } from '@/domain/bookings/address';
import { getDrivingKm, type ZipArea } from '@/domain/geo/distance';
import { queryShopsCoveringZip } from '@/domain/shops/queries';
import {
  getShopSummary,
  isShopListed,
  servesInstallPlace,
  SHOPS_PATH,
  type Shop,
} from '@/domain/shops/shop';
import { createTireOffer, sortOffers, type TireOffer } from '@/domain/tires/tire-offer';
import type { TirePrice } from '@/domain/tires/tire-price';
import { getFittingDurationMin, listTireSets } from '@/domain/tires/tire-set';
import type { ServerContext, UserContext } from '../core/context';
import { findDocuments, getReference, requireDocument, runQuery } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { listBlockedShopIds } from '../moderation/block-check';
import { findEarliestSlot, resolveVisit } from '../scheduling/availability';
import { requireZipArea } from '../shops/shop-location';
import { getPriceGroupReference } from './stock';

type TireSearch = HandlerInput<'searchTires'>;

const MAX_OFFERS = 1000;
// With the shop and a front and a rear size, this keeps a search to five documents for each shop.
const MAX_CALENDAR_WEEKS = 2;

async function listCoveringShops(
  { db }: ServerContext,
  { shopId, zip }: TireSearch,
): Promise<Shop[]> {
  if (!shopId) return runQuery(db, queryShopsCoveringZip(zip));
  const shop = await requireDocument(getReference(db, SHOPS_PATH, shopId));
  return shop.coverageZips.includes(zip) ? [shop] : [];
}

async function listEligibleShops(context: UserContext, search: TireSearch): Promise<Shop[]> {
  const [shops, blockedShopIds] = await Promise.all([
    listCoveringShops(context, search),
    listBlockedShopIds(context, context.uid),
  ]);
  return shops.filter(
    (shop) =>
      !blockedShopIds.has(shop.id) &&
      shop.kinds.includes('tire') &&
      servesInstallPlace(shop, search.installPlace) &&
      isShopListed(shop, context.gateway !== null),
  );
}

async function listShopOffers(
  context: ServerContext,
  { tires, zip, installPlace }: TireSearch,
  area: ZipArea,
  shop: Shop,
  prices: TirePrice[],
): Promise<TireOffer[]> {
  const tireSets = listTireSets(prices, tires);
  if (tireSets.length === 0) return [];
  const need = { installPlace, zip, durationMin: getFittingDurationMin(tires) };
  const terms = {
    shop: getShopSummary(shop),
    shopAddress: formatAddress(shop.location.street, shop.location),
    installPlace,
    calloutCents: shop.calloutCents,
    distanceKm: getDrivingKm(shop.location, area),
    earliestSlot: await findEarliestSlot(context, shop, need, MAX_CALENDAR_WEEKS),
    timeZone: resolveVisit(shop, need).site.timeZone,
  };
  return tireSets.map((tireSet) => createTireOffer(terms, tireSet));
}

export async function searchTires(
  context: UserContext,
  search: TireSearch,
): Promise<HandlerOutput<'searchTires'>> {
  const area = requireZipArea(search.zip);
  const shops = await listEligibleShops(context, search);
  const priceGroups = await findDocuments(
    shops.flatMap(({ id }) =>
      search.tires.map(({ tireSize }) => getPriceGroupReference(context.db, id, tireSize)),
    ),
  );
  const offersByShop = await Promise.all(
    shops.map((shop) => {
      const prices = priceGroups.flatMap((group) =>
        group?.shopId === shop.id ? Object.values(group.prices) : [],
      );
      return listShopOffers(context, search, area, shop, prices);
    }),
  );
  const offers = sortOffers(offersByShop.flat(), 'price');
  return { offers: offers.slice(0, MAX_OFFERS), totalCount: offers.length };
}
