// Applies negation and repair history to matched phrases.
import type { Language } from '@/domain/common/languages';

import { isComponent, isFault, type Concept } from './concepts';
import { matchPhrases, type PhraseMatch } from './match-phrases';

export type MentionStatus = 'asserted' | 'requested' | 'replaced' | 'denied';

export interface Mention extends PhraseMatch {
  status: MentionStatus;
}

interface Scope {
  direction: 1 | -1;
  /** The most words between the marker and a mention, or between two mentions of a list. */
  maxGap: number;
  boundary: 'clauseIndex' | 'sentenceIndex';
  accepts: (concept: Concept) => boolean;
}

function isComponentOrFault(concept: Concept): boolean {
  return isComponent(concept) || isFault(concept);
}

const NEGATED_FAULTS: Scope = {
  direction: 1,
  maxGap: 2,
  boundary: 'clauseIndex',
  accepts: isFault,
};
const RULED_OUT: Scope = {
  direction: 1,
  maxGap: 2,
  boundary: 'clauseIndex',
  accepts: (concept) => isComponentOrFault(concept) || concept === 'braking',
};
const PRECEDING_FAULTS: Scope = {
  direction: -1,
  maxGap: 0.5,
  boundary: 'clauseIndex',
  accepts: isFault,
};
const PRECEDING_COMPONENTS: Scope = {
  direction: -1,
  maxGap: 3,
  boundary: 'clauseIndex',
  accepts: isComponent,
};
const FOLLOWING_COMPONENTS: Scope = {
  direction: 1,
  maxGap: 3,
  boundary: 'sentenceIndex',
  accepts: isComponent,
};

/** Bounds the work on text that repeats one marker thousands of times. */
const MAX_SCOPE_LENGTH = 12;

/** Returns the number of words between two mentions. */
export function measureGap(first: PhraseMatch, second: PhraseMatch): number {
  return Math.max(0, first.start - second.end, second.start - first.end);
}

/** Collects the run of accepted mentions next to the marker, as in "plugs, coils and wires". */
function collectScope(mentions: Mention[], markerIndex: number, scope: Scope): Mention[] {
  const collected: Mention[] = [];
  for (let step = 1; step <= MAX_SCOPE_LENGTH; step += 1) {
    const previous = mentions[markerIndex + (step - 1) * scope.direction];
    const mention = mentions[markerIndex + step * scope.direction];
    if (!previous || mention?.[scope.boundary] !== previous[scope.boundary]) break;
    if (mention.concept === 'contrast' || measureGap(previous, mention) > scope.maxGap) break;
    if (scope.accepts(mention.concept)) collected.push(mention);
    else if (isComponentOrFault(mention.concept)) break;
  }
  return collected;
}

function setStatus(mentions: Mention[], status: MentionStatus): void {
  for (const mention of mentions) if (mention.status === 'asserted') mention.status = status;
}

function applyNegation(mentions: Mention[], marker: Mention, markerIndex: number): void {
  const next = mentions[markerIndex + 1];
  const isAdjacent =
    next?.clauseIndex === marker.clauseIndex && measureGap(marker, next) <= NEGATED_FAULTS.maxGap;
  // "Not working" is a fault, and "never been changed" asks for the work.
  if (isAdjacent && next.concept === 'fine') next.concept = 'not_working';
  else if (isAdjacent && next.concept === 'replaced') next.concept = 'need';
  else setStatus(collectScope(mentions, markerIndex, NEGATED_FAULTS), 'denied');
}

function applyDenials(mentions: Mention[]): void {
  mentions.forEach((marker, index) => {
    if (marker.concept === 'negation') applyNegation(mentions, marker, index);
    if (marker.concept === 'ruled_out')
      setStatus(collectScope(mentions, index, RULED_OUT).slice(0, 1), 'denied');
    if (marker.concept === 'fine') {
      setStatus(collectScope(mentions, index, PRECEDING_COMPONENTS), 'denied');
      // In "does not work well" and "headlights don't work", the last word denies nothing.
      const faults = collectScope(mentions, index, PRECEDING_FAULTS);
      setStatus(
        faults.filter(({ concept }) => concept !== 'not_working' && concept !== 'danger'),
        'denied',
      );
    }
  });
}

function applyWorkMarkers(mentions: Mention[]): void {
  const needs = mentions.filter(({ concept }) => concept === 'need');
  const requestClauses = new Set(needs.map(({ clauseIndex }) => clauseIndex));
  mentions.forEach((marker, index) => {
    if (marker.concept !== 'need' && marker.concept !== 'replaced') return;
    // "Needs the pads replaced" is a request although it has a past participle.
    const status = requestClauses.has(marker.clauseIndex) ? 'requested' : 'replaced';
    const following = collectScope(mentions, index, FOLLOWING_COMPONENTS);
    const hasObject = following[0]?.clauseIndex === marker.clauseIndex;
    const preceding = collectScope(mentions, index, PRECEDING_COMPONENTS);
    const precedingGap = preceding[0] ? measureGap(marker, preceding[0]) : Infinity;
    const followingGap = hasObject && following[0] ? measureGap(marker, following[0]) : Infinity;
    if (hasObject && followingGap <= precedingGap) setStatus(following, status);
    else setStatus(preceding, status);
  });
}

/** Returns the concepts of `text` in reading order, each with how the writer meant it. */
export function extractMentions(text: string, language: Language): Mention[] {
  const mentions = matchPhrases(text, language).map((match): Mention => ({
    status: 'asserted',
    ...match,
  }));
  applyDenials(mentions);
  applyWorkMarkers(mentions);
  return mentions;
}
