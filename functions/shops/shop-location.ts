import { getPublicStreet, type ShopDetails } from '@/domain/shops/business';
import type { Shop } from '@/domain/shops/shop';
import { requireZipArea } from '../geo/zip-table';

export function locateShop({ street, zip }: ShopDetails, bayCount: number): Shop['location'] {
  return { ...requireZipArea(zip), street: getPublicStreet(street, bayCount) };
}
