import type { Transaction } from 'firebase-admin/firestore';
import {
  createQuotedWork,
  createServiceWork,
  createTireWork,
  type BookableWork,
  type BookingItem,
} from '@/domain/bookings/bookable-work';
import { DomainError } from '@/domain/common/domain-error';
import { getServicePagesPath } from '@/domain/providers/service-page';
import { isShopListed, SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import { getAvailableStock } from '@/domain/tires/tire-price';
import { createOfferedTire, type TireNeed } from '@/domain/tires/tire-set';
import type { UserContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import { prepareQuoteAcceptance, requireAcceptableQuote } from '../requests/quote-acceptance';
import { adjustStock, findTirePrices } from '../tires/stock';

interface LoadedWork {
  shop: Shop;
  work: BookableWork;
  /** Present when loaded in a transaction. Reserves the tires, or accepts the quote. */
  commit?: (jobId: string) => void;
}

async function loadTireWork(
  context: UserContext,
  shop: Shop,
  tires: (TireNeed & { priceId: string })[],
  transaction?: Transaction,
): Promise<LoadedWork> {
  const prices = await findTirePrices(context, shop.id, tires, transaction);
  const selections = tires.map(({ quantity }, index) => {
    const price = prices[index];
    if (!price || getAvailableStock(price) < quantity) {
      throw new DomainError('booking.errors.soldOut');
    }
    return { price, quantity };
  });
  const offeredTires = selections.map(({ price, quantity }) => createOfferedTire(price, quantity));
  const work = createTireWork(shop, offeredTires);
  if (!transaction) return { shop, work };
  const commit = (): void => {
    for (const { price, quantity } of selections) {
      adjustStock(context, transaction, price, { reservedDelta: quantity });
    }
  };
  return { shop, work, commit };
}

async function loadQuotedWork(
  context: UserContext,
  shop: Shop,
  requestId: string,
  transaction?: Transaction,
): Promise<LoadedWork> {
  const choice = { requestId, shopId: shop.id, customerId: context.uid };
  const { request, quote, ...acceptance } = transaction
    ? await prepareQuoteAcceptance(context, transaction, choice)
    : await requireAcceptableQuote(context, choice);
  return { ...acceptance, shop, work: createQuotedWork(request, quote) };
}

/** Reads `item` at the shop's current terms, or throws why it cannot be booked. */
export async function loadWork(
  context: UserContext,
  { shopId, item }: { shopId: string; item: BookingItem },
  transaction?: Transaction,
): Promise<LoadedWork> {
  const { db, gateway } = context;
  const shop = await requireDocument(getReference(db, SHOPS_PATH, shopId), transaction);
  if (!isShopListed(shop, gateway !== null)) throw new DomainError('booking.errors.shopUnlisted');
  if (item.kind === 'tires') return loadTireWork(context, shop, item.tires, transaction);
  if (item.kind === 'quote') return loadQuotedWork(context, shop, item.requestId, transaction);
  const pageReference = getReference(db, getServicePagesPath(shopId), item.servicePageId);
  return { shop, work: createServiceWork(shop, await requireDocument(pageReference, transaction)) };
}
