// Finds vocabulary phrases in what the fitter said.
import type { Language } from '@/domain/common/languages';

import { splitWords, type Word } from './split-words';
import { getPhrases, type PhraseGroup, type WordPattern } from './voice-vocabulary';

export interface Utterance {
  text: string;
  language: Language;
  words: (Word & { isFiller: boolean })[];
}

function matchesPattern(word: Word | undefined, pattern: WordPattern): boolean {
  if (!word) return false;
  return pattern.isStem ? word.text.startsWith(pattern.text) : word.text === pattern.text;
}

export function createUtterance(text: string, language: Language): Utterance {
  const fillers = getPhrases(language, 'filler').flat();
  const words = splitWords(text, language).map((word) => ({
    ...word,
    isFiller: fillers.some((filler) => matchesPattern(word, filler)),
  }));
  return { text, language, words };
}

function matchPhrase({ words }: Utterance, startIndex: number, phrase: WordPattern[]): number {
  let index = startIndex;
  for (const pattern of phrase) {
    while (index > startIndex && words[index]?.isFiller && !matchesPattern(words[index], pattern))
      index += 1;
    if (!matchesPattern(words[index], pattern)) return startIndex;
    index += 1;
  }
  return index;
}

/** Returns the word index after the longest `group` phrase at `startIndex`, or `startIndex` if none. */
export function skipPhrase(utterance: Utterance, startIndex: number, group: PhraseGroup): number {
  return Math.max(
    ...getPhrases(utterance.language, group).map((phrase) =>
      matchPhrase(utterance, startIndex, phrase),
    ),
  );
}

export function hasPhrase(utterance: Utterance, group: PhraseGroup): boolean {
  return utterance.words.some((_, index) => skipPhrase(utterance, index, group) > index);
}

export function sliceWords(utterance: Utterance, startIndex: number, endIndex?: number): Utterance {
  return { ...utterance, words: utterance.words.slice(startIndex, endIndex) };
}
