import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildTirePrice } from '@/dev/sample-data/build-records';
import { saveFile } from '@/src/services/save-file';
import { expectText, flushUpdates, openApp, pressControl, t, typeText } from './support/open-app';
import { admin } from './support/records/accounts';
import { collections } from './support/records/collections';

jest.mock('@/src/services/save-file');

describe('a price list of 21 sizes, one more than a page', () => {
  const prices = Array.from({ length: 21 }, (_, index) =>
    buildTirePrice({
      tireSize: `${135 + 10 * index}/45R17`,
      model: `Model ${index}`,
      stock: 23 - index,
    }),
  );
  const groups = prices.map((price) => ({ id: price.tireSize, prices: { [price.id]: price } }));
  const lastPrice = prices.at(-1);
  let replacements;

  function getListedPrices() {
    return screen.UNSAFE_getByType(FlashList.type).props.data;
  }

  beforeEach(async () => {
    replacements = [
      jest.replaceProperty(collections, 'shops/shop/tirePrices', groups),
      jest.replaceProperty(collections, 'shops/shop/office', [{ id: 'priceList', rowCount: 21 }]),
    ];
    await openApp({ user: admin, path: '/shop/prices' });
  });
  afterEach(() => replacements.forEach((replacement) => replacement.restore()));

  test('loads the last size only at the end of the page', async () => {
    expect(getListedPrices()).toHaveLength(20);
    fireEvent(screen.UNSAFE_getByType(FlashList.type), 'endReached');
    await flushUpdates();
    expect(getListedPrices()).toEqual(prices);
  });

  test('counts the whole list', () => {
    expectText(t('prices.count', { count: 21 }));
  });

  test('searches the whole list', async () => {
    await typeText(t('prices.search'), lastPrice.tireSize);
    expect(getListedPrices()).toEqual([lastPrice]);
  });

  test('finds low stock in the whole list', async () => {
    await pressControl(t('prices.lowStock'));
    expect(getListedPrices()).toEqual([lastPrice]);
  });

  test('exports the whole list', async () => {
    await pressControl(t('prices.export'));
    expect(saveFile.mock.lastCall[0].text).toContain(lastPrice.model);
  });
});

test('an import asks before it discards its options, also after a preview', async () => {
  await openApp({ user: admin, path: '/shop/prices/import' });
  await pressControl(t('prices.import.chooseFile'));
  await typeText(t('prices.import.markup'), '25');
  await pressControl(t('prices.import.preview'));
  await pressControl(t('common.back'));
  await pressControl(t('common.back'));
  expectText(t('common.discard.title'));
});
