import type { QuerySpec } from '../common/collections';
import { getServicePagesPath, type ServicePage } from './service-page';
import { getShortlistPath, type ShortlistEntry } from './shortlist';

const PAGE_SIZE = 50;

export function queryServicePages(shopId: string): QuerySpec<ServicePage> {
  return { path: getServicePagesPath(shopId), orderBy: [['title', 'asc']], limit: PAGE_SIZE };
}

export function queryShortlist(uid: string): QuerySpec<ShortlistEntry> {
  return { path: getShortlistPath(uid), limit: PAGE_SIZE };
}
