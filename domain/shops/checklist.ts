import type { Shop } from './shop';

interface ShopSnapshot {
  shop: Shop;
  hasPaymentGateway: boolean;
  hasTirePrices: boolean;
  hasServicePages: boolean;
}

export interface ChecklistStep {
  id: 'coverage' | 'hours' | 'payment' | 'tirePrices' | 'servicePages';
  isDone: boolean;
}

/** Lists what a shop needs before drivers can find and book it. */
export function listChecklistSteps(snapshot: ShopSnapshot): ChecklistStep[] {
  const { shop, hasPaymentGateway, hasTirePrices, hasServicePages } = snapshot;
  return [
    { id: 'coverage', isDone: shop.coverageZips.length > 0 },
    { id: 'hours', isDone: shop.hours.some(Boolean) && shop.bayCount + shop.vanCount > 0 },
    { id: 'payment', isDone: hasPaymentGateway || shop.payOnDayAllowed },
    shop.kinds.includes('tire')
      ? { id: 'tirePrices', isDone: hasTirePrices }
      : { id: 'servicePages', isDone: hasServicePages },
  ];
}
