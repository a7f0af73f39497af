import type { Language } from '@/domain/common/languages';

import { CONCEPTS, isComponent, isFault, type Concept } from './concepts';
import { removeAccents, tokenizeText } from './tokenize';
import { VOCABULARIES } from './vocabularies';

/** A trie node. Each edge is a key: a whole word, or a stem followed by `*`. */
export interface PhraseNode {
  /** Absent on a leaf, which most nodes are, to save memory. */
  children?: Map<string, PhraseNode>;
  concepts: Concept[];
  /** The language that defined `concepts`. A native phrase shadows the same English spelling. */
  language?: Language;
}

export interface PhraseIndex {
  language: Language;
  root: PhraseNode;
  keys: Set<string>;
  /** Native keys that a typo may stand for; `text` is the key without its `*`. */
  typoTargetsByInitial: Map<string, { key: string; text: string }[]>;
  fillers: Set<string>;
}

/** Shorter English fault words are everyday words elsewhere: "bald", "rose", "dies". */
const MIN_LOAN_FAULT_LENGTH = 7;

const indexCache = new Map<string, PhraseIndex>();

function parseKeys(word: string, language: Language): string[] {
  const keys = tokenizeText(word, language).map((token) => token.text);
  return word.endsWith('*') ? [...keys.slice(0, -1), `${keys.at(-1)}*`] : keys;
}

/** Expands a vocabulary entry into one key sequence for each combination of alternatives. */
export function parsePhrases(entry: string, language: Language): string[][] {
  return entry.split(',').flatMap((phrase) => {
    let sequences: string[][] = [[]];
    for (const group of phrase.trim().split(' ')) {
      const alternatives = group.split('/').map((word) => parseKeys(word, language));
      sequences = sequences.flatMap((prefix) => alternatives.map((keys) => [...prefix, ...keys]));
    }
    return sequences;
  });
}

function addKey(index: PhraseIndex, key: string, language: Language): void {
  if (index.keys.has(key)) return;
  index.keys.add(key);
  if (language !== index.language) return;
  const targets = index.typoTargetsByInitial.get(key.charAt(0)) ?? [];
  targets.push({ key, text: key.replace('*', '') });
  index.typoTargetsByInitial.set(key.charAt(0), targets);
}

function addPhrase(index: PhraseIndex, keys: string[], concept: Concept, language: Language): void {
  let node = index.root;
  for (const key of keys) {
    addKey(index, key, language);
    node.children ??= new Map<string, PhraseNode>();
    const child = node.children.get(key) ?? { concepts: [] };
    node.children.set(key, child);
    node = child;
  }
  node.language ??= language;
  if (node.language !== language || node.concepts.includes(concept)) return;
  // `push` would reserve room for 16 more items in every node.
  node.concepts = node.concepts.concat(concept);
}

function buildIndex(language: Language, isUnaccented: boolean): PhraseIndex {
  const index: PhraseIndex = {
    language,
    root: { concepts: [] },
    keys: new Set(),
    typoTargetsByInitial: new Map(),
    fillers: new Set(),
  };
  for (const concept of CONCEPTS) {
    for (const parsedKeys of parsePhrases(VOCABULARIES[language][concept], language)) {
      const keys = isUnaccented ? parsedKeys.map(removeAccents) : parsedKeys;
      if (concept === 'filler') keys.forEach((key) => index.fillers.add(key));
      else if (!isUnaccented || !isAmbiguousWithoutAccents(parsedKeys, concept))
        addPhrase(index, keys, concept, language);
    }
  }
  if (language !== 'en') addEnglishLoanwords(index);
  return index;
}

/** Without accents, a short Vietnamese fault word collides with everyday words: "rò", "rõ". */
function isAmbiguousWithoutAccents(keys: string[], concept: Concept): boolean {
  return concept !== 'negation' && /^[a-z]{1,2}$/.test(removeAccents(keys.join(' ')));
}

/** Drivers in the US mix English part and fault names into every language. */
function addEnglishLoanwords(index: PhraseIndex): void {
  for (const concept of CONCEPTS.filter((id) => isComponent(id) || isFault(id))) {
    for (const keys of parsePhrases(VOCABULARIES.en[concept], 'en')) {
      const isAmbiguousLoanword = isFault(concept) && keys.join(' ').length < MIN_LOAN_FAULT_LENGTH;
      if (isAmbiguousLoanword || keys.every((key) => index.fillers.has(key))) continue;
      addPhrase(index, keys, concept, 'en');
    }
  }
}

/** Builds the index on first use. `isUnaccented` is for Vietnamese typed without accents. */
export function getPhraseIndex(language: Language, isUnaccented: boolean): PhraseIndex {
  const cacheKey = `${language}:${isUnaccented}`;
  const index = indexCache.get(cacheKey) ?? buildIndex(language, isUnaccented);
  indexCache.set(cacheKey, index);
  return index;
}
