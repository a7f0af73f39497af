import { DomainError } from '@/domain/common/domain-error';
import type { ZipArea } from '@/domain/geo/distance';
import { getPublicStreet, type ShopDetails } from '@/domain/shops/business';
import type { Shop } from '@/domain/shops/shop';
import { findZipArea } from '../geo/zip-table';

export function requireZipArea(zip: string): ZipArea {
  const area = findZipArea(zip);
  if (!area) throw new DomainError('office.errors.zipUnknown', { zip });
  return area;
}

export function locateShop({ street, zip }: ShopDetails, bayCount: number): Shop['location'] {
  return { ...requireZipArea(zip), street: getPublicStreet(street, bayCount) };
}
