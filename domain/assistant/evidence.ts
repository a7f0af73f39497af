// Everything known about a request, from its text and tapped answers, with queries for the rules.
import type { Language } from '@/domain/common/languages';

import { listAnswerConcepts } from './answer-concepts';
import type { Concept } from './concepts';
import { extractFaultCodes } from './fault-codes';
import { extractMentions, measureGap, type Mention } from './mentions';
import type { AssistantAnswers } from './questions';

export interface Evidence {
  mentionsByConcept: Map<Concept, Mention[]>;
  faultCodes: string[];
}

/** Bounds the pairwise rules on long, repetitive text. */
const MAX_MENTIONS_PER_CONCEPT = 24;
const NEAR_GAP = 5;
const NEAR_GAP_ACROSS_CLAUSES = 2;
const TIRE_SIZE_PATTERN = /\d{3} ?[/ -] ?\d{2} ?(?:z?[rр]|[/ -]) ?\d{2}(?!\d)/giu;

/** Each concept group becomes a sentence of its own after the text. */
function appendSentences(mentions: Mention[], conceptGroups: (readonly Concept[])[]): Mention[] {
  const last = mentions.at(-1) ?? { end: 0, sentenceIndex: 0, clauseIndex: 0 };
  const appended = conceptGroups.flatMap((concepts, groupIndex) =>
    concepts.map((concept): Mention => ({
      concept,
      status: 'asserted',
      start: last.end + groupIndex,
      end: last.end + groupIndex + 1,
      sentenceIndex: last.sentenceIndex + groupIndex + 1,
      clauseIndex: last.clauseIndex + groupIndex + 1,
    })),
  );
  return [...mentions, ...appended];
}

export function collectEvidence(
  text: string,
  language: Language,
  answers: AssistantAnswers,
): Evidence {
  // A size names a tire in any language, and its digits must not be read as a quantity.
  const textMentions = extractMentions(text.replace(TIRE_SIZE_PATTERN, ' tire size '), language);
  const mentions = appendSentences(textMentions, listAnswerConcepts(answers));
  const mentionsByConcept = new Map<Concept, Mention[]>();
  for (const mention of mentions) {
    const group = mentionsByConcept.get(mention.concept) ?? [];
    // At the cap, keep the opening and the latest mentions.
    if (group.length === MAX_MENTIONS_PER_CONCEPT) group.splice(MAX_MENTIONS_PER_CONCEPT / 2, 1);
    group.push(mention);
    mentionsByConcept.set(mention.concept, group);
  }
  return { mentionsByConcept, faultCodes: extractFaultCodes(text) };
}

/** Returns the mentions of any of `concepts` that the writer did not deny. */
export function findAffirmed(evidence: Evidence, concepts: readonly Concept[]): Mention[] {
  return concepts
    .flatMap((concept) => evidence.mentionsByConcept.get(concept) ?? [])
    .filter(({ status }) => status !== 'denied');
}

export function isAffirmed(evidence: Evidence, concepts: readonly Concept[]): boolean {
  return findAffirmed(evidence, concepts).length > 0;
}

/** True when the text speaks of any of `concepts`, even to deny it. */
export function isMentioned(evidence: Evidence, concepts: readonly Concept[]): boolean {
  return concepts.some((concept) => evidence.mentionsByConcept.has(concept));
}

/** True when one mention is close enough to describe the other, as in "the pedal feels soft". */
export function areNear(first: Mention, second: Mention): boolean {
  if (first.sentenceIndex !== second.sentenceIndex) return false;
  const maxGap = first.clauseIndex === second.clauseIndex ? NEAR_GAP : NEAR_GAP_ACROSS_CLAUSES;
  return measureGap(first, second) <= maxGap;
}

/** Two concept groups that mean more together, and how far apart their mentions may be. */
export interface Combination {
  first: readonly Concept[];
  second: readonly Concept[];
  range: 'near' | 'sentence' | 'text';
}

function isInRange(first: Mention, second: Mention, range: Combination['range']): boolean {
  if (range === 'near') return areNear(first, second);
  return range === 'text' || first.sentenceIndex === second.sentenceIndex;
}

export function findPairs(evidence: Evidence, combination: Combination): [Mention, Mention][] {
  const seconds = findAffirmed(evidence, combination.second);
  const pairs: [Mention, Mention][] = [];
  for (const first of findAffirmed(evidence, combination.first)) {
    for (const second of seconds) {
      if (first !== second && isInRange(first, second, combination.range))
        pairs.push([first, second]);
    }
  }
  return pairs;
}
