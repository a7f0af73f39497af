import { z } from 'zod';

import { normalizeDigits } from '@/domain/common/normalize-digits';

const TIRE_WIDTH_RANGE = { min: 125, max: 355 } as const;
const TIRE_ASPECT_RANGE = { min: 25, max: 85 } as const;
const TIRE_RIM_RANGE = { min: 13, max: 24 } as const;

/** Widths and aspect ratios are only made in multiples of 5. */
const TIRE_DIMENSION_STEP = 5;

type TireSizeProblem = 'invalid' | 'unsupported' | 'out-of-range';
type TireSizeResult = { size: string } | { problem: TireSizeProblem };

interface TireSizeParts {
  /** Light truck, special trailer or temporary spare. Empty for a passenger tire. */
  prefix: '' | 'LT' | 'ST' | 'T';
  width: number;
  aspect: number;
  rim: number;
  /** `C` marks a commercial van tire. */
  suffix: '' | 'C';
}

/** A size found in a text, with the normalized text on either side of it. */
interface TireSizeMatch {
  result: TireSizeResult;
  textBefore: string;
  textAfter: string;
}

const SEPARATOR = String.raw`(?:[ /\\x×х*.,_|:-]{1,3}| (?:by|over|on|slash) )`;
// The Cyrillic letters are look-alikes that Russian keyboards produce for R and C.
const CONSTRUCTION = '(?:[zvhswy] ?)?[rр]f?|[zdb]|ri[mn]|aro';

const METRIC_SIZE = new RegExp(
  [
    // No trailer tire has a low profile, so an ST that stands apart from one ends a model's name.
    String.raw`(?:(?<![a-z\d/])(?<prefix>l/?t|st(?! \d{3}/[2-6])|hl|[ptр])[ -]?)?`,
    String.raw`(?<!\d)(?<width>\d{3})(?:${SEPARATOR}|/?r)?`,
    String.raw`(?<aspect>\d{2})(?<innerSuffix>[cс](?= ?[rр]))?${SEPARATOR}?(?:(?:${CONSTRUCTION})[ /-]?)?`,
    String.raw`(?<rim>\d{2})(?<halfInch>[.,]5|(?<=\d{7}|r(?:19|22))5)?`,
    // A digit may follow only as a load index typed without its space: 225/45R1794W.
    String.raw`(?=\D|$|\d{2,3}[h-z]\b)`,
    // A lone C is no suffix in the load range "C load", nor in the Russian for "with a tube".
    String.raw`(?<suffix>[ /-]?(?:lt|st)(?![a-z])|[cс]p?(?![a-zа-я])| [cс](?=$|[ ,)])(?! load| ply| камер))?`,
  ].join(''),
  'gi',
);

