import { DomainError } from '@/domain/common/domain-error';
import { getLayoutKey, type ImportChoices } from '@/domain/price-list/import-choices';
import { getImportLayoutsPath } from '@/domain/price-list/import-layout';
import { queryTirePriceGroups } from '@/domain/price-list/queries';
import { readSheets } from '@/domain/price-list/read-sheets';
import { listPrices } from '@/domain/price-list/search-prices';
import {
  MAX_PRICE_LIST_BYTES,
  MAX_PRICE_LIST_ROWS,
  type FileRejection,
  type Sheet,
} from '@/domain/price-list/sheet';
import type { TirePrice } from '@/domain/tires/tire-price';
import type { PickedFile } from '../services/picked-file';
import { fetchDocument, fetchQuery } from './documents';

export interface PriceListFile {
  name: string;
  sheets: Sheet[];
  layoutKey: string;
  /** What the shop chose when it last imported a file with these headers. */
  rememberedChoices: ImportChoices | null;
}

function createFileError({ problem, rowNumber = 0 }: FileRejection): DomainError {
  return new DomainError(`prices.errors.${problem}`, {
    rowNumber,
    rowLimit: MAX_PRICE_LIST_ROWS,
    megabyteLimit: MAX_PRICE_LIST_BYTES / 1024 ** 2,
  });
}

export async function loadPriceListFile(shopId: string, file: PickedFile): Promise<PriceListFile> {
  if (file.byteCount > MAX_PRICE_LIST_BYTES) throw createFileError({ problem: 'file-too-large' });
  const result = await readSheets(await file.readBytes());
  if ('problem' in result) throw createFileError(result);
  const layoutKey = getLayoutKey(result.sheets);
  const layout = await fetchDocument(getImportLayoutsPath(shopId), layoutKey);
  return {
    name: file.name,
    sheets: result.sheets,
    layoutKey,
    rememberedChoices: layout?.choices ?? null,
  };
}

export async function fetchTirePrices(shopId: string): Promise<TirePrice[]> {
  return listPrices(await fetchQuery(queryTirePriceGroups(shopId)));
}
