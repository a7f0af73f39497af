import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createExcerpt } from './excerpt';

test('any text becomes one short line with no split surrogate pair', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 2000, size: 'max' }), (text) => {
      expect(createExcerpt(text)).toMatch(
        /^[^\p{Control}\p{Surrogate}\p{Bidi_Control}\u2028\u2029]{0,120}$/u,
      );
    }),
  );
});

test('short text in any script is unchanged', () => {
  const text = 'Größe 225/45R17 إطارات 轮胎 🚗';
  expect(createExcerpt(text)).toBe(text);
});
