import type { Language } from '@/domain/common/languages';

import type { Concept } from './concepts';
import { getPhraseIndex, type PhraseIndex, type PhraseNode } from './phrase-index';
import { removeAccents, tokenizeText, type Token } from './tokenize';
import { findWordKeys, splitCompound } from './word-keys';

export interface PhraseMatch {
  concept: Concept;
  /** Offsets in words from the start of the text; `end` is exclusive. */
  start: number;
  end: number;
  sentenceIndex: number;
  clauseIndex: number;
}

interface ResolvedToken extends Token {
  keys: string[];
  isFiller: boolean;
}

interface Candidate {
  node: PhraseNode;
  lastToken: ResolvedToken;
  nextIndex: number;
  keyCount: number;
  /** Total key length, so that a whole word or longer stem beats a shorter stem. */
  specificity: number;
}

const MAX_SKIPPED_FILLERS = 4;
const MIN_ACCENTED_RATIO = 0.2;

function isTypedWithoutAccents(tokens: Token[]): boolean {
  const accentedCount = tokens.filter(({ text }) => text !== removeAccents(text)).length;
  return accentedCount < tokens.length * MIN_ACCENTED_RATIO;
}

function resolveTokens(tokens: Token[], index: PhraseIndex): ResolvedToken[] {
  const keysByWord = new Map<string, string[]>();
  return tokens.flatMap((token) => {
    const words = index.language === 'de' ? splitCompound(token.text, index) : [token.text];
    return words.map((word) => {
      const keys = keysByWord.get(word) ?? findWordKeys(word, index);
      keysByWord.set(word, keys);
      return { ...token, keys, isFiller: index.fillers.has(word) };
    });
  });
}

/** Lists every complete phrase that continues `prefix`, skipping fillers between its words. */
function findCandidates(tokens: ResolvedToken[], prefix: Candidate): Candidate[] {
  const candidates = prefix.node.concepts.length > 0 ? [prefix] : [];
  const skipLimit = prefix.keyCount === 0 ? 0 : MAX_SKIPPED_FILLERS;
  for (let skipCount = 0; skipCount <= skipLimit; skipCount += 1) {
    const token = tokens[prefix.nextIndex + skipCount];
    if (token?.clauseIndex !== prefix.lastToken.clauseIndex) break;
    for (const key of token.keys) {
      const node = prefix.node.children.get(key);
      if (!node) continue;
      candidates.push(
        ...findCandidates(tokens, {
          node,
          lastToken: token,
          nextIndex: prefix.nextIndex + skipCount + 1,
          keyCount: prefix.keyCount + 1,
          specificity: prefix.specificity + (key.endsWith('*') ? key.length - 1 : key.length),
        }),
      );
    }
    if (!token.isFiller) break;
  }
  return candidates;
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return second.keyCount - first.keyCount || second.specificity - first.specificity;
}

/** Scans left to right and takes the longest vocabulary phrase at each token. */
export function matchPhrases(text: string, language: Language): PhraseMatch[] {
  const rawTokens = tokenizeText(text, language);
  const index = getPhraseIndex(language, language === 'vi' && isTypedWithoutAccents(rawTokens));
  const tokens = resolveTokens(rawTokens, index);
  const matches: PhraseMatch[] = [];
  let nextIndex = 0;
  let contrastCount = 0;
  for (const [tokenIndex, token] of tokens.entries()) {
    if (tokenIndex < nextIndex) continue;
    const emptyPrefix = {
      node: index.root,
      lastToken: token,
      nextIndex: tokenIndex,
      keyCount: 0,
      specificity: 0,
    };
    const candidates = findCandidates(tokens, emptyPrefix)
      .filter((candidate) => token.startsWord || candidate.keyCount > 1)
      .sort(compareCandidates);
    const [best] = candidates;
    if (!best) continue;
    const ties = candidates.filter((candidate) => compareCandidates(best, candidate) === 0);
    const concepts = new Set(ties.flatMap((candidate) => candidate.node.concepts));
    if (concepts.has('contrast')) contrastCount += 1;
    concepts.delete('ignore');
    for (const concept of concepts) {
      matches.push({
        concept,
        start: token.offset,
        end: best.lastToken.offset + best.lastToken.width,
        sentenceIndex: token.sentenceIndex,
        clauseIndex: token.clauseIndex + contrastCount,
      });
    }
    nextIndex = best.nextIndex;
  }
  return matches;
}
