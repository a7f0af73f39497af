import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '@/domain/common/languages';
import {
  APP_LOCALES_DIRECTORY,
  readLocale,
  SERVER_LOCALES_DIRECTORY,
  SHARED_LOCALES_DIRECTORY,
} from '../support/locale-files';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);

function listPlaceholders(text) {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
}

/** A plural form that stands for one number, such as English "one", may spell that number out. */
function canOmitCount(key, pluralRules) {
  const category = key.match(PLURAL_SUFFIX_PATTERN)?.[1];
  return SAMPLE_COUNTS.filter((count) => pluralRules.select(count) === category).length === 1;
}

describe.each([APP_LOCALES_DIRECTORY, SERVER_LOCALES_DIRECTORY, SHARED_LOCALES_DIRECTORY])(
  '%s',
  (directory) => {
    const english = readLocale(directory, 'en');

    describe.each(LANGUAGES)('language %s', (language) => {
      const pluralRules = new Intl.PluralRules(language);

      test('has every key, in each of its plural forms', () => {
        const { pluralCategories } = pluralRules.resolvedOptions();
        const expectedKeys = new Set(
          Object.keys(english).flatMap((key) =>
            pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
          ),
        );
        const strings = readLocale(directory, language);
        expect({
          missing: [...expectedKeys].filter((key) => !strings[key]),
          extra: Object.keys(strings).filter((key) => !expectedKeys.has(key)),
        }).toEqual({ missing: [], extra: [] });
      });

      test('keeps the placeholders of the English text', () => {
        const mismatches = Object.entries(readLocale(directory, language)).filter(([key, text]) => {
          const englishText = english[key.replace(PLURAL_SUFFIX_PATTERN, '_other')] ?? '';
          const optionalText =
            PLURAL_SUFFIX_PATTERN.test(key) && canOmitCount(key, pluralRules)
              ? englishText.match(/\{\{count.*?\}\}/)
              : '';
          return (
            listPlaceholders(`${text}${optionalText}`).join() !==
            listPlaceholders(englishText).join()
          );
        });
        expect(mismatches).toEqual([]);
      });
    });
  },
);
