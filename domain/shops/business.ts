import { z } from 'zod';
import type { CollectionPath } from '../common/collections';
import { nameSchema, streetSchema } from '../common/schemas';
import { zipSchema } from '../geo/zip';

const MAX_BUSINESS_ID_LENGTH = 40;

/** The details that only a shop's admins read. */
export interface Business {
  businessId: string;
  street: string;
}

export const BUSINESS_DOCUMENT_ID = 'business';

export function getBusinessPath(shopId: string): CollectionPath<Business> {
  return `shops/${shopId}/office`;
}

/** Who and where a shop is. The server writes these, as verification and the time zone rest on them. */
export const shopDetailsSchema = z.object({
  name: nameSchema,
  businessId: z.string().trim().min(1).max(MAX_BUSINESS_ID_LENGTH),
  street: streetSchema,
  zip: zipSchema,
});

export type ShopDetails = z.output<typeof shopDetailsSchema>;
type BusinessIdentity = Pick<ShopDetails, 'name' | 'businessId'>;

/** The verified mark vouches for a name and a business ID together. */
export function hasIdentityChanged(before: BusinessIdentity, after: BusinessIdentity): boolean {
  return before.name !== after.name.trim() || before.businessId !== after.businessId.trim();
}

/** Drivers never go to a shop without bays, and its address is often someone's home. */
export function getPublicStreet(street: string, bayCount: number): string {
  return bayCount > 0 ? street : '';
}
