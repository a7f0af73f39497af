import { REQUEST_CATEGORIES, type RequestCategory } from '@/domain/requests/categories';

import {
  COMBINATION_WEIGHTS,
  CONCEPT_WEIGHTS,
  PRIOR_WEIGHTS,
  type CategoryWeights,
} from './category-weights';
import { findPairs, type Combination, type Evidence } from './evidence';
import { getFaultCodeCategory } from './fault-codes';
import type { Mention, MentionStatus } from './mentions';

export interface CategoryRanking {
  /** The three best categories, best first. */
  categories: [RequestCategory, ...RequestCategory[]];
  isConfident: boolean;
}

const STATUS_STRENGTH: Record<MentionStatus, number> = {
  requested: 1.3,
  asserted: 1,
  replaced: 0.35,
  denied: 0.15,
};
/** People state their main concern first. */
const FIRST_SENTENCE_FACTOR = 1.25;
const REPETITION_DECAY = 0.4;
const CROSS_SENTENCE_FACTOR = 0.65;
const FAULT_CODE_WEIGHT = 6;
const CANDIDATE_COUNT = 3;
const MIN_CONFIDENT_SCORE = 3.5;
const MIN_CONFIDENT_RATIO = 1.25;

function getMentionStrength(mention: Mention): number {
  return (
    STATUS_STRENGTH[mention.status] * (mention.sentenceIndex === 0 ? FIRST_SENTENCE_FACTOR : 1)
  );
}

/** Each repetition adds less, so a long post cannot win by repeating one word. */
function getConceptStrength(mentions: Mention[]): number {
  return mentions
    .map(getMentionStrength)
    .sort((first, second) => second - first)
    .reduce((total, strength, index) => total + strength * REPETITION_DECAY ** index, 0);
}

function getCombinationStrength(evidence: Evidence, combination: Combination): number {
  return findPairs(evidence, combination).reduce((best, [first, second]) => {
    const factor = first.sentenceIndex === second.sentenceIndex ? 1 : CROSS_SENTENCE_FACTOR;
    return Math.max(best, factor * Math.min(getMentionStrength(first), getMentionStrength(second)));
  }, 0);
}

function listScoreTerms(evidence: Evidence): { weights: CategoryWeights; strength: number }[] {
  const codeCategories = new Set(evidence.faultCodes.map(getFaultCodeCategory));
  return [
    { weights: PRIOR_WEIGHTS, strength: 1 },
    ...[...evidence.mentionsByConcept].map(([concept, mentions]) => ({
      weights: CONCEPT_WEIGHTS[concept] ?? {},
      strength: getConceptStrength(mentions),
    })),
    ...COMBINATION_WEIGHTS.map((combination) => ({
      weights: combination.weights,
      strength: getCombinationStrength(evidence, combination),
    })),
    ...[...codeCategories].map((category) => ({
      weights: { [category]: FAULT_CODE_WEIGHT },
      strength: 1,
    })),
  ];
}

export function rankCategories(evidence: Evidence): CategoryRanking {
  const terms = listScoreTerms(evidence);
  const ranked = REQUEST_CATEGORIES.map((category) => ({
    category,
    score: terms.reduce(
      (total, { weights, strength }) => total + (weights[category] ?? 0) * strength,
      0,
    ),
  })).sort((first, second) => second.score - first.score);
  const [bestScore = 0, secondScore = 0] = ranked.map(({ score }) => score);
  const [best = 'other', ...runnersUp] = ranked
    .slice(0, CANDIDATE_COUNT)
    .map(({ category }) => category);
  return {
    categories: [best, ...runnersUp],
    isConfident: bestScore >= MIN_CONFIDENT_SCORE && bestScore >= secondScore * MIN_CONFIDENT_RATIO,
  };
}
