import type { PriceListRow } from './price-list-row';
import { removeBrandPrefix } from './tire-names';

export type TireIdentity = Pick<
  PriceListRow,
  'tireSize' | 'brand' | 'model' | 'loadIndex' | 'speedRating' | 'runFlat'
>;

/** Equal for rows that describe the same tire, whatever their letter case and spacing. */
export function getTireKey(tire: TireIdentity): string {
  const { tireSize, brand, loadIndex, speedRating, runFlat } = tire;
  const model = removeBrandPrefix(tire.model, brand);
  const names = [tireSize, brand, model, loadIndex ?? '', speedRating ?? ''].map((name) =>
    name.normalize('NFKC').toLowerCase().replace(/\s/g, ''),
  );
  return JSON.stringify([...names, runFlat]);
}
