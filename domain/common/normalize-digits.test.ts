import { describe, expect, it } from 'vitest';

import { normalizeDigits } from './normalize-digits';

describe('normalizeDigits', () => {
  it.each([
    ['full-width characters', '２０５／５５Ｒ１６', '205/55R16'],
    ['Arabic digits', '٠١٢٣٤٥٦٧٨٩', '0123456789'],
    ['Persian digits', '۰۱۲۳۴۵۶۷۸۹', '0123456789'],
    ['Devanagari digits', '०१९', '019'],
    ['Arabic separators', '١٬٢٤٩٫٩٩', '1,249.99'],
    ['dashes', '1–2—3−4‑5', '1-2-3-4-5'],
    ['no-break spaces', '1\u00a02\u202f3', '1 2 3'],
    ['direction marks', '\u202a60614\u202c\u200b', '60614'],
  ])('rewrites %s', (_kind, text, expected) => {
    expect(normalizeDigits(text)).toBe(expected);
  });

  it('leaves words unchanged', () => {
    expect(normalizeDigits('Lốp 轮胎 шина إطار')).toBe('Lốp 轮胎 шина إطار');
  });
});
