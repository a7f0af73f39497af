import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_PRICE_CENTS } from '../common/limits';
import { getServicePageFormValues, servicePageFormSchema } from './service-page-form';

const TERMS = {
  title: 'Oil change',
  category: 'oil_maintenance',
  included: ['5 quarts of oil', 'New filter'],
  durationMin: 45,
  guaranteeMonths: 6,
  priceCents: 8950,
};

function parseForm(overrides) {
  return servicePageFormSchema.safeParse({ ...getServicePageFormValues(TERMS), ...overrides });
}

it('saves an unedited form without changing any term', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_PRICE_CENTS }), (priceCents) => {
      const terms = { ...TERMS, priceCents };
      expect(servicePageFormSchema.parse(getServicePageFormValues(terms))).toEqual(terms);
    }),
  );
});

it('reads a pasted list without its bullets, blank lines and repeats', () => {
  const { data } = parseForm({ included: '• Oil\r\n\r\n - Filter \nOil\n-20°F washer fluid' });
  expect(data.included).toEqual(['Oil', 'Filter', '-20°F washer fluid']);
});

it.each([
  ['includedEmpty', { included: ' \n- ' }],
  ['tooManyItems', { included: Array.from({ length: 21 }, (_, index) => index).join('\n') }],
  ['itemTooLong', { included: 'x'.repeat(121) }],
  ['priceZero', { price: '0.00' }],
])('reports %s', (errorName, overrides) => {
  expect(parseForm(overrides).error.issues.map(({ message }) => message)).toEqual([
    `providers.editor.errors.${errorName}`,
  ]);
});

it('requires a category', () => {
  expect(parseForm({ category: null }).error.issues[0].path).toEqual(['category']);
});
