import { describe, expect, it } from 'vitest';

import { idSchema } from '@/domain/common/schemas';

import { getTirePriceId, type TireIdentity } from './tire-price-id';

const TIRE: TireIdentity = {
  tireSize: '205/55R16',
  brand: 'Acme',
  model: 'Tour A/S 2',
  loadIndex: '91',
  speedRating: 'V',
  runFlat: false,
};

describe('getTirePriceId', () => {
  it('keeps the ID that stored prices already have', () => {
    expect(getTirePriceId(TIRE)).toBe('a759053647fd5048');
  });

  it('is a valid document ID for any names', () => {
    expect(
      idSchema.safeParse(getTirePriceId({ ...TIRE, model: '__a/b.轮胎__\ud83d' })).success,
    ).toBe(true);
  });

  it('ignores letter case and spacing', () => {
    expect(getTirePriceId({ ...TIRE, brand: ' ACME', model: 'tour  a/s2' })).toBe(
      getTirePriceId(TIRE),
    );
  });

  it.each([
    { tireSize: 'LT205/55R16' },
    { brand: 'Apex' },
    { model: 'Tour A/S 2+' },
    { loadIndex: '94' },
    { speedRating: null },
    { runFlat: true },
  ])('changes with %j', (change) => {
    expect(getTirePriceId({ ...TIRE, ...change })).not.toBe(getTirePriceId(TIRE));
  });
});