/** `R17 225/45`, the order usual in Russian, or `17" 225/45`. */
const RIM_FIRST_SIZE = /(?<![a-z\d])([rр] ?\d{2}[cс]?|\d{2}["”]),? (\d{3}\/\d{2})(?! ?[\d/rzр-])/gi;

/** Real notations that the search has no index for. */
const UNSUPPORTED_SIZE = new RegExp(
  String.raw`(?<![\d.,])(?:lt|at|st)?(?:${[
    // Flotation, ATV and industrial: 35x12.50R17, 26x9-14, 21x8x15.
    String.raw`\d{2}(?:[.,]\d)?"? ?[x×х*]/? ?\d{1,2}(?:[.,]?\d{1,2})? ?(?:[/-]?[rр]|[x×х*/ -]) ?\d{1,2}(?:\.5)?(?![x×х*]\d|-\d{3})`,
    // Industrial with fractions: 13 1/2x5 1/2x8.
    String.raw`\d{1,2} ?\d/\d ?x ?\d{1,2}`,
    // Flotation without the x: 31/10.50R15, 30/950R15, 35125020.
    String.raw`(?:2[7-9]|3\d|4[0-4])[ /-]?(?:[89]|1[0-5])[.,]?50? ?(?:[/-]?[rр]|[/-])? ?(?:1[4-9]|2[0-8])`,
    // No aspect ratio: 11R22.5, 185R14C, 7.50R16.
    String.raw`(?<![/\\-])(?:[12]\d[05]|[5-9]|1[0-4]|\d{1,2}[.,]\d{1,2}) ?[rр] ?(?:[12]\d|[89])(?:[.,]5)?`,
    // Bias ply: 7.50-15, 16.9-24, 11L-15.
    String.raw`\d{1,2}(?:[.,]\d{1,2}l?|l) ?[x-] ?\d{1,2}(?![.,]\d)`,
    // Rim in millimetres: 220/55R390.
    String.raw`\d{3}/\d{2} ?[zvh]?r ?[34]\d[05]`,
    // Narrow motorcycle and earthmover: 90/90-21, 35/65R33.
    String.raw`(?:[6-9]0/\d{2,3}[r-]\d{2}|\d[05]/65r(?:2[5-9]|[3-5]\d))`,
  ].join('|')})(?!\d)`,
  'i',
);

const CANONICAL_SIZE = /^(LT|ST|T)?(\d{3})\/(\d{2})R(\d{2}(?:\.5)?)(C)?$/;

function isInRange(value: number, range: { min: number; max: number }): boolean {
  return value >= range.min && value <= range.max;
}

/** P-metric and high-load (HL) tires are sold under the plain size, so those prefixes drop. */
function toPrefix(text: string | undefined): TireSizeParts['prefix'] {
  const letters = text?.replace(/[^a-z]/gi, '').toUpperCase();
  return letters === 'LT' || letters === 'ST' || letters === 'T' ? letters : '';
}

function toParts(groups: Record<string, string | undefined>): TireSizeParts {
  const prefix = toPrefix(groups.prefix) || toPrefix(groups.suffix);
  return {
    prefix,
    width: Number(groups.width),
    aspect: Number(groups.aspect),
    rim: Number(groups.rim) + (groups.halfInch ? 0.5 : 0),
    // After an LT or ST size, C is the load range.
    suffix: (groups.suffix ?? groups.innerSuffix) && !prefix ? 'C' : '',
  };
}

function readMetricMatch(match: RegExpExecArray): TireSizeResult {
  const parts = toParts(match.groups ?? {});
  const isOnStep =
    parts.width % TIRE_DIMENSION_STEP === 0 && parts.aspect % TIRE_DIMENSION_STEP === 0;
  const isSearchable =
    isInRange(parts.width, TIRE_WIDTH_RANGE) &&
    isInRange(parts.aspect, TIRE_ASPECT_RANGE) &&
    isInRange(parts.rim, TIRE_RIM_RANGE);

  if (isSearchable) return isOnStep ? { size: formatTireSize(parts) } : { problem: 'invalid' };
  // Arbitrary digits with no slash or R are more likely a part number than a size.
  return { problem: isOnStep || /[/r]/i.test(match[0]) ? 'out-of-range' : 'invalid' };
}

function toSizeMatch(match: RegExpExecArray, result: TireSizeResult): TireSizeMatch {
  return {
    result,
    textBefore: match.input.slice(0, match.index),
    textAfter: match.input.slice(match.index + match[0].length),
  };
}

function listSizeMatches(text: string): TireSizeMatch[] {
  const normalized = normalizeDigits(text)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(RIM_FIRST_SIZE, '$2 $1');
  const matches = [...normalized.matchAll(METRIC_SIZE)]
    .map((match) => toSizeMatch(match, readMetricMatch(match)))
    .filter(({ result }) => 'size' in result || result.problem !== 'invalid');
  if (matches.length > 0) return matches;

  const unsupported = UNSUPPORTED_SIZE.exec(normalized);
  return unsupported ? [toSizeMatch(unsupported, { problem: 'unsupported' })] : [];
}

function formatTireSize({ prefix, width, aspect, rim, suffix }: TireSizeParts): string {
  return `${prefix}${width}/${aspect}R${rim}${suffix}`;
}

/** Splits a canonical size, as returned by `parseTireSize`. Throws on any other string. */
export function splitTireSize(size: string): TireSizeParts {
  const match = CANONICAL_SIZE.exec(size);
  if (!match) throw new RangeError(`size is not a canonical tire size: "${size}"`);
  const [, prefix, width, aspect, rim, suffix] = match;
  return toParts({ prefix, width, aspect, rim, suffix });
}

function selectBestMatch(matches: TireSizeMatch[]): TireSizeMatch | null {
  return matches.find(({ result }) => 'size' in result) ?? matches[0] ?? null;
}

function listDistinctSizes(matches: TireSizeMatch[]): string[] {
  return [...new Set(matches.flatMap(({ result }) => ('size' in result ? result.size : [])))];
}

/** Locates the first searchable size in a text, or else the first size that has a problem. */
export function locateTireSize(text: string): TireSizeMatch | null {
  return selectBestMatch(listSizeMatches(text));
}

/** Returns the distinct searchable sizes in a text, in canonical form and in order. */
export function findTireSizes(text: string): string[] {
  return listDistinctSizes(listSizeMatches(text));
}

/** Returns the first searchable size in a description or a message, in canonical form. */
export function findTireSize(text: string): string | null {
  return findTireSizes(text)[0] ?? null;
}

/** Reads a field that should hold one size. Two different sizes are invalid: neither is guessed. */
export function parseTireSize(input: string): TireSizeResult {
  const matches = listSizeMatches(input);
  const [firstSize = '', ...otherSizes] = listDistinctSizes(matches);
  // Suppliers repeat a size as bare digits, without its prefix: ST175/80R13 1758013.
  if (otherSizes.some((size) => !firstSize.includes(size))) return { problem: 'invalid' };
  return selectBestMatch(matches)?.result ?? { problem: 'invalid' };
}

const PROBLEM_MESSAGE_KEYS: Record<TireSizeProblem, string> = {
  invalid: 'validation.tireSizeInvalid',
  unsupported: 'validation.tireSizeUnsupported',
  'out-of-range': 'validation.tireSizeOutOfRange',
};

const MAX_INPUT_LENGTH = 200;

/** Typed text in, canonical size out. */
export const tireSizeSchema = z
  .string()
  .max(MAX_INPUT_LENGTH)
  .transform((input, context): string => {
    const result = parseTireSize(input);
    if ('size' in result) return result.size;
    context.addIssue({ code: 'custom', message: PROBLEM_MESSAGE_KEYS[result.problem] });
    return z.NEVER;
  });
