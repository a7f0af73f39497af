import { describe, expect, it } from 'vitest';

import { matchesSizePattern, parseSizePattern, sizePatternSchema } from './size-pattern';

describe('parseSizePattern', () => {
  it.each([
    ['225/*R17', '225/*R17'],
    ['225 * 17', '225/*R17'],
    ['p225/**/17', '225/*R17'],
    ['*/*r17', '*/*R17'],
    ['*R17', '*/*R17'],
    ['225/*', '225/*R*'],
    ['LT*', 'LT*/*R*'],
    ['lt265/70R*', 'LT265/70R*'],
    ['*/65R16c', '*/65R16C'],
    ['2254517', '225/45R17'],
    ['*', '*'],
    [' ', '*'],
  ])('reads "%s" as %s', (input, pattern) => {
    expect(parseSizePattern(input)).toEqual({ pattern });
  });

  it.each(['225/45', '999/*R17', '22*/45R17', '.*', 'any'])('reports "%s" as invalid', (input) => {
    expect(parseSizePattern(input)).toEqual({ problem: 'invalid' });
  });
});

describe('matchesSizePattern', () => {
  it.each([
    ['225/*R17', '225/45R17'],
    ['*/*R19.5', '245/70R19.5'],
    ['225/45R17', '225/45R17'],
    ['LT*/*R*', 'LT265/70R17'],
    ['*', 'ST205/75R15'],
  ])('%s matches %s', (pattern, size) => {
    expect(matchesSizePattern(pattern, size)).toBe(true);
  });

  it.each([
    ['225/*R17', '235/45R17'],
    ['225/*R17', '225/75R17.5'],
    ['225/*R17', 'LT225/75R17'],
    ['225/*R17', '225/55R17C'],
    ['LT*/*R*', '265/70R17'],
  ])('%s does not match %s', (pattern, size) => {
    expect(matchesSizePattern(pattern, size)).toBe(false);
  });
});

describe('sizePatternSchema', () => {
  it('rejects with a translation key', () => {
    expect(sizePatternSchema.safeParse('any').error?.issues).toMatchObject([
      { message: 'validation.sizePatternInvalid' },
    ]);
  });
});
