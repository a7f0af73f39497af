import { z } from 'zod';

import { normalizeDigits } from '@/domain/common/normalize-digits';

import { parseTireSize, splitTireSize } from './tire-size';

/** Matches every size, including LT, ST, T and C sizes. */
export const ANY_SIZE_PATTERN = '*';

type SizePatternResult = { pattern: string } | { problem: 'invalid' };

const WILDCARD = '*';
const PATTERN_WITH_WILDCARDS =
  /^(LT|ST|T|P)? ?(\d{3}|\*)[ /\\X-]{0,3}(\d{2}|\*)[ /\\X-]{0,3}(?:Z?[RР])? ?(\d{2}(?:\.5)?|\*) ?(C|LT)?$/;

/** Valid values that replace wildcards so that `parseTireSize` can check the other parts. */
const PLACEHOLDERS = { width: '225', aspect: '45', rim: '17' };

/** A wildcard at either end also stands for the numbers omitted there. */
function expandWildcards(text: string): string {
  return text
    .replace(/^([A-Z]*)\*$/, '$1*/*R*')
    .replace(/^([A-Z]*)\* ?(?=R)/, '$1*/*')
    .replace(/^([A-Z]*\d{3})\/?\*$/, '$1/*R*');
}

// Reads a size in which any of width, aspect and rim may be `*`, such as `225/*R17`.
// Empty input and a lone `*` both mean every size.
export function parseSizePattern(input: string): SizePatternResult {
  const text = normalizeDigits(input).trim().toUpperCase().replace(/\*+/g, WILDCARD);
  if (text === '' || text === ANY_SIZE_PATTERN) return { pattern: ANY_SIZE_PATTERN };
  if (!text.includes(WILDCARD)) {
    const exact = parseTireSize(text);
    return 'size' in exact ? { pattern: exact.size } : { problem: 'invalid' };
  }

  const match = PATTERN_WITH_WILDCARDS.exec(expandWildcards(text));
  if (!match) return { problem: 'invalid' };
  const [, typedPrefix = '', width, aspect, rim, typedSuffix = ''] = match;
  const dimensions = [
    width === WILDCARD ? PLACEHOLDERS.width : width,
    aspect === WILDCARD ? PLACEHOLDERS.aspect : aspect,
    rim === WILDCARD ? PLACEHOLDERS.rim : rim,
  ];
  const example = parseTireSize(`${typedPrefix}${dimensions.join('/')}${typedSuffix}`);
  if ('problem' in example) return { problem: 'invalid' };

  const { prefix, suffix } = splitTireSize(example.size);
  return { pattern: `${prefix}${width}/${aspect}R${rim}${suffix}` };
}

/** Both arguments are canonical. A wildcard covers one number, never a prefix or a suffix. */
export function matchesSizePattern(pattern: string, size: string): boolean {
  if (pattern === ANY_SIZE_PATTERN) return true;
  const patternParts = PATTERN_WITH_WILDCARDS.exec(pattern)?.slice(1);
  const sizeParts = PATTERN_WITH_WILDCARDS.exec(size)?.slice(1);
  if (!patternParts || !sizeParts) return false;
  return patternParts.every((part, index) => part === WILDCARD || part === sizeParts[index]);
}

/** Typed text in, canonical pattern out. */
export const sizePatternSchema = z.string().transform((input, context): string => {
  const result = parseSizePattern(input);
  if ('pattern' in result) return result.pattern;
  context.addIssue({ code: 'custom', message: 'validation.sizePatternInvalid' });
  return z.NEVER;
});
