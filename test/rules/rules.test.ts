import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ACCESS_CASES } from './access-cases';
import { createRulesEnvironment } from './support/environment';
import { VALIDATION_CASES } from './validation-cases';
import { fetchRuleOutcomes } from './support/coverage';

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

test('the cases above make every rule both allow and refuse', async () => {
  const outcomes = await fetchRuleOutcomes();
  expect(outcomes).not.toHaveLength(0);
  expect(outcomes.filter(({ hasAllowed, hasRefused }) => !hasAllowed || !hasRefused)).toEqual([]);
});
