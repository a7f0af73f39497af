import { describe, expect, test } from 'vitest';
import { buildTirePrice } from '@/dev/sample-data/build-records';
import { insertShop, insertTirePrices } from '@/dev/sample-data/insert-records';
import { MAX_NAME_LENGTH } from '@/domain/common/limits';
import { MAX_PRICES_PER_SIZE } from '@/domain/price-list/price-list-totals';
import { listPrices } from '@/domain/price-list/search-prices';
import { MAX_PRICE_LIST_ROWS } from '@/domain/price-list/sheet';
import { createTestServer } from '../support/server';

const server = createTestServer();

async function insertPricedShop(overrides = {}) {
  const { shop, admin } = await insertShop(server.context);
  const [price] = await insertTirePrices(server.context, shop.id, [overrides]);
  const readPrices = async () =>
    listPrices(await server.readCollection(`shops/${shop.id}/tirePrices`));
  return { shop, admin, price, readPrices };
}

describe('editing by hand', () => {
  test('a repeated add lists the tire once, with nothing reserved', async () => {
    const { admin, price, readPrices } = await insertPricedShop();
    const input = buildTirePrice({ tireSize: '205 55 16', reserved: 9 });
    await server.call(admin, 'saveTirePrice', input);
    await server.call(admin, 'saveTirePrice', input);
    expect(await readPrices()).toMatchObject([{ tireSize: '205/55R16', reserved: 0 }, price]);
  });

  test('a rename keeps the ID, the reservations and an untouched stock', async () => {
    const { admin, price, readPrices } = await insertPricedShop({ reserved: 4 });
    await server.call(admin, 'saveTirePrice', {
      ...price,
      model: 'Pilot Sport 5',
      stock: null,
      reserved: 0,
    });
    expect(await readPrices()).toEqual([{ ...price, model: 'Pilot Sport 5' }]);
  });

  test('the same tire cannot be listed twice', async () => {
    const { admin, price } = await insertPricedShop();
    await expect(
      server.call(admin, 'saveTirePrice', { ...price, id: 'other', brand: 'MICHELIN' }),
    ).rejects.toThrow('prices.errors.duplicate');
  });

  test.each(['saveTirePrice', 'deleteTirePrice'])(
    '%s cannot take away reserved tires',
    async (name) => {
      const { admin, price } = await insertPricedShop({ reserved: 4 });
      await expect(server.call(admin, name, { ...price, stock: 3 })).rejects.toThrow(
        'prices.errors.reserved',
      );
    },
  );

  test("deleting a size's last tire deletes its document", async () => {
    const { shop, admin, price } = await insertPricedShop();
    await server.call(admin, 'deleteTirePrice', price);
    expect(await server.readCollection(`shops/${shop.id}/tirePrices`)).toEqual([]);
  });
});

describe('importTirePrices', () => {
  test('a repeated batch changes nothing', async () => {
    const { admin, readPrices } = await insertPricedShop();
    const rows = [buildTirePrice({ model: 'Defender' }), buildTirePrice({ tireSize: '205/55R16' })];
    await server.call(admin, 'importTirePrices', { rows });
    const firstResult = await readPrices();
    await server.call(admin, 'importTirePrices', { rows });
    expect(firstResult).toHaveLength(3);
    expect(new Set(await readPrices())).toEqual(new Set(firstResult));
  });

  test('reserved tires and an unstated fee survive an import', async () => {
    const { admin, price, readPrices } = await insertPricedShop({ reserved: 4 });
    await server.call(admin, 'importTirePrices', {
      rows: [{ ...price, unitPrice: 9900, fittingFee: null, stock: 0 }],
    });
    expect(await readPrices()).toEqual([{ ...price, unitPrice: 9900, stock: 4 }]);
  });

  test('the row limit holds across imports, and a deletion makes room', async () => {
    const { shop, admin, price } = await insertPricedShop();
    await server.context.db
      .doc(`shops/${shop.id}/office/priceList`)
      .set({ rowCount: MAX_PRICE_LIST_ROWS - 1, sizeCount: 1 });
    const importModel = (model) =>
      server.call(admin, 'importTirePrices', { rows: [buildTirePrice({ model })] });
    await importModel('Last');
    await expect(importModel('Extra')).rejects.toThrow('prices.errors.tooManyPrices');
    await server.call(admin, 'deleteTirePrice', price);
    await expect(importModel('Extra')).resolves.toEqual({});
  });

  test('a full size with the longest names stays under 1 MiB and takes no more', async () => {
    const { shop, admin } = await insertPricedShop();
    const rows = Array.from({ length: MAX_PRICES_PER_SIZE }, (_, index) =>
      buildTirePrice({
        brand: '轮'.repeat(MAX_NAME_LENGTH),
        model: String(index).padEnd(MAX_NAME_LENGTH, '胎'),
      }),
    );
    await server.call(admin, 'importTirePrices', { rows: rows.slice(1) });
    const [group] = await server.readCollection(`shops/${shop.id}/tirePrices`);
    expect(Buffer.byteLength(JSON.stringify(group))).toBeLessThan(1024 ** 2);
    await expect(
      server.call(admin, 'importTirePrices', { rows: rows.slice(0, 1) }),
    ).rejects.toThrow('prices.errors.tooManyInSize');
  });
});
