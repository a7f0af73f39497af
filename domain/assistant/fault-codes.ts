import type { RequestCategory } from '@/domain/requests/categories';

import { MAX_FAULT_CODES } from './summary';

// Also accepts the letter O for zero, Cyrillic Р for P, and a separator after P.
const FAULT_CODE_PATTERN = /(?<![A-ZА-Я0-9])(?:[PР][ -]?|[BCU])[0-3O][0-9A-FO]{3}(?![A-Z0-9])/g;

/** SAE J2012 code ranges; the first match wins, and other powertrain codes are the engine's. */
const CATEGORY_BY_CODE: readonly [RegExp, RequestCategory][] = [
  [/^P0(11[5-9]|12[568]|217|48[0-5])/, 'cooling'],
  [/^P0(4[123]|1[3-5]|16[0-7]|0[35])|^P2(00[23]|4[56])/, 'exhaust'],
  [/^P0(56[0-3]|61[5-7]|62[0-6])/, 'battery_starting'],
  [/^P0(53[0-4]|64[5-7])/, 'climate'],
  [/^P(0[7-9]|[12][78])/, 'transmission'],
  [/^C/, 'brakes'],
  [/^[BU]/, 'electrical'],
];

export function extractFaultCodes(text: string): string[] {
  const codes = (text.normalize('NFKC').toUpperCase().match(FAULT_CODE_PATTERN) ?? [])
    .filter((code) => /\d/.test(code))
    .map((code) => code.replace('Р', 'P').replace(/[ -]/, '').replaceAll('O', '0'));
  return [...new Set(codes)].slice(0, MAX_FAULT_CODES);
}

export function getFaultCodeCategory(code: string): RequestCategory {
  return CATEGORY_BY_CODE.find(([pattern]) => pattern.test(code))?.[1] ?? 'engine';
}
