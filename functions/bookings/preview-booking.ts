import { listPaymentModes, type BookableWork } from '@/domain/bookings/bookable-work';
import type { Instant } from '@/domain/common/time';
import { removeNoticePeriod } from '@/domain/scheduling/slots';
import { getShopSummary, type Shop } from '@/domain/shops/shop';
import type { UserContext } from '../core/context';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireNotBlocked } from '../moderation/block-check';
import { findFreeUnit } from '../scheduling/availability';
import { loadWork } from './load-work';

async function findFreeQuotedSlot(
  context: UserContext,
  shop: Shop,
  { quotedSlot, installPlaces: [installPlace], zips: [zip], terms }: BookableWork,
): Promise<Instant | null> {
  if (quotedSlot === null || !installPlace || !zip) return null;
  const choice = { installPlace, zip, durationMin: terms.durationMin, slotStart: quotedSlot };
  return (await findFreeUnit(context, removeNoticePeriod(shop), choice)) && quotedSlot;
}

export async function previewBooking(
  context: UserContext,
  input: HandlerInput<'previewBooking'>,
): Promise<HandlerOutput<'previewBooking'>> {
  const [{ shop, work }] = await Promise.all([
    loadWork(context, input),
    requireNotBlocked(context, context.uid, input.shopId),
  ]);
  return {
    shop: getShopSummary(shop),
    shopLocation: shop.location,
    work,
    paymentModes: listPaymentModes(shop, context.gateway !== null),
    freeQuotedSlot: await findFreeQuotedSlot(context, shop, work),
  };
}
