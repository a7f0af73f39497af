import Decimal from 'decimal.js';
import { MAX_PRICE_CENTS } from '../common/limits';
import type { RequestWork } from '../requests/request';
import { ANY_SIZE_PATTERN, matchesSizePattern } from '../tires/size-pattern';
import { countTires } from '../tires/tire-set';
import { parseTireSize } from '../tires/tire-size';
import type { RuleTerms } from './rule';

/** The request fields that a rule is evaluated on. */
export interface RuleSubject extends Pick<
  RequestWork,
  'category' | 'tires' | 'zip' | 'installPlace'
> {
  /** The car's sizes, where known. They are matched when the request is not for new tires. */
  vehicleTireSizes: string[];
  distanceKm: number;
}

export interface RulePrice {
  travelCents: number;
  priceCents: number;
}

export type RuleMismatch = 'category' | 'sizeMissing' | 'size' | 'ruleZips' | 'distance' | 'price';

function findSizeMismatch({ sizePattern }: RuleTerms, subject: RuleSubject): RuleMismatch | null {
  const isForNewTires = subject.category === 'tire_replacement';
  if (!isForNewTires && sizePattern === ANY_SIZE_PATTERN) return null;
  const sizes = isForNewTires
    ? subject.tires.map((tire) => tire.tireSize)
    : subject.vehicleTireSizes;
  if (sizes.length === 0) return 'sizeMissing';
  // Not even the any-size pattern prices a size that search does not support, such as a truck's.
  const isMatch = sizes.every(
    (size) => 'size' in parseTireSize(size) && matchesSizePattern(sizePattern, size),
  );
  return isMatch ? null : 'size';
}

function findRuleMismatch(rule: RuleTerms, subject: RuleSubject): RuleMismatch | null {
  if (rule.category !== subject.category) return 'category';
  if (rule.zips.length > 0 && !rule.zips.includes(subject.zip)) return 'ruleZips';
  if (subject.distanceKm > rule.maxKm) return 'distance';
  return findSizeMismatch(rule, subject);
}

function calculateRulePrice(
  rule: RuleTerms,
  { tires, installPlace, distanceKm }: RuleSubject,
): RulePrice {
  const quantity = countTires(tires) || 1;
  // A customer who drives to the shop pays no travel.
  const travelCents =
    installPlace === 'shop' ? 0 : new Decimal(rule.perKmCents).times(distanceKm).round().toNumber();
  return { travelCents, priceCents: rule.basePriceCents * quantity + travelCents };
}

export function evaluateRule(
  rule: RuleTerms,
  subject: RuleSubject,
): RulePrice | { mismatch: RuleMismatch } {
  const mismatch = findRuleMismatch(rule, subject);
  if (mismatch) return { mismatch };
  const price = calculateRulePrice(rule, subject);
  return price.priceCents > 0 && price.priceCents <= MAX_PRICE_CENTS
    ? price
    : { mismatch: 'price' };
}

function countFixedDimensions(sizePattern: string): number {
  return sizePattern.match(/[\d.]+/g)?.length ?? 0;
}

/**
 * Picks the one rule that quotes: the most exact size, then one with its own ZIPs, then the
 * cheapest. Picking by price alone would let a catch-all undercut the rule for a costly size.
 */
export function selectRule<Rule extends RuleTerms>(
  rules: Rule[],
  subject: RuleSubject,
): Rule | null {
  const [best] = rules
    .flatMap((rule) => {
      const result = evaluateRule(rule, subject);
      return 'mismatch' in result ? [] : [{ rule, priceCents: result.priceCents }];
    })
    .sort(
      (a, b) =>
        countFixedDimensions(b.rule.sizePattern) - countFixedDimensions(a.rule.sizePattern) ||
        Math.sign(b.rule.zips.length) - Math.sign(a.rule.zips.length) ||
        a.priceCents - b.priceCents,
    );
  return best?.rule ?? null;
}
