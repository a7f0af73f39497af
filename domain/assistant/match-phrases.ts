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

interface ResolvedToken {
  token: Token;
  keys: string[];
  isFiller: boolean;
}

/** A path through the phrase trie that ends before the token at `nextIndex`. */
interface Candidate {
  node: PhraseNode;
  lastToken: Token;
  nextIndex: number;
  keyCount: number;
  /** Total key length, so that a whole word or longer stem outranks a shorter stem. */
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
  const resolved: ResolvedToken[] = [];
  for (const token of tokens) {
    for (const word of index.language === 'de' ? splitCompound(token.text, index) : [token.text]) {
      const keys = keysByWord.get(word) ?? findWordKeys(word, index);
      keysByWord.set(word, keys);
      resolved.push({ token, keys, isFiller: index.fillers.has(word) });
    }
  }
  return resolved;
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return first.keyCount - second.keyCount || first.specificity - second.specificity;
}

/** Lists the paths that are one word longer than `prefix`, skipping fillers before that word. */
function extendCandidate(tokens: ResolvedToken[], prefix: Candidate): Candidate[] {
  const extensions: Candidate[] = [];
  const skipLimit = prefix.keyCount === 0 ? 0 : MAX_SKIPPED_FILLERS;
  for (let skipCount = 0; skipCount <= skipLimit; skipCount += 1) {
    const next = tokens[prefix.nextIndex + skipCount];
    if (next?.token.clauseIndex !== prefix.lastToken.clauseIndex) break;
    // The last syllable of one Korean word does not begin a phrase with the next word.
    if (prefix.keyCount === 1 && !prefix.lastToken.startsWord && next.token.startsWord) break;
    for (const key of next.keys) {
      const node = prefix.node.children?.get(key);
      if (!node) continue;
      extensions.push({
        node,
        lastToken: next.token,
        nextIndex: prefix.nextIndex + skipCount + 1,
        keyCount: prefix.keyCount + 1,
        specificity: prefix.specificity + (key.endsWith('*') ? key.length - 1 : key.length),
      });
    }
    if (!next.isFiller) break;
  }
  return extensions;
}

/** Returns the longest complete phrases that continue `emptyPrefix`; several if they tie. */
function findLongestPhrases(tokens: ResolvedToken[], emptyPrefix: Candidate): Candidate[] {
  // One syllable in the middle of a Korean word is a coincidence.
  const minKeyCount = emptyPrefix.lastToken.startsWord ? 1 : 2;
  let longest: Candidate[] = [];
  const stack = [emptyPrefix];
  for (let candidate = stack.pop(); candidate; candidate = stack.pop()) {
    if (candidate.node.children) stack.push(...extendCandidate(tokens, candidate));
    if (candidate.node.concepts.length === 0 || candidate.keyCount < minKeyCount) continue;
    const comparison = longest[0] ? compareCandidates(candidate, longest[0]) : 1;
    if (comparison > 0) longest = [candidate];
    else if (comparison === 0) longest.push(candidate);
  }
  return longest;
}

/** Scans left to right and takes the longest vocabulary phrase at each token. */
export function matchPhrases(text: string, language: Language): PhraseMatch[] {
  const rawTokens = tokenizeText(text, language);
  const index = getPhraseIndex(language, language === 'vi' && isTypedWithoutAccents(rawTokens));
  const tokens = resolveTokens(rawTokens, index);
  const matches: PhraseMatch[] = [];
  let nextIndex = 0;
  let contrastCount = 0;
  tokens.forEach(({ token, keys }, tokenIndex) => {
    if (tokenIndex < nextIndex || keys.length === 0) return;
    const phrases = findLongestPhrases(tokens, {
      node: index.root,
      lastToken: token,
      nextIndex: tokenIndex,
      keyCount: 0,
      specificity: 0,
    });
    const [phrase] = phrases;
    if (!phrase) return;
    const concepts =
      phrases.length === 1
        ? phrase.node.concepts
        : [...new Set(phrases.flatMap(({ node }) => node.concepts))];
    if (concepts.includes('contrast')) contrastCount += 1;
    for (const concept of concepts) {
      if (concept === 'ignore') continue;
      matches.push({
        concept,
        start: token.offset,
        end: phrase.lastToken.offset + phrase.lastToken.width,
        sentenceIndex: token.sentenceIndex,
        clauseIndex: token.clauseIndex + contrastCount,
      });
    }
    nextIndex = phrase.nextIndex;
  });
  return matches;
}
