import type { QuerySpec } from '../common/collections';
import type { Verification } from './verification';

export function queryPendingVerifications(limit: number): QuerySpec<Verification> {
  return {
    path: 'office',
    isCollectionGroup: true,
    where: [['status', '==', 'pending']],
    orderBy: [['submittedAt', 'asc']],
    limit,
  };
}
