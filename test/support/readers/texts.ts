// A reader gets text made of the fragments that it looks for. Repeated up to its size limit, such
// text is where a pattern backtracks or a loop turns quadratic.
import fc from 'fast-check';
import { VOCABULARIES } from '@/domain/assistant/vocabularies';
import { LANGUAGES } from '@/domain/common/languages';
import { MAX_COVERAGE_ZIPS } from '@/domain/common/limits';
import { getPhrases } from '@/domain/voice/voice-vocabulary';

/** Includes combining marks, an override, half an emoji and the character that NFKC expands most. */
const PUNCTUATION = [...' \n\t,.;:-/+"()@', '\u0301', '\u0323', '\u202e', '\ud83d', '\ufdfa', '\0'];
const VOICE_GROUPS = ['log', 'message', 'call', 'customer', 'negation', 'filler', 'contrast'];

export const SIZE_FRAGMENTS = [
  '225',
  '45',
  'R',
  '17',
  'LT',
  'C',
  'x',
  '225/45R17',
  '2254517',
  '٢٢٥',
];
export const ZIP_FRAGMENTS = ['78704', '0213', '1', 'TX', ' to ', '78704-1234', '٧٨٧٠٤'];
export const CONTACT_FRAGMENTS = '2|415|0132|five|五| at | dot |com|sam|call|$|o'.split('|');
export const MAX_ZIP_LIST_LENGTH = MAX_COVERAGE_ZIPS * '78704-1234, '.length;

function generateFragment(fragments) {
  return fc.oneof(
    { arbitrary: fc.constantFrom(...fragments), weight: 5 },
    { arbitrary: fc.constantFrom(...PUNCTUATION), weight: 3 },
    { arbitrary: fc.string({ unit: 'binary', minLength: 1, maxLength: 2 }), weight: 1 },
  );
}

/** Repeats up to three fragments between two others, which can make a match fail at its last step. */
export function generateLongText(fragments, length) {
  const fragment = generateFragment(fragments);
  return fc
    .tuple(fragment, fc.string({ unit: fragment, minLength: 1, maxLength: 3 }), fragment)
    .map(([start, unit, end]) => start.padEnd(length - end.length, unit) + end);
}

/** One text in ten is `maxLength` characters long. */
export function generateText(fragments, maxLength) {
  const shortText = fc.string({ unit: generateFragment(fragments), maxLength: 30, size: 'max' });
  return fc.oneof(
    { arbitrary: shortText, weight: 9 },
    { arbitrary: generateLongText(fragments, maxLength), weight: 1 },
  );
}

export function listVoiceFragments(language) {
  return VOICE_GROUPS.map((group) =>
    getPhrases(language, group)[0]
      .map(({ text }) => `${text} `)
      .join(''),
  );
}

export function listTriageFragments(language) {
  return Object.values(VOCABULARIES[language]).map(
    (phrases) => `${phrases.split(',')[0].replace(/\/\S+|\*/g, '')} `,
  );
}

/** Generates `{ language, text }`, where `generateTextIn(language)` gives the text's arbitrary. */
export function generateInAnyLanguage(generateTextIn) {
  return fc.oneof(
    ...LANGUAGES.map((language) => generateTextIn(language).map((text) => ({ language, text }))),
  );
}
