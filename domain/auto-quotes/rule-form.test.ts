import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmountInput } from '../common/amount';
import { isRuleTested, serializeTerms } from './rule';
import { getRuleFormValues, ruleFormSchema } from './rule-form';

const VALUES = { ...getRuleFormValues(null), category: 'tire_replacement', basePrice: '150.00' };
const TERMS = ruleFormSchema.parse(VALUES);

test('stores miles as kilometers', () => {
  const terms = ruleFormSchema.parse({ ...VALUES, perMilePrice: '2', maxMiles: '10' });
  expect(terms.maxKm).toBeCloseTo(16.093, 3);
  expect(terms.perKmCents).toBeCloseTo(124.274, 3);
});

test('shows the miles and dollars that were typed after storing them', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100_000 }),
      fc.integer({ min: 1, max: 1000 }),
      (cents, miles) => {
        const values = {
          ...VALUES,
          perMilePrice: formatAmountInput(cents),
          maxMiles: String(miles),
        };
        expect(getRuleFormValues(ruleFormSchema.parse(values))).toEqual(values);
      },
    ),
  );
});

test('ignores the hidden size pattern outside tire work', () => {
  expect(
    ruleFormSchema.parse({ ...VALUES, category: 'brakes', sizePattern: '22' }).sizePattern,
  ).toBe('*');
});

test.each([
  ['category', null],
  ['basePrice', '0'],
  ['maxMiles', 'ten'],
  ['sizePattern', '22'],
])('reports an invalid %s on its own field', (field, value) => {
  const { error } = ruleFormSchema.safeParse({ ...VALUES, [field]: value });
  expect(error.issues.map((issue) => issue.path)).toEqual([[field]]);
});

test.each(Object.keys(TERMS))('a change to %s needs a new test', (field) => {
  const rule = { ...TERMS, testedTerms: serializeTerms(TERMS) };
  expect(isRuleTested(rule)).toBe(true);
  expect(isRuleTested({ ...rule, [field]: 'changed' })).toBe(false);
});
