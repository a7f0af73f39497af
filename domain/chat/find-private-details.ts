import { normalizeDigits } from '../common/normalize-digits';
import type { TextSpan } from './text-span';

/** A customer's own details. No pattern can recognize them, so they are matched by value. */
export interface PrivateDetails {
  /** Canonical, as `plateSchema` returns it. */
  plate: string;
  streets: string[];
}

// A shorter plate, such as "AC" or "150", would match ordinary words and prices.
const MIN_PLATE_LENGTH = 4;
const SEPARATOR = String.raw`[^\p{L}\d]{1,3}`;
// `\b` does not match after an accented letter.
const WORD_END = String.raw`(?![a-z\d])`;
const COMPASS_POINT = '(?:[ns][ew]?|[ew]|(?:north|south)(?:east|west)?|east|west)';
const COMPASS_WORD = new RegExp(`^${COMPASS_POINT}$`);

function createPlatePattern(plate: string): string | null {
  return plate.length < MIN_PLATE_LENGTH ? null : [...plate.toLowerCase()].join('[ .·-]?');
}

/** Requires the house number and the first word of the name. Later words are optional. */
function createStreetPattern(street: string): string | null {
  const words =
    normalizeDigits(street)
      .toLowerCase()
      .match(/[\p{L}\d]+/gu) ?? [];
  const [houseNumber, name, ...laterWords] = words.filter((word) => !COMPASS_WORD.test(word));
  if (!name) return null;
  const optionalWords = laterWords.map((word) => `(?:${SEPARATOR}${word}${WORD_END})?`).join('');
  return `${houseNumber}${SEPARATOR}(?:${COMPASS_POINT}${SEPARATOR})?${name}${optionalWords}`;
}

/** `text` must be normalized and in lower case. */
export function findPrivateDetails(text: string, { plate, streets }: PrivateDetails): TextSpan[] {
  return [createPlatePattern(plate), ...streets.map(createStreetPattern)]
    .filter((pattern) => pattern !== null)
    .flatMap((pattern) => [...text.matchAll(new RegExp(`\\b${pattern}${WORD_END}`, 'gu'))])
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
}
