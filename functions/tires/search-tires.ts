import { formatAddress } from '@/domain/bookings/address';
import { getDrivingKm } from '@/domain/geo/distance';
import { queryListingsCoveringZip } from '@/domain/shops/queries';
import {
  getShopSummary,
  isShopListed,
  servesInstallPlace,
  SHOPS_PATH,
  type ShopListing,
} from '@/domain/shops/shop';
import { createTireOffer, sortOffers } from '@/domain/tires/tire-offer';
import { getFittingDurationMin, listTireSets, type OfferedTire } from '@/domain/tires/tire-set';
import type { ServerContext, UserContext } from '../core/context';
import { findDocuments, getReference, requireDocument, runQuery } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireZipArea } from '../geo/zip-table';
import { listBlockedShopIds } from '../moderation/block-check';
import { findEarliestSlots, resolveVisit } from '../scheduling/availability';
import { getPriceGroupReference } from './stock';

type TireSearch = HandlerInput<'searchTires'>;

const MAX_OFFERS = 1000;
const MAX_READS_PER_SHOP = 5;

async function listCoveringShops(
  { db }: ServerContext,
  { shopId, zip }: TireSearch,
): Promise<ShopListing[]> {
  if (!shopId) return runQuery(db, queryListingsCoveringZip(zip));
  const shop = await requireDocument(getReference(db, SHOPS_PATH, shopId));
  return shop.coverageZips.includes(zip) ? [shop] : [];
}

async function listEligibleShops(context: UserContext, search: TireSearch): Promise<ShopListing[]> {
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

/** Reads the prices of all `shops` in one round trip, and keeps the shops that have `tires`. */
async function listStockedShops(
  { db }: ServerContext,
  shops: ShopListing[],
  tires: TireSearch['tires'],
): Promise<(ShopListing & { tireSets: OfferedTire[][] })[]> {
  const groups = await findDocuments(
    shops.flatMap(({ id }) =>
      tires.map(({ tireSize }) => getPriceGroupReference(db, id, tireSize)),
    ),
  );
  return shops
    .map((shop) => {
      const prices = groups.flatMap((group) =>
        group?.shopId === shop.id ? Object.values(group.prices) : [],
      );
      return { ...shop, tireSets: listTireSets(prices, tires) };
    })
    .filter(({ tireSets }) => tireSets.length > 0);
}

export async function searchTires(
  context: UserContext,
  search: TireSearch,
): Promise<HandlerOutput<'searchTires'>> {
  const { tires, zip, installPlace } = search;
  const area = requireZipArea(zip);
  const need = { installPlace, zip, durationMin: getFittingDurationMin(tires) };
  const shops = await listStockedShops(context, await listEligibleShops(context, search), tires);
  // Each shop has cost one read for itself and one for each size.
  const calendarReadCount = shops.length * (MAX_READS_PER_SHOP - 1 - tires.length);
  const earliestSlots = await findEarliestSlots(
    context,
    shops.map((shop) => ({ shop, need })),
    calendarReadCount,
  );
  const offers = shops.flatMap((shop, index) => {
    const terms = {
      shop: getShopSummary(shop),
      shopAddress: formatAddress(shop.location.street, shop.location),
      installPlace,
      calloutCents: shop.calloutCents,
      distanceKm: getDrivingKm(shop.location, area),
      earliestSlot: earliestSlots[index] ?? null,
      timeZone: resolveVisit(shop, need).site.timeZone,
    };
    return shop.tireSets.map((tireSet) => createTireOffer(terms, tireSet));
  });
  return { offers: sortOffers(offers, 'price').slice(0, MAX_OFFERS), totalCount: offers.length };
}
