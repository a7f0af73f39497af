/** Code point of zero in the Arabic, Persian, Devanagari, Bengali and Thai digit blocks. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];

const ASCII_DIGITS = new Map(
  ZERO_CODE_POINTS.flatMap((zero) =>
    [...'0123456789'].map((digit, value) => [String.fromCodePoint(zero + value), digit] as const),
  ),
);
const NON_ASCII_DIGIT = new RegExp(`[${[...ASCII_DIGITS.keys()].join('')}]`, 'g');

// Soft hyphens, zero-width characters and direction marks arrive unseen with pasted text.
const INVISIBLE_CHARACTER = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASH = /[\u2010-\u2015\u2212]/g;
const SLASH = /[\u2044\u2215]/g;
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;
const ARABIC_COMMA = /[\u060c\u066c]/g;

/** Applies NFKC and rewrites digits, and the punctuation typed between them, as ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER, '')
    .normalize('NFKC')
    .replace(NON_ASCII_DIGIT, (digit) => ASCII_DIGITS.get(digit) ?? digit)
    .replace(DASH, '-')
    .replace(SLASH, '/')
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(ARABIC_COMMA, ',');
}
