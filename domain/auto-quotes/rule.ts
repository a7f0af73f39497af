import type { CollectionPath } from '../common/collections';
import type { RequestCategory } from '../requests/categories';

export const MAX_RULES_PER_SHOP = 100;

/** The fields that a shop's admins write. */
export interface RuleTerms {
  category: RequestCategory;
  sizePattern: string;
  /** Empty means the shop's whole coverage. */
  zips: string[];
  /** For each tire in a `tire_replacement` rule; otherwise for the job. */
  basePriceCents: number;
  /** Fractional, because shops enter a price per mile. */
  perKmCents: number;
  maxKm: number;
  durationMin: number;
  guaranteeMonths: number;
  /** What the price covers. It may be empty. */
  note: string;
}

export interface AutoQuoteRule extends RuleTerms {
  id: string;
  shopId: string;
  /** Only the server sets it to true. */
  enabled: boolean;
  /** Written by the server: the quoted price in cents, or the reason that there was none. */
  lastTestResult?: string;
  /** Written by the server: `serializeTerms` of the terms that the last test ran on. */
  testedTerms?: string;
}

export type RuleKey = Pick<AutoQuoteRule, 'id' | 'shopId'>;

export const RULES_COLLECTION_ID: CollectionPath<AutoQuoteRule> = 'autoQuoteRules';

export function getRulesPath(shopId: string): CollectionPath<AutoQuoteRule> {
  return `shops/${shopId}/${RULES_COLLECTION_ID}`;
}

/** Returns a string that is equal for two rules exactly when their terms are. */
export function serializeTerms(terms: RuleTerms): string {
  return JSON.stringify([
    terms.category,
    terms.sizePattern,
    terms.zips,
    terms.basePriceCents,
    terms.perKmCents,
    terms.maxKm,
    terms.durationMin,
    terms.guaranteeMonths,
    terms.note,
  ]);
}

export function isRuleTested(rule: AutoQuoteRule): boolean {
  return rule.testedTerms === serializeTerms(rule);
}
