import { describe, expect, it } from 'vitest';

import { getTireKey, type TireIdentity } from './tire-key';

const TIRE: TireIdentity = {
  tireSize: '205/55R16',
  brand: 'Acme',
  model: 'Tour A/S 2',
  loadIndex: '91',
  speedRating: 'V',
  runFlat: false,
};

describe('getTireKey', () => {
  it('ignores letter case and spacing', () => {
    expect(getTireKey({ ...TIRE, brand: ' ACME', model: 'tour  a/s2' })).toBe(getTireKey(TIRE));
  });

  it.each([
    { tireSize: 'LT205/55R16' },
    { brand: 'Apex' },
    { model: 'Tour A/S 2+' },
    { loadIndex: '94' },
    { speedRating: null },
    { runFlat: true },
  ])('changes with %j', (change) => {
    expect(getTireKey({ ...TIRE, ...change })).not.toBe(getTireKey(TIRE));
  });
});
