import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createCoverageFields } from '@/domain/shops/coverage-fields';
import { ACCESS_CASES } from './access-cases';
import { fetchRuleCoverage } from './support/coverage';
import { createRulesEnvironment } from './support/environment';
import { updateDocument } from './support/operations';
import { VALIDATION_CASES } from './validation-cases';

let rules;

beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.cleanup());

describe('access', () => {
  for (const [operation, expectedUids] of ACCESS_CASES) {
    test(`${operation.title}: ${expectedUids.join(', ') || 'nobody'}`, async () => {
      expect(await rules.listAllowedIdentities(operation)).toEqual(expectedUids);
    });
  }
});

describe('validation', () => {
  for (const [description, uid, operation] of VALIDATION_CASES) {
    test(`${operation.title} refuses ${description}`, async () => {
      expect(await rules.isAllowed(uid, operation)).toBe(false);
    });
  }
});

describe('coverage by the cases above', () => {
  let sourceLines, expressions;
  beforeAll(async () => {
    ({ sourceLines, expressions } = await fetchRuleCoverage());
  });

  test('every rule has both allowed and refused', () => {
    // The first expression on a rule's line is its whole condition.
    const conditions = sourceLines.flatMap((text, index) =>
      text.trim().startsWith('allow ')
        ? (expressions.find(({ line }) => line === index + 1) ?? { text })
        : [],
    );
    expect(conditions).not.toHaveLength(0);
    expect(conditions.filter(({ wasTrue, wasFalse }) => !wasTrue || !wasFalse)).toEqual([]);
  });

  // Otherwise one check could do all of a rule's refusing, and the others could be wrong.
  test('every check inside a rule or function has been both true and false', () => {
    expect(expressions.filter(({ wasTrue, wasFalse }) => wasTrue !== wasFalse)).toEqual([]);
  });
});

// These run last: the emulator keeps each value for its report, and large ones slow later cases.
test.each([
  [2000, ['admin']],
  [2001, []],
])('a coverage of %i ZIPs may be saved by %j', async (zipCount, expectedUids) => {
  const zips = Array.from({ length: zipCount }, (_, index) => String(10_000 + index));
  const operation = updateDocument('shops/shop', createCoverageFields(zips));
  expect(await rules.listAllowedIdentities(operation)).toEqual(expectedUids);
});
