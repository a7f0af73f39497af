import type { Language } from '@/domain/common/languages';

import type { Concept } from './concepts';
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

/**
 * A comma-separated list of phrases for each concept. Within a phrase, `a/b` lists alternatives
 * for one word and a trailing `*` matches any ending: "wont/doesnt start*". The longest phrase
 * wins, and a phrase may be listed under several concepts.
 */
type Vocabulary = Record<Concept, string>;

export const VOCABULARIES: Record<Language, Vocabulary> = {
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
