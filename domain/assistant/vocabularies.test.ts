import { describe, expect, it } from 'vitest';

import { LANGUAGES } from '@/domain/common/languages';

import { CONCEPTS } from './concepts';
import { parsePhrases } from './phrase-index';
import { VOCABULARIES } from './vocabularies';

describe.each(LANGUAGES)('the %s vocabulary', (language) => {
  const phrases = Object.values(VOCABULARIES[language]).flatMap((entry) => entry.split(', '));

  it('has exactly the shared concepts', () => {
    expect(Object.keys(VOCABULARIES[language]).sort()).toEqual([...CONCEPTS].sort());
  });

  it('has no phrase that tokenizes to nothing', () => {
    expect(
      phrases.filter((phrase) => parsePhrases(phrase, language).some((keys) => keys.length === 0)),
    ).toEqual([]);
  });

  it('uses the wildcard only at the end of a word', () => {
    expect(phrases.filter((phrase) => /\*[^ /]|(^|[ /])\*/.test(phrase))).toEqual([]);
  });
});
