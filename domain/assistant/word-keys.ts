// Resolves a typed word to the index keys it can stand for: itself, its stems, or a near miss.
import { distance } from 'fastest-levenshtein';

import type { PhraseIndex } from './phrase-index';

// The shorter a word, the likelier that one edit makes another real word: "shaking", "sharing".
const MIN_TYPO_LENGTH = 5;
const MIN_INSERTION_LENGTH = 7;
const MIN_SUBSTITUTION_LENGTH = 9;
const MIN_TWO_EDIT_LENGTH = 12;
const MIN_TYPO_STEM_LENGTH = 6;
const MIN_COMPOUND_PART_LENGTH = 4;
/** Bounds the work on a long run of letters. */
const MAX_WORD_LENGTH = 32;

const ARABIC_PREFIXES = ['ال', 'وال', 'بال', 'فال', 'عال', 'لل', 'و', 'ب', 'ل', 'ف', 'وب'];

function findExactKeys(word: string, index: PhraseIndex): string[] {
  const keys = index.keys.has(word) ? [word] : [];
  for (let length = Math.min(word.length, MAX_WORD_LENGTH); length >= 2; length -= 1) {
    const stem = `${word.slice(0, length)}*`;
    if (index.keys.has(stem)) keys.push(stem);
  }
  return keys;
}

function isTransposition(word: string, target: string): boolean {
  const index = [...word].findIndex((letter, letterIndex) => letter !== target[letterIndex]);
  const swapped =
    word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
  return swapped === target;
}

/** Merges spellings that sound alike: doubled letters, b and v, s and z. */
function simplifySpelling(word: string): string {
  return word
    .replace(/(.)\1+/g, '$1')
    .replace(/v/g, 'b')
    .replace(/z|c(?=[ei])/g, 's');
}

function maskVowels(word: string): string {
  return word.replace(/[aeiouyаеиоя]/g, '_');
}

function isTypoOf(word: string, target: string): boolean {
  if (target.length < MIN_TYPO_LENGTH || Math.abs(word.length - target.length) > 2) return false;
  const editCount = distance(word, target);
  if (editCount > 2) return false;
  if (target.length >= MIN_TWO_EDIT_LENGTH || isTransposition(word, target)) return true;
  if (simplifySpelling(word) === simplifySpelling(target)) return true;
  const isWrongConsonant = word.length === target.length && maskVowels(word) !== maskVowels(target);
  const minLength = isWrongConsonant ? MIN_SUBSTITUTION_LENGTH : MIN_INSERTION_LENGTH;
  return editCount === 1 && target.length >= minLength;
}

function isTypoOfStem(word: string, stem: string): boolean {
  if (stem.length < MIN_TYPO_STEM_LENGTH) return false;
  // The last letter must match, or every word that shares a shorter prefix would be a typo.
  return [stem.length, stem.length - 1, stem.length + 1].some(
    (length) => word[length - 1] === stem.at(-1) && isTypoOf(word.slice(0, length), stem),
  );
}

function findTypoKeys(word: string, index: PhraseIndex): string[] {
  if (word.length < MIN_TYPO_LENGTH || index.fillers.has(word)) return [];
  // Vietnamese words are single syllables, so a near miss with accents is another word.
  if (/[\u0300-\u036f]|\d/.test(word)) return [];
  return (index.typoTargetsByInitial.get(word.charAt(0)) ?? [])
    .filter(({ key, text }) => (key === text ? isTypoOf(word, text) : isTypoOfStem(word, text)))
    .map(({ key }) => key);
}

/** Arabic attaches its article, conjunctions and prepositions to the next word. */
function listBaseForms(word: string, index: PhraseIndex): string[] {
  if (index.language !== 'ar') return [word];
  const prefixes = ARABIC_PREFIXES.filter(
    (prefix) => word.startsWith(prefix) && word.length >= prefix.length + 2,
  );
  return [word, ...prefixes.map((prefix) => word.slice(prefix.length))];
}

export function findWordKeys(word: string, index: PhraseIndex): string[] {
  const keys = listBaseForms(word, index).flatMap((form) => findExactKeys(form, index));
  return keys.length > 0 ? keys : findTypoKeys(word, index);
}

/** Splits a German compound that the vocabulary lacks into two known words: "Brems|geräusch". */
export function splitCompound(word: string, index: PhraseIndex): string[] {
  const knownLength = findExactKeys(word, index)[0]?.replace('*', '').length ?? 0;
  const lastSplitIndex = Math.min(word.length, MAX_WORD_LENGTH) - MIN_COMPOUND_PART_LENGTH;
  for (
    let splitIndex = Math.max(knownLength, MIN_COMPOUND_PART_LENGTH);
    splitIndex <= lastSplitIndex;
    splitIndex += 1
  ) {
    const tail = word.slice(splitIndex);
    const isKnown = findExactKeys(tail, index).some(
      (key) => key.replace('*', '').length >= MIN_COMPOUND_PART_LENGTH,
    );
    if (isKnown) return [word.slice(0, splitIndex), tail];
  }
  return [word];
}
