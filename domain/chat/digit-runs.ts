import { DIGITS_BY_WORD } from './number-words';
import type { TextSpan } from './text-span';

/** Consecutive digits, or one number word. */
export interface DigitGroup extends TextSpan {
  digits: string;
  isSpelled: boolean;
}

/** Latin, Cyrillic and Arabic letters: the scripts that put spaces between words. */
const SPACED_SCRIPT_LETTER = /[a-zà-öø-ɏḀ-ỿа-яё\u0621-\u064a]/;

const WORDS_LONGEST_FIRST = [...DIGITS_BY_WORD.keys()].sort((a, b) => b.length - a.length);
const SPACED_WORDS = WORDS_LONGEST_FIRST.filter((word) => SPACED_SCRIPT_LETTER.test(word));
const UNSPACED_WORDS = WORDS_LONGEST_FIRST.filter((word) => !SPACED_SCRIPT_LETTER.test(word));

const DIGIT_GROUP = new RegExp(
  [
    String.raw`\d+`,
    `(?<!${SPACED_SCRIPT_LETTER.source})(?:${SPACED_WORDS.join('|')})(?!${SPACED_SCRIPT_LETTER.source})`,
    ...UNSPACED_WORDS,
  ].join('|'),
  'g',
);

const LETTER_O_AS_ZERO = /(?<![a-z])o(?=\d)|(?<=\d)o(?![a-z])/g;
const SEPARATOR = /^(?:[\s.()[\]/\\_*~|·•-]{0,4}| {1,2}(?:dash|dot|hyphen|then) )$/;
/** Commas join dictated words, but between written numbers they mark a list or thousands. */
const DICTATION_SEPARATOR = /^[,、] ?$/;

function areAdjacent(text: string, previous: DigitGroup, next: DigitGroup): boolean {
  const gap = text.slice(previous.end, next.start);
  const isDictated = [previous, next].every(
    (group) => group.isSpelled || group.digits.length === 1,
  );
  return SEPARATOR.test(gap) || (isDictated && DICTATION_SEPARATOR.test(gap));
}

/** Splits a normalized, lower-case text into runs of digit groups with only separators between. */
export function findDigitRuns(text: string): DigitGroup[][] {
  const runs: DigitGroup[][] = [];
  for (const match of text.replace(LETTER_O_AS_ZERO, '0').matchAll(DIGIT_GROUP)) {
    const spelledDigits = DIGITS_BY_WORD.get(match[0]);
    const group: DigitGroup = {
      start: match.index,
      end: match.index + match[0].length,
      digits: spelledDigits ?? match[0],
      isSpelled: spelledDigits !== undefined,
    };
    const run = runs.at(-1);
    const previous = run?.at(-1);
    if (run && previous && areAdjacent(text, previous, group)) run.push(group);
    else runs.push([group]);
  }
  return runs;
}
