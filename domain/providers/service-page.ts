import type { CollectionPath } from '../common/collections';
import type { RequestCategory } from '../requests/categories';

export interface ServicePage {
  id: string;
  shopId: string;
  title: string;
  category: RequestCategory;
  included: string[];
  durationMin: number;
  guaranteeMonths: number;
  /** The price at the shop. Work at home or at work adds the shop's callout. */
  priceCents: number;
}

export function getServicePagesPath(shopId: string): CollectionPath<ServicePage> {
  return `shops/${shopId}/servicePages`;
}
