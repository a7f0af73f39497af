import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildTirePrice } from '@/dev/sample-data/build-records';
import { INSTALL_PLACES } from '../shops/shop';
import { filterOffers, listFilterChoices, NO_FILTERS } from './offer-filters';
import { createTireOffer, sortOffers } from './tire-offer';
import { createOfferedTire, listTireSets } from './tire-set';

function buildOffer(priceFields, { quantity = 4, ...termFields } = {}) {
  const terms = { shop: { id: 'shop' }, installPlace: 'shop', calloutCents: 0, ...termFields };
  return createTireOffer(terms, [createOfferedTire(buildTirePrice(priceFields), quantity)]);
}

test('the total is (unit price + fitting fee) × quantity, plus one callout away from the shop', () => {
  const cents = fc.nat(1_000_000);
  const quantities = fc.integer({ min: 1, max: 6 });
  fc.assert(
    fc.property(
      cents,
      cents,
      cents,
      quantities,
      fc.constantFrom(...INSTALL_PLACES),
      (unitPrice, fittingFee, calloutCents, quantity, installPlace) => {
        const offer = buildOffer(
          { unitPrice, fittingFee },
          { calloutCents, quantity, installPlace },
        );
        const expectedCallout = installPlace === 'shop' ? 0 : calloutCents;
        expect(offer.totalCents).toBe(
          unitPrice * quantity + fittingFee * quantity + expectedCallout,
        );
      },
    ),
  );
});

describe('listTireSets', () => {
  test('reserved tires are not offered', () => {
    const prices = [buildTirePrice({ stock: 6, reserved: 4 })];
    expect(listTireSets(prices, [{ tireSize: '225/45R17', quantity: 4 }])).toEqual([]);
  });

  test('a staggered set pairs only the same product', () => {
    const rear = { tireSize: '255/40R17' };
    const prices = [
      buildTirePrice({ id: 'front' }),
      buildTirePrice({ ...rear, id: 'rear', brand: 'MICHELIN' }),
      buildTirePrice({ ...rear, model: 'Primacy' }),
      buildTirePrice({ ...rear, runFlat: true }),
    ];
    const sets = listTireSets(prices, [
      { tireSize: '225/45R17', quantity: 2 },
      { ...rear, quantity: 2 },
    ]);
    expect(sets).toMatchObject([[{ priceId: 'front' }, { priceId: 'rear' }]]);
  });
});

describe('sortOffers', () => {
  const cheapest = buildOffer({ unitPrice: 100 }, { earliestSlot: null });
  const middle = buildOffer({ unitPrice: 200 }, { earliestSlot: 2 });
  const earliest = buildOffer({ unitPrice: 300 }, { earliestSlot: 1 });

  test('by price puts the lowest total first', () => {
    expect(sortOffers([middle, earliest, cheapest], 'price')).toEqual([cheapest, middle, earliest]);
  });

  test('by slot puts an offer with no slot last', () => {
    expect(sortOffers([cheapest, middle, earliest], 'slot')).toEqual([earliest, middle, cheapest]);
  });
});

describe('filters', () => {
  const matching = buildOffer({
    brand: 'Kumho',
    season: 'winter',
    loadIndex: '121/118',
    speedRating: 'H',
    runFlat: true,
  });
  const other = buildOffer({ loadIndex: '94', speedRating: 'T' });
  const unstated = buildOffer({ season: null, loadIndex: null, speedRating: null });

  test.each([
    { brands: ['KUMHO'] },
    { seasons: ['winter'] },
    { minLoadIndex: 100 },
    { minSpeedRating: 'H' },
    { runFlat: true },
  ])('%o keeps only the matching offer', (filter) => {
    expect(filterOffers([matching, other, unstated], { ...NO_FILTERS, ...filter })).toEqual([
      matching,
    ]);
  });

  test('the choices are the values on offer, each once and in order', () => {
    expect(listFilterChoices([matching, other, unstated])).toEqual({
      brands: ['Kumho', 'Michelin'],
      seasons: ['summer', 'winter'],
      loadIndexes: [94, 121],
      speedRatings: ['T', 'H'],
    });
  });
});
