// The app bundles these, so they stay apart from the server's far larger triage vocabularies.
import type { Language } from '@/domain/common/languages';

import { splitWords } from './split-words';
import ar from './vocabulary/ar.json';
import de from './vocabulary/de.json';
import en from './vocabulary/en.json';
import es from './vocabulary/es.json';
import fr from './vocabulary/fr.json';
import it from './vocabulary/it.json';
import ko from './vocabulary/ko.json';
import pl from './vocabulary/pl.json';
import pt from './vocabulary/pt.json';
import ru from './vocabulary/ru.json';
import vi from './vocabulary/vi.json';
import zh from './vocabulary/zh.json';

export type PhraseGroup = keyof typeof en;

export interface WordPattern {
  text: string;
  isStem: boolean;
}

/** A comma-separated list of phrases for each group. A trailing `*` matches any word ending. */
const VOCABULARIES: Record<Language, Record<PhraseGroup, string>> = {
  ar,
  de,
  en,
  es,
  fr,
  it,
  ko,
  pl,
  pt,
  ru,
  vi,
  zh,
};

const phraseCache = new Map<string, WordPattern[][]>();

function parsePhrase(phrase: string, language: Language): WordPattern[] {
  return splitWords(phrase, language).map(({ text, end }) => ({
    text,
    isStem: phrase[end] === '*',
  }));
}

export function getPhrases(language: Language, group: PhraseGroup): WordPattern[][] {
  const cacheKey = `${language}:${group}`;
  const phrases =
    phraseCache.get(cacheKey) ??
    VOCABULARIES[language][group].split(',').map((phrase) => parsePhrase(phrase, language));
  phraseCache.set(cacheKey, phrases);
  return phrases;
}
