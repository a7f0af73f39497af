import { getServicePagesPath, type ServicePage } from '@/domain/providers/service-page';
import { getShortlistPath } from '@/domain/providers/shortlist';
import { deleteDocument, setDocument } from './documents';

export function addToShortlist(customerId: string, shopId: string): Promise<void> {
  return setDocument(getShortlistPath(customerId), shopId, { customerId, shopId });
}

export function removeFromShortlist(customerId: string, shopId: string): Promise<void> {
  return deleteDocument(getShortlistPath(customerId), shopId);
}

export function saveServicePage(servicePage: ServicePage): Promise<void> {
  return setDocument(getServicePagesPath(servicePage.shopId), servicePage.id, servicePage);
}

export function deleteServicePage({ shopId, id }: ServicePage): Promise<void> {
  return deleteDocument(getServicePagesPath(shopId), id);
}
