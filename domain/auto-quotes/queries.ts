import type { QuerySpec } from '../common/collections';
import type { RequestCategory } from '../requests/categories';
import { getRulesPath, MAX_RULES_PER_SHOP, RULES_COLLECTION_ID, type AutoQuoteRule } from './rule';

export function queryRules(shopId: string): QuerySpec<AutoQuoteRule> {
  return { path: getRulesPath(shopId), orderBy: [['category', 'asc']], limit: MAX_RULES_PER_SHOP };
}

/** Firestore allows at most 30 `shopIds`. */
export function queryEnabledRules(
  category: RequestCategory,
  ...shopIds: string[]
): QuerySpec<AutoQuoteRule> {
  return {
    path: RULES_COLLECTION_ID,
    isCollectionGroup: true,
    where: [
      ['category', '==', category],
      ['enabled', '==', true],
      ['shopId', 'in', shopIds],
    ],
    limit: MAX_RULES_PER_SHOP * shopIds.length,
  };
}
