import { addCallout, createWorkLine, sumPriceLines } from '../bookings/price-lines';
import { servesInstallPlace, type InstallPlace, type ShopSettings } from '../shops/shop';
import type { ServicePage } from './service-page';

interface ServicePrices {
  /** The total at home or at work, with the callout. */
  mobileCents: number;
  /** The least that a driver can pay: a shop without bays always adds its callout. */
  lowestCents: number;
  /** True when the total depends on where the work is done. */
  variesByPlace: boolean;
}

export function getServicePrices(shop: ShopSettings, servicePage: ServicePage): ServicePrices {
  const lines = [createWorkLine(servicePage.title, servicePage.priceCents)];
  const getTotal = (installPlace: InstallPlace): number =>
    sumPriceLines(addCallout(lines, shop.calloutCents, installPlace));
  const mobileCents = getTotal('home');
  const lowestCents = servesInstallPlace(shop, 'shop') ? getTotal('shop') : mobileCents;
  return { mobileCents, lowestCents, variesByPlace: shop.mobile && lowestCents < mobileCents };
}
