import { randomUUID } from 'node:crypto';
import type { priceListCalls } from '@/domain/price-list/calls';
import { applyImportedRows, applyPriceEdit, removePrice } from '@/domain/price-list/edit-prices';
import { getImportLayoutsPath } from '@/domain/price-list/import-layout';
import { getReference } from '../core/database';
import type { Handlers } from '../core/handlers';
import { updatePrices } from './update-prices';

export const priceListHandlers: Handlers<typeof priceListCalls> = {
  async saveTirePrice(context, edit) {
    await updatePrices(context, [edit.tireSize], (prices) =>
      applyPriceEdit(prices, edit, context.shopId),
    );
    return {};
  },
  async deleteTirePrice(context, { id, tireSize }) {
    await updatePrices(context, [tireSize], (prices) => removePrice(prices, id));
    return {};
  },
  async importTirePrices(context, { rows }) {
    const tireSizes = rows.map((row) => row.tireSize);
    await updatePrices(context, tireSizes, (prices) =>
      applyImportedRows(prices, rows, { shopId: context.shopId, createId: randomUUID }),
    );
    return {};
  },
  async saveImportChoices({ db, shopId }, { layoutKey, choices }) {
    await getReference(db, getImportLayoutsPath(shopId), layoutKey).set({ id: layoutKey, choices });
    return {};
  },
};
