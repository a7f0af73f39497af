import { findPairs, type Evidence } from './evidence';
import { measureGap } from './mentions';

const QUANTITY_CONCEPTS = ['one', 'two', 'three', 'four'] as const;
/** Allows "two new front tires". */
const MAX_LEADING_GAP = 3;
/** Allows a Korean particle between the noun and its count, but not "tires are 4 years old". */
const MAX_TRAILING_GAP = 0.5;

/** Returns the last number of tires stated, so that a correction wins, or null if there is none. */
export function findTireQuantity(evidence: Evidence): number | null {
  const statements = QUANTITY_CONCEPTS.flatMap((concept, index) =>
    findPairs(evidence, { range: 'near', first: [concept], second: ['tire', 'tire_purchase'] })
      .filter(
        ([count, tire]) =>
          measureGap(count, tire) <=
          (count.start < tire.start ? MAX_LEADING_GAP : MAX_TRAILING_GAP),
      )
      .map(([count]) => ({ quantity: index + 1, offset: count.start })),
  );
  return statements.sort((first, second) => second.offset - first.offset)[0]?.quantity ?? null;
}
