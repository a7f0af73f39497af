import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plateRegionSchema, plateSchema } from './plate';

test('case and separators do not change a plate', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[A-Z0-9]{1,8}$/),
      fc.constantFrom(' ', '-', '·', '–'),
      (plate, separator) => {
        expect(plateSchema.parse([...plate.toLowerCase()].join(separator))).toBe(plate);
      },
    ),
  );
});

test.each(['', 'ABCDE12345', 'AB/123'])('rejects the plate %j', (input) => {
  expect(plateSchema.safeParse(input).success).toBe(false);
});

test.each([
  ['tx', 'TX'],
  [' Texas ', 'TX'],
  ['new  york', 'NY'],
  ['N.Y.', 'NY'],
])('reads the region %j as %s', (input, expected) => {
  expect(plateRegionSchema.parse(input)).toBe(expected);
});

test('rejects an unknown region', () => {
  expect(plateRegionSchema.safeParse('ZZ').success).toBe(false);
});
