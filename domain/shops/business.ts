import type { CollectionPath } from '../common/collections';

/** The details that only a shop's admins read. */
export interface Business {
  businessId: string;
}

export const BUSINESS_DOCUMENT_ID = 'business';

export function getBusinessPath(shopId: string): CollectionPath<Business> {
  return `shops/${shopId}/office`;
}
