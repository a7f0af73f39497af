import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addRating, RATINGS } from './review';

test('adding ratings one at a time gives their exact mean', () => {
  const ratingLists = fc.array(fc.constantFrom(...RATINGS), {
    minLength: 1,
    maxLength: 5000,
    size: 'max',
  });
  fc.assert(
    fc.property(ratingLists, (ratings) => {
      const sum = ratings.reduce((total, rating) => total + rating, 0);
      expect(ratings.reduce(addRating, { rating: 0, ratingCount: 0 })).toEqual({
        rating: sum / ratings.length,
        ratingCount: ratings.length,
      });
    }),
  );
});
