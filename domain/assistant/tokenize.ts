import type { Language } from '@/domain/common/languages';

export interface Token {
  text: string;
  /** Distance from the start of the text in words; a Chinese or Korean syllable is a fraction. */
  offset: number;
  width: number;
  sentenceIndex: number;
  clauseIndex: number;
  /** False for a Korean syllable in the middle of a word. */
  startsWord: boolean;
}

const SYLLABLE_WIDTH = 0.5;

// After NFKD, a Korean syllable is a leading consonant followed by its vowel and final consonant.
const TOKEN_PATTERN =
  /([\u3400-\u9fff])|([\u1100-\u115f][\u1160-\u11ff]*)|(\d+(?:[.,]\d+)*|[a-z\u0300-\u036f]+|[\u0400-\u04ff]+|[\u0621-\u06d3]+)|([.!?\n。؟])|[,;:()،؛、—]| - /g;

const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  œ: 'oe',
  ة: 'ه',
  ى: 'ي',
};
const ELIDING_LANGUAGES: readonly Language[] = ['fr', 'it'];

export function removeAccents(decomposedText: string): string {
  return decomposedText.replace(/[\u0300-\u036f\u064b-\u065f]|\u0640/g, '');
}

function normalizeText(text: string, language: Language): string {
  const normalized = text
    .replace(/['’`´]/g, ELIDING_LANGUAGES.includes(language) ? ' ' : '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßłđœةى]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  // Vietnamese accents distinguish too many words to be dropped.
  if (language === 'vi') return normalized;
  const unaccented = removeAccents(normalized);
  return language === 'de' ? unaccented.replace(/([aou])e/g, '$1') : unaccented;
}

/** Makes both accepted placements of a Vietnamese tone mark ("hòa", "hoà") compare equal. */
function moveAccentsToEnd(word: string): string {
  return removeAccents(word) + (word.match(/[\u0300-\u036f]/g) ?? []).sort().join('');
}

export function tokenizeText(text: string, language: Language): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  let sentenceIndex = 0;
  let clauseIndex = 0;
  let previousHangulEnd = -1;
  for (const match of normalizeText(text, language).matchAll(TOKEN_PATTERN)) {
    const [matchedText, han, hangul, word, sentenceEnd] = match;
    if (!han && !hangul && !word) {
      clauseIndex += 1;
      if (sentenceEnd) sentenceIndex += 1;
      continue;
    }
    const width = word ? 1 : SYLLABLE_WIDTH;
    tokens.push({
      text: language === 'vi' ? moveAccentsToEnd(matchedText) : matchedText,
      offset,
      width,
      sentenceIndex,
      clauseIndex,
      startsWord: !hangul || match.index !== previousHangulEnd,
    });
    offset += width;
    if (hangul) previousHangulEnd = match.index + hangul.length;
  }
  return tokens;
}
