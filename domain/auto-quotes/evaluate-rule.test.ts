import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { evaluateRule, selectRule } from './evaluate-rule';

const RULE = {
  category: 'tire_replacement',
  sizePattern: '225/*R17',
  zips: [],
  basePriceCents: 15_000,
  perKmCents: 100.5,
  maxKm: 30,
  durationMin: 60,
  guaranteeMonths: 12,
};
const SUBJECT = {
  category: 'tire_replacement',
  tires: [{ tireSize: '225/45R17', quantity: 4 }],
  vehicleTireSizes: ['205/55R16'],
  zip: '78745',
  installPlace: 'home',
  distanceKm: 11,
};

describe('evaluateRule', () => {
  test('charges the base price for each tire, plus travel rounded half up', () => {
    expect(evaluateRule(RULE, SUBJECT)).toEqual({ travelCents: 1106, priceCents: 61_106 });
  });

  test('charges no travel for work at the shop', () => {
    expect(evaluateRule(RULE, { ...SUBJECT, installPlace: 'shop' }).priceCents).toBe(60_000);
  });

  test.each([
    ['category', {}, { category: 'brakes' }],
    ['ruleZips', { zips: ['78704'] }, {}],
    ['distance', {}, { distanceKm: 30.01 }],
    ['sizeMissing', {}, { tires: [] }],
    ['size', {}, { tires: [...SUBJECT.tires, { tireSize: '255/40R17', quantity: 2 }] }],
    ['size', { sizePattern: '*' }, { tires: [{ tireSize: '33x12.50R15', quantity: 4 }] }],
    ['price', { basePriceCents: 5_000_000 }, {}],
  ])('reports the mismatch "%s"', (mismatch, ruleFields, subjectFields) => {
    expect(evaluateRule({ ...RULE, ...ruleFields }, { ...SUBJECT, ...subjectFields })).toEqual({
      mismatch,
    });
  });

  test("matches a flat repair's pattern against the car's size", () => {
    const category = 'flat_repair';
    expect(evaluateRule({ ...RULE, category }, { ...SUBJECT, category, tires: [] })).toEqual({
      mismatch: 'size',
    });
  });

  test('gives whole cents that never fall as the distance grows', () => {
    const distanceKm = fc.double({ min: 0, max: RULE.maxKm, noNaN: true });
    fc.assert(
      fc.property(distanceKm, distanceKm, (first, second) => {
        const nearOutcome = evaluateRule(RULE, { ...SUBJECT, distanceKm: Math.min(first, second) });
        const farOutcome = evaluateRule(RULE, { ...SUBJECT, distanceKm: Math.max(first, second) });
        expect(Number.isInteger(farOutcome.priceCents)).toBe(true);
        expect(farOutcome.priceCents).toBeGreaterThanOrEqual(nearOutcome.priceCents);
      }),
    );
  });
});

describe('selectRule', () => {
  test('prefers the most exact size to a cheaper catch-all', () => {
    const catchAll = { ...RULE, sizePattern: '*', basePriceCents: 9000 };
    expect(selectRule([catchAll, RULE], SUBJECT)).toBe(RULE);
  });

  test('prefers a rule with its own ZIPs to a cheaper one without', () => {
    const localRule = { ...RULE, zips: ['78745'], basePriceCents: 16_000 };
    expect(selectRule([RULE, localRule], SUBJECT)).toBe(localRule);
  });

  test('skips a more exact rule that does not match', () => {
    expect(selectRule([{ ...RULE, sizePattern: '225/50R17' }, RULE], SUBJECT)).toBe(RULE);
  });
});
