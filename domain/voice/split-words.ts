import type { Language } from '@/domain/common/languages';

export interface Word {
  /** Lowercase and without accents. */
  text: string;
  /** Character offsets in the original text, so that dictation can be returned as spoken. */
  start: number;
  end: number;
}

// Hermes has no Intl.Segmenter, so each Chinese character counts as a word.
const HAN = '\\u3400-\\u9fff';
const WORD = `[^${HAN}\\s.,:;!?¿¡"“”«»()*/'’\\-–—，。：；！？、،؛؟]+`;
const WORD_PATTERN = new RegExp(`[${HAN}]|${WORD}`, 'g');
// English contractions are one word, whereas French and Italian elisions are two.
const ENGLISH_WORD_PATTERN = new RegExp(`[${HAN}]|${WORD}(?:['’]${WORD})?`, 'g');

function normalizeWord(word: string, language: Language): string {
  const lowercase = word.toLowerCase().replace(/['’]/g, '');
  // Only the accents separate Vietnamese "dừng" (stop) from "đừng" (don't) and "dùng" (use).
  if (language === 'vi') return lowercase.normalize('NFC');
  return lowercase
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u065f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/ł/g, 'l')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .normalize('NFC');
}

export function splitWords(text: string, language: Language): Word[] {
  const pattern = language === 'en' ? ENGLISH_WORD_PATTERN : WORD_PATTERN;
  return Array.from(text.matchAll(pattern), (match) => ({
    text: normalizeWord(match[0], language),
    start: match.index,
    end: match.index + match[0].length,
  }));
}
